import { router } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { RowContent } from "@/components/ui/RowContent";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { VStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { packingQueue } from "@/lib/operations/packingQueue";
import type { Tone } from "@/theme";
import { type Segment, SEGMENT_ICONS } from "./looks";

interface CardProps {
  readonly segment: Segment;
  readonly filter: string;
  readonly tone: Tone;
  readonly count: number;
}

function WaitingCard({ segment, filter, tone, count }: CardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const ink = count > 0 ? tone : "muted";
  return (
    <Card
      compact
      onPress={() => router.navigate({ pathname: "/operations", params: { segment, filter } })}
    >
      <RowContent
        leading={<IconTile icon={SEGMENT_ICONS[segment]} tone={ink} />}
        title={t(`${segment}.summary`)}
        status={
          <Text variant="figure" ink={ink}>
            {format.number(count)}
          </Text>
        }
        trailing={<Icon name="chevron-right" ink="faint" />}
      />
    </Card>
  );
}

/** Home's counts of the work that is waiting. */
export function OperationsSummary(): ReactElement {
  const { t } = useTranslation();
  const receipts = useRecords(records => records.receipts.by("status", "Pending").length);
  const checks = useRecords(records => records.checks.by("status", "Open").length);
  const packingOrders = useRecords(records => records.packingOrders);
  const packingItems = useRecords(records => records.packingItems);
  const orders = useMemo(
    () => packingQueue({ packingOrders, packingItems }, "pressing").length,
    [packingOrders, packingItems]
  );
  return (
    <VStack>
      <SectionLabel>{t("tabs.operations")}</SectionLabel>
      <WaitingCard segment="receiving" filter="pending" tone="neutral" count={receipts} />
      <WaitingCard segment="inventory" filter="open" tone="neutral" count={checks} />
      <WaitingCard segment="packing" filter="pressing" tone="bad" count={orders} />
    </VStack>
  );
}
