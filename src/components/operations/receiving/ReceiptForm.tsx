import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { FormWithLines } from "@/components/operations/FormWithLines";
import { startingLines } from "@/components/operations/LineEditor";
import { receiptPage, RECEIPTS_PAGE } from "@/components/operations/pages";
import { useGroupMark } from "@/components/operations/useGroupMark";
import { DateField } from "@/components/ui/DateField";
import { FormInput } from "@/components/ui/FormInput";
import { useToday } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useTranslation } from "@/hooks/useTranslation";
import { saveReceipt } from "@/lib/operations/receipts";
import type { Receipt } from "@/lib/records/model";

export function ReceiptForm({ receipt }: { readonly receipt?: Receipt }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const groupMark = useGroupMark();
  const lines = useRecords(records => records.receiptLines.by("receiptId", receipt?.id ?? ""));
  const form = useSchemaForm(schemas => schemas.receiptForm(groupMark), {
    supplierName: receipt?.supplierName ?? "",
    supplierContact: receipt?.supplierContact ?? "",
    referenceNo: receipt?.referenceNo ?? "",
    receivedDate: receipt?.receivedDate ?? today,
    notes: receipt?.notes ?? "",
    lines: startingLines(lines, line => [line.productName, line.quantity]),
  });
  const { control } = form;
  return (
    <FormWithLines
      form={form}
      saved={receipt}
      rule={saveReceipt}
      title={t(receipt ? "receiving.edit" : "receiving.add")}
      quantityLabel={t("receiving.quantity")}
      listPage={RECEIPTS_PAGE}
      pageOf={receiptPage}
    >
      <FormInput
        control={control}
        name="supplierName"
        label={t("receiving.supplier")}
        autoCapitalize="words"
      />
      <FormInput
        control={control}
        name="supplierContact"
        label={t("receiving.contact")}
        autoCorrect={false}
      />
      <FormInput
        control={control}
        name="referenceNo"
        label={t("receiving.reference")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="receivedDate"
        render={({ field }) => (
          <DateField
            label={t("receiving.received")}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormInput control={control} name="notes" label={t("common.notes")} multiline />
    </FormWithLines>
  );
}
