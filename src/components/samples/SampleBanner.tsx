import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/ui/Button";
import { View } from "@/components/ui/primitives";
import { HStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useRecords } from "@/hooks/useRecords";
import { themedStyles } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { hasSamples } from "@/lib/samples/changes";
import { loadTips, tipsStore } from "@/store/samplesTips";
import { corner, space } from "@/theme";
import { askToRemove } from "./askToRemove";
import { ThingsToTry } from "./ThingsToTry";

export function SampleBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const anySamples = useRecords(hasSamples);
  const tipsShown = useStore(tipsStore, tips => tips.shown);
  useEffect(() => {
    if (anySamples) void loadTips();
  }, [anySamples]);
  if (!anySamples) return null;
  return (
    <View testID="sample-banner" style={styles.banner}>
      <HStack gap="none" wrap spread>
        <Text variant="label" style={styles.text}>
          {t("samples.banner")}
        </Text>
        <Button small kind="quiet" label={t("samples.remove")} onPress={askToRemove} />
      </HStack>
      {tipsShown && <ThingsToTry />}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  banner: { borderRadius: corner.xl, overflow: "hidden", backgroundColor: theme.tones.accent.tint },
  text: { flexBasis: 100, flexGrow: 1, paddingLeft: space.md, paddingVertical: space.sm },
}));
