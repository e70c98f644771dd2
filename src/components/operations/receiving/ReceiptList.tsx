import { router } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { FilteredList } from "@/components/operations/FilteredList";
import { RECEIPT_TONES, SEGMENT_ICONS } from "@/components/operations/looks";
import { receiptPage } from "@/components/operations/pages";
import { useListFilter } from "@/components/operations/useListFilter";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Pill } from "@/components/ui/Pill";
import { RowContent } from "@/components/ui/RowContent";
import { Text } from "@/components/ui/Text";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { newestFirst } from "@/lib/operations/newestFirst";
import { type Receipt, RECEIPT_STATUSES } from "@/lib/records/model";

function ReceiptRow({ receipt }: { readonly receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const count = useRecords(records => records.receiptLines.by("receiptId", receipt.id).length);
  const tone = RECEIPT_TONES[receipt.status];
  return (
    <Card compact onPress={() => router.navigate(receiptPage(receipt.id))}>
      <RowContent
        leading={<IconTile icon={SEGMENT_ICONS.receiving} tone={tone} />}
        title={receipt.supplierName}
        detail={receipt.referenceNo}
        sample={receipt.isSample}
        status={<Pill tone={tone} label={t(`receiving.statuses.${receipt.status}`)} />}
      >
        <Text variant="detail" ink="second">
          {`${format.day(receipt.receivedDate, "date")} · ${t("operations.itemCount", { count })}`}
        </Text>
      </RowContent>
    </Card>
  );
}

export function ReceiptList(): ReactElement {
  const { t } = useTranslation();
  const { chosen: status, ...filtering } = useListFilter(RECEIPT_STATUSES, one =>
    t(`receiving.statuses.${one}`)
  );
  const table = useRecords(records => records.receipts);
  const receipts = useMemo(
    () => newestFirst(status ? table.by("status", status) : table.all(), one => one.receivedDate),
    [table, status]
  );
  return (
    <FilteredList
      {...filtering}
      subject="receiving"
      icon={SEGMENT_ICONS.receiving}
      addPage="/receipt/new"
      filterLabel={t("operations.status")}
      blank={table.size === 0}
      items={receipts}
      renderRow={receipt => <ReceiptRow receipt={receipt} />}
    />
  );
}
