import type { ReactElement } from "react";
import { STAGE_TONES } from "@/components/operations/looks";
import { Bar } from "@/components/ui/Bar";
import { HStack, VStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import type { PackingProgress } from "@/lib/operations/packingProgress";

interface Props {
  readonly progress: PackingProgress;
  /** Names the bar for a screen reader. */
  readonly label?: string;
  /** Replaces the quantities above the bar. */
  readonly caption?: string;
}

export function PackedBar({ progress, label, caption }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { packed, required, share, stage } = progress;
  const tone = STAGE_TONES[stage];
  return (
    <VStack gap="xs">
      <HStack spread>
        <Text variant="detail" ink="second">
          {caption ?? t("packing.packed", { packed, required })}
        </Text>
        <Text variant="label" ink={tone}>
          {format.percent(share)}
        </Text>
      </HStack>
      <Bar label={label} slices={[{ share, tone }]} />
    </VStack>
  );
}
