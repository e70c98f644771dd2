import type { ReactElement } from "react";
import { Image, Linking } from "react-native";
import { askYes } from "@/components/ui/ask";
import { IconTile } from "@/components/ui/IconTile";
import { showMenu } from "@/components/ui/menu";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { PhotoSource, PickedPhoto } from "@/device/photoPicker";
import { usePhoto } from "@/hooks/usePhoto";
import { themedStyles } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { showError } from "@/store/toast";
import { corner, space } from "@/theme";

const SIZE = 72;

interface Props {
  readonly file: string | null;
  /** Shown in place of `file` until it is saved. */
  readonly picked: PickedPhoto | null;
  readonly pick: (source: PhotoSource) => Promise<PickedPhoto | "denied" | null>;
  readonly onChange: (photo: PickedPhoto | null) => void;
}

export function PhotoWell({ file, picked, pick, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stored = usePhoto(picked ? null : file);
  const uri = picked ? `data:image/jpeg;base64,${picked.base64}` : stored;
  const title = t(file ? "photo.change" : "photo.add");

  async function take(source: PhotoSource): Promise<void> {
    const photo = await pick(source).catch(() => showError(t("photo.failed")));
    if (photo === "denied") {
      const question = { title: t("photo.deniedTitle"), body: t("photo.deniedBody") };
      if (await askYes(question, t("photo.openSettings"))) await Linking.openSettings();
    } else if (photo) {
      onChange(photo);
    }
  }

  const choose = (): void =>
    void showMenu({ title }, [
      { icon: "camera", title: t("photo.camera"), onPress: () => take("camera") },
      { icon: "image", title: t("photo.gallery"), onPress: () => take("gallery") },
      file !== null && {
        icon: "trash-2",
        tone: "bad",
        title: t("photo.remove"),
        onPress: () => onChange(null),
      },
    ]);

  return (
    <Touchable onPress={choose} style={styles.well}>
      {uri ? (
        <Image aria-hidden testID="photo" source={{ uri }} style={styles.photo} />
      ) : (
        <IconTile icon="camera" size={SIZE} />
      )}
      <Text variant="strong">{title}</Text>
    </Touchable>
  );
}

const useStyles = themedStyles(theme => ({
  well: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    padding: space.md,
    borderRadius: corner.xxl,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: theme.outline,
    backgroundColor: theme.card,
  },
  photo: { width: SIZE, height: SIZE, borderRadius: corner.pill },
}));
