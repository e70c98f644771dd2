import { type ReactElement, useState } from "react";
import { Fact } from "@/components/operations/Fact";
import { RECEIPT_TONES } from "@/components/operations/looks";
import { NoItems } from "@/components/operations/NoItems";
import { RECEIPTS_PAGE } from "@/components/operations/pages";
import { RecordActions } from "@/components/operations/RecordActions";
import { RecordCard } from "@/components/operations/RecordCard";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { List } from "@/components/ui/List";
import { Notice } from "@/components/ui/Notice";
import { Pill } from "@/components/ui/Pill";
import { RowContent } from "@/components/ui/RowContent";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { completeReceipt, deleteReceipt, reopenReceipt } from "@/lib/operations/receipts";
import type { Receipt } from "@/lib/records/model";
import { commit } from "@/store/commit";

export function ReceiptDetail({ receipt }: { readonly receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, status, completedAt } = receipt;
  const lines = useRecords(records => records.receiptLines.by("receiptId", id));
  const [refused, setRefused] = useState(false);
  const editPage = status === "Pending" ? (`/receipt/${id}/edit` as const) : null;

  const complete = async (): Promise<void> => {
    const { refusal } = await commit((records, context) => completeReceipt(records, id, context));
    setRefused(refusal?.refused === "noLines");
  };
  const reopen = (): Promise<unknown> => commit(records => reopenReceipt(records, id));

  return (
    <Screen
      title={t("receiving.title")}
      sample={receipt.isSample}
      back={RECEIPTS_PAGE}
      actions={
        editPage ? (
          <RecordActions
            name={receipt.referenceNo}
            editPage={editPage}
            listPage={RECEIPTS_PAGE}
            remove={records => deleteReceipt(records, id)}
          />
        ) : (
          // Away from "Mark completed", so that a double tap does not undo itself.
          <Button
            kind="secondary"
            small
            icon="unlock"
            label={t("receiving.reopen")}
            onPress={reopen}
          />
        )
      }
      footer={
        editPage && (
          <>
            {refused && lines.length === 0 && <Notice tone="bad" text={t("receiving.needsLine")} />}
            <Button icon="check" label={t("receiving.complete")} onPress={complete} />
          </>
        )
      }
    >
      <List
        items={lines}
        keyOf={line => line.id}
        header={
          <>
            {completedAt && (
              <Notice
                tone="good"
                icon="lock"
                text={t("receiving.completedAt", { when: format.moment(completedAt) })}
              />
            )}
            <RecordCard
              name={receipt.supplierName}
              pill={<Pill tone={RECEIPT_TONES[status]} label={t(`receiving.statuses.${status}`)} />}
            >
              <Fact icon="hash" label={t("receiving.reference")} value={receipt.referenceNo} />
              <Fact
                icon="calendar"
                label={t("receiving.received")}
                value={format.day(receipt.receivedDate, "full")}
              />
              <Fact icon="phone" label={t("receiving.contact")} value={receipt.supplierContact} />
              <Fact icon="file-text" label={t("common.notes")} value={receipt.notes} />
            </RecordCard>
            {lines.length > 0 && (
              <SectionLabel>{t("operations.itemCount", { count: lines.length })}</SectionLabel>
            )}
          </>
        }
        empty={<NoItems editPage={editPage} />}
        renderRow={line => (
          <Card compact>
            <RowContent
              title={line.sku}
              detail={line.productName}
              status={<Text variant="heading">{format.number(line.quantity)}</Text>}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
