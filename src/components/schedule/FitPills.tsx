import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Pill } from "@/components/ui/Pill";
import { HStack } from "@/components/ui/Stack";
import { useShiftWording } from "@/hooks/useShiftWording";
import { useTranslation } from "@/hooks/useTranslation";
import type { Fit } from "@/lib/schedule/workload";
import { space } from "@/theme";

/** The clash or the cautions of putting someone on a shift. */
export function FitPills({
  fit,
  children,
}: {
  readonly fit: Fit;
  readonly children?: ReactNode;
}): ReactElement | null {
  const { t } = useTranslation();
  const wording = useShiftWording();
  if (!fit.clash && fit.cautions.length === 0 && !children) return null;
  return (
    <HStack gap="xs" wrap style={styles.pills}>
      {children}
      {fit.clash && (
        <Pill
          tone="bad"
          icon="slash"
          label={t("picker.overlaps", { shift: wording.full(fit.clash) })}
        />
      )}
      {fit.cautions.map(caution => (
        <Pill
          key={caution.kind}
          tone="caution"
          icon="alert-triangle"
          label={wording.caution(caution)}
        />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({ pills: { marginTop: space.xs } });
