import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { usePhoto } from "@/hooks/usePhoto";
import { themedStyles } from "@/hooks/useTheme";
import { initialsOf } from "@/lib/text/initials";
import { corner } from "@/theme";
import { Photo, View } from "./primitives";
import { Text } from "./Text";

interface Props {
  readonly person: { readonly name: string; readonly photoFile?: string | null };
  readonly size?: number;
  readonly style?: StyleProp<ViewStyle>;
}

/** The initials lie beneath the photo, so they show while it loads or if it is missing. */
export function Avatar({ person, size = 44, style }: Props): ReactElement {
  const styles = useStyles();
  const uri = usePhoto(person.photoFile);
  const variant = size >= 64 ? "title" : size >= 40 ? "row" : "tag";
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }, style]}>
      <Text variant={variant} ink="accent" fixed>
        {initialsOf(person.name, size < 32 ? 1 : 2)}
      </Text>
      {uri && <Photo uri={uri} />}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  circle: {
    borderRadius: corner.pill,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.tones.accent.tint,
  },
}));
