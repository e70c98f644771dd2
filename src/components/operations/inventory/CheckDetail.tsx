import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef, useState } from "react";
import { Fact } from "@/components/operations/Fact";
import { createLiveEntries, type LiveEntries } from "@/components/operations/liveEntries";
import { CHECK_TONES } from "@/components/operations/looks";
import { NoItems } from "@/components/operations/NoItems";
import { CHECKS_PAGE } from "@/components/operations/pages";
import { RecordActions } from "@/components/operations/RecordActions";
import { RecordCard } from "@/components/operations/RecordCard";
import { useItemIds } from "@/components/operations/useItemIds";
import { usePersonName } from "@/components/operations/usePersonName";
import { Button } from "@/components/ui/Button";
import { TypingScrollView } from "@/components/ui/Keyboard";
import { List } from "@/components/ui/List";
import { Notice } from "@/components/ui/Notice";
import { Pill } from "@/components/ui/Pill";
import { Screen } from "@/components/ui/Screen";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { deleteCheck, recordCount } from "@/lib/operations/checks";
import type { InventoryCheck } from "@/lib/records/model";
import { currentRecords } from "@/store/records";
import { showError } from "@/store/toast";
import { closeWithQuestion } from "./closeWithQuestion";
import { CountRow } from "./CountRow";
import { CountTotals } from "./CountTotals";

const countEntries = (): LiveEntries =>
  createLiveEntries({
    stored: (records, itemId) => records.checkItems.get(itemId)?.actualQty ?? null,
    save: (records, itemId, quantity) => recordCount(records, { itemId, quantity }),
  });

export function CheckDetail({ check }: { readonly check: InventoryCheck }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, status, closedAt } = check;
  const itemIds = useItemIds(records => records.checkItems.by("checkId", id));
  const counter = usePersonName(check.counterStaffId);
  const [entries] = useState(countEntries);
  const list = useRef<FlashListRef<string>>(null);
  const closed = status === "Closed";
  const editPage = closed ? null : (`/check/${id}/edit` as const);

  const close = async (): Promise<void> => {
    const inTheWay = await closeWithQuestion(id, entries);
    const item = currentRecords().checkItems.get(inTheWay);
    if (!item) return;
    showError(t("inventory.fixEntry", { sku: item.sku }));
    void list.current?.scrollToIndex({ index: itemIds.indexOf(item.id), viewPosition: 0.3 });
  };

  return (
    <Screen
      title={t("inventory.title")}
      sample={check.isSample}
      back={CHECKS_PAGE}
      actions={
        <RecordActions
          name={check.zone}
          editPage={editPage}
          listPage={CHECKS_PAGE}
          remove={records => deleteCheck(records, id)}
        />
      }
      toolbar={<CountTotals checkId={id} />}
      footer={!closed && <Button icon="lock" label={t("inventory.close")} onPress={close} />}
    >
      <List
        listRef={list}
        renderScrollComponent={TypingScrollView}
        items={itemIds}
        keyOf={itemId => itemId}
        header={
          <>
            {closedAt && (
              <Notice
                tone="good"
                icon="lock"
                text={t("inventory.closedAt", { when: format.moment(closedAt) })}
              />
            )}
            <RecordCard
              name={check.zone}
              pill={<Pill tone={CHECK_TONES[status]} label={t(`inventory.statuses.${status}`)} />}
            >
              <Fact
                icon="calendar"
                label={t("common.date")}
                value={format.day(check.date, "full")}
              />
              <Fact icon="user" label={t("inventory.counter")} value={counter} />
            </RecordCard>
          </>
        }
        empty={<NoItems editPage={editPage} />}
        // A recycled input would carry the keyboard's focus to another item.
        renderRow={itemId => (
          <CountRow key={itemId} itemId={itemId} entries={entries} closed={closed} />
        )}
      />
    </Screen>
  );
}
