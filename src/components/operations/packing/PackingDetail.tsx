import { type ReactElement, useState } from "react";
import { Fact } from "@/components/operations/Fact";
import { createLiveEntries, type LiveEntries } from "@/components/operations/liveEntries";
import { PRIORITY_TONES, STAGE_TONES } from "@/components/operations/looks";
import { NoItems } from "@/components/operations/NoItems";
import { PACKING_PAGE } from "@/components/operations/pages";
import { RecordActions } from "@/components/operations/RecordActions";
import { RecordCard } from "@/components/operations/RecordCard";
import { useItemIds } from "@/components/operations/useItemIds";
import { usePersonName } from "@/components/operations/usePersonName";
import { Card } from "@/components/ui/Card";
import { TypingScrollView } from "@/components/ui/Keyboard";
import { List } from "@/components/ui/List";
import { Pill } from "@/components/ui/Pill";
import { Screen } from "@/components/ui/Screen";
import { HStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { deletePackingOrder, recordPacked } from "@/lib/operations/packingOrders";
import { progressOf } from "@/lib/operations/packingProgress";
import type { PackingOrder } from "@/lib/records/model";
import { PackedBar } from "./PackedBar";
import { PackItemRow } from "./PackItemRow";

const packedEntries = (): LiveEntries =>
  createLiveEntries({
    stored: (records, itemId) => records.packingItems.get(itemId)?.packedQty ?? null,
    save: (records, itemId, quantity) =>
      quantity === null ? {} : recordPacked(records, { itemId, quantity }),
  });

function OverallProgress({ orderId }: { readonly orderId: string }): ReactElement {
  const { t } = useTranslation();
  const progress = progressOf(useRecords(records => records.packingItems.by("orderId", orderId)));
  const label = t("packing.orderProgress");
  return (
    <Card compact testID="order-progress">
      <HStack spread wrap>
        <Text variant="row" fixed>
          {label}
        </Text>
        <Pill tone={STAGE_TONES[progress.stage]} label={t(`packing.stages.${progress.stage}`)} />
      </HStack>
      <PackedBar progress={progress} label={label} />
    </Card>
  );
}

export function PackingDetail({ order }: { readonly order: PackingOrder }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, priority, dueDate } = order;
  const itemIds = useItemIds(records => records.packingItems.by("orderId", id));
  const assignee = usePersonName(order.assigneeStaffId);
  const [entries] = useState(packedEntries);
  const editPage = `/packing/${id}/edit` as const;
  return (
    <Screen
      title={t("packing.title")}
      sample={order.isSample}
      back={PACKING_PAGE}
      actions={
        <RecordActions
          name={order.orderNo}
          editPage={editPage}
          listPage={PACKING_PAGE}
          remove={records => deletePackingOrder(records, id)}
        />
      }
      toolbar={<OverallProgress orderId={id} />}
    >
      <List
        renderScrollComponent={TypingScrollView}
        items={itemIds}
        keyOf={itemId => itemId}
        header={
          <RecordCard
            name={order.orderNo}
            pill={
              <Pill tone={PRIORITY_TONES[priority]} label={t(`packing.priorities.${priority}`)} />
            }
          >
            <Fact icon="map-pin" label={t("packing.destination")} value={order.destination} />
            <Fact
              icon="user"
              label={t("packing.assignee")}
              value={assignee ?? t("operations.nobody")}
            />
            <Fact
              icon="calendar"
              label={t("packing.dueDate")}
              value={dueDate && format.day(dueDate, "full")}
            />
          </RecordCard>
        }
        empty={<NoItems editPage={editPage} />}
        // A recycled input would carry the keyboard's focus to another item.
        renderRow={itemId => <PackItemRow key={itemId} itemId={itemId} entries={entries} />}
      />
    </Screen>
  );
}
