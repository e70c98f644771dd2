import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { FormWithLines } from "@/components/operations/FormWithLines";
import { startingLines } from "@/components/operations/LineEditor";
import { PACKING_PAGE, packingPage } from "@/components/operations/pages";
import { PersonField } from "@/components/operations/PersonField";
import { useGroupMark } from "@/components/operations/useGroupMark";
import { DateField } from "@/components/ui/DateField";
import { FormChips } from "@/components/ui/FormChips";
import { FormInput } from "@/components/ui/FormInput";
import { useRecords } from "@/hooks/useRecords";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useTranslation } from "@/hooks/useTranslation";
import { savePackingOrder } from "@/lib/operations/packingOrders";
import { type PackingOrder, PRIORITIES } from "@/lib/records/model";

export function PackingForm({ order }: { readonly order?: PackingOrder }): ReactElement {
  const { t } = useTranslation();
  const groupMark = useGroupMark();
  const items = useRecords(records => records.packingItems.by("orderId", order?.id ?? ""));
  const form = useSchemaForm(schemas => schemas.packingForm(groupMark), {
    orderNo: order?.orderNo ?? "",
    destination: order?.destination ?? "",
    priority: order?.priority ?? "Normal",
    staffId: order?.assigneeStaffId ?? null,
    dueDate: order?.dueDate ?? null,
    lines: startingLines(items, item => [item.name, item.requiredQty]),
  });
  const { control } = form;
  return (
    <FormWithLines
      form={form}
      saved={order}
      rule={savePackingOrder}
      title={t(order ? "packing.edit" : "packing.add")}
      quantityLabel={t("packing.required")}
      listPage={PACKING_PAGE}
      pageOf={packingPage}
    >
      <FormInput
        control={control}
        name="orderNo"
        label={t("packing.orderNo")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormInput
        control={control}
        name="destination"
        label={t("packing.destination")}
        autoCapitalize="words"
      />
      <FormChips
        control={control}
        name="priority"
        label={t("packing.priority")}
        options={PRIORITIES.map(value => ({ value, label: t(`packing.priorities.${value}`) }))}
      />
      <PersonField
        control={control}
        name="staffId"
        label={t("packing.assignee")}
        isSample={order?.isSample}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field }) => (
          <DateField
            label={t("packing.dueDate")}
            value={field.value}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
    </FormWithLines>
  );
}
