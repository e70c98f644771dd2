import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { FilteredList } from "@/components/operations/FilteredList";
import { PRIORITY_TONES, SEGMENT_ICONS } from "@/components/operations/looks";
import { packingPage } from "@/components/operations/pages";
import { usePersonName } from "@/components/operations/usePersonName";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Pill } from "@/components/ui/Pill";
import { RowContent } from "@/components/ui/RowContent";
import { Text } from "@/components/ui/Text";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { progressOf } from "@/lib/operations/packingProgress";
import { PACKING_FILTERS, packingQueue } from "@/lib/operations/packingQueue";
import type { PackingOrder } from "@/lib/records/model";
import { PackedBar } from "./PackedBar";

function PackingRow({ order }: { readonly order: PackingOrder }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const progress = progressOf(useRecords(records => records.packingItems.by("orderId", order.id)));
  const assignee = usePersonName(order.assigneeStaffId);
  const due = order.dueDate && t("packing.due", { date: format.day(order.dueDate, "date") });
  const plan = [due, assignee].filter(Boolean).join(" · ");
  const tone = PRIORITY_TONES[order.priority];
  return (
    <Card compact onPress={() => router.navigate(packingPage(order.id))}>
      <RowContent
        leading={<IconTile icon={SEGMENT_ICONS.packing} tone={tone} />}
        title={order.orderNo}
        detail={order.destination}
        sample={order.isSample}
        status={<Pill tone={tone} label={t(`packing.priorities.${order.priority}`)} />}
      >
        {plan !== "" && (
          <Text variant="detail" ink="second">
            {plan}
          </Text>
        )}
      </RowContent>
      {/* A recycled bar would glide from another order's width. */}
      <PackedBar
        key={order.id}
        progress={progress}
        caption={t(`packing.stages.${progress.stage}`)}
      />
    </Card>
  );
}

export function PackingList(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  // Under "All", years of finished Urgent orders stand above today's work.
  const filter = PACKING_FILTERS.find(one => one === params.filter) ?? "open";
  const packingOrders = useRecords(records => records.packingOrders);
  const packingItems = useRecords(records => records.packingItems);
  const queue = useMemo(
    () => packingQueue({ packingOrders, packingItems }, filter),
    [packingOrders, packingItems, filter]
  );
  return (
    <FilteredList
      subject="packing"
      icon={SEGMENT_ICONS.packing}
      addPage="/packing/new"
      filterLabel={t("operations.status")}
      filters={PACKING_FILTERS.map(value => ({
        value,
        label: t(value === "all" ? "common.all" : `packing.filters.${value}`),
      }))}
      filter={filter}
      blank={packingOrders.size === 0}
      items={queue}
      renderRow={order => <PackingRow order={order} />}
    />
  );
}
