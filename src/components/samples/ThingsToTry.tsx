import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { ChipStrip } from "@/components/ui/ChipGroup";
import { IconButton } from "@/components/ui/IconButton";
import { View } from "@/components/ui/primitives";
import { HStack } from "@/components/ui/Stack";
import { goToTab } from "@/hooks/navigation";
import { useNow, useToday } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import { useTranslation } from "@/hooks/useTranslation";
import { thingsToTry } from "@/lib/samples/thingsToTry";
import { showTips } from "@/store/samplesTips";
import { space } from "@/theme";

/** One line that scrolls sideways, so that the day's shifts stay on the first screen. */
export function ThingsToTry(): ReactElement | null {
  const { t } = useTranslation();
  const { rollCall, cover, copy, pdf, report } = thingsToTry(useRecords(), useToday(), useNow());
  const tips = [
    rollCall && {
      label: t("samples.tips.rollCall"),
      open: () => router.push(`/shift/${rollCall.id}`),
    },
    cover && {
      label: t("samples.tips.cover"),
      open: () => router.push(`/shift/${cover.shiftId}?cover=${cover.id}`),
    },
    copy && {
      label: t("samples.tips.copy"),
      open: () => goToTab(`/schedule?date=${copy}&view=week`),
    },
    pdf && { label: t("samples.tips.pdf"), open: () => router.push(`/schedule-pdf?date=${pdf}`) },
    report && {
      label: t("samples.tips.report"),
      open: () => router.push(`/attendance?from=${report.from}&to=${report.to}`),
    },
  ].flatMap(tip => tip || []);
  if (tips.length === 0) return null;
  return (
    <HStack gap="none" style={styles.row}>
      <View style={styles.strip}>
        <ChipStrip label={t("samples.tips.title")}>
          {tips.map(({ label, open }) => (
            <Chip key={label} role="button" label={label} onPress={open} />
          ))}
        </ChipStrip>
      </View>
      <IconButton
        kind="plain"
        icon="x"
        label={t("samples.tips.hide")}
        onPress={() => showTips(false)}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm },
  strip: { flex: 1, paddingHorizontal: space.gutter },
});
