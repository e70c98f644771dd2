import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { FormWithLines } from "@/components/operations/FormWithLines";
import { startingLines } from "@/components/operations/LineEditor";
import { checkPage, CHECKS_PAGE } from "@/components/operations/pages";
import { PersonField } from "@/components/operations/PersonField";
import { useGroupMark } from "@/components/operations/useGroupMark";
import { DateField } from "@/components/ui/DateField";
import { FormInput } from "@/components/ui/FormInput";
import { useToday } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useTranslation } from "@/hooks/useTranslation";
import { saveCheck } from "@/lib/operations/checks";
import type { InventoryCheck } from "@/lib/records/model";

export function CheckForm({ check }: { readonly check?: InventoryCheck }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const groupMark = useGroupMark();
  const items = useRecords(records => records.checkItems.by("checkId", check?.id ?? ""));
  const form = useSchemaForm(schemas => schemas.checkForm(groupMark), {
    zone: check?.zone ?? "",
    date: check?.date ?? today,
    staffId: check?.counterStaffId ?? null,
    lines: startingLines(items, item => [item.name, item.expectedQty]),
  });
  const { control } = form;
  return (
    <FormWithLines
      form={form}
      saved={check}
      rule={saveCheck}
      title={t(check ? "inventory.edit" : "inventory.add")}
      quantityLabel={t("inventory.expected")}
      listPage={CHECKS_PAGE}
      pageOf={checkPage}
    >
      <FormInput control={control} name="zone" label={t("inventory.zone")} />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField label={t("common.date")} value={field.value} onChange={field.onChange} />
        )}
      />
      <PersonField
        control={control}
        name="staffId"
        label={t("inventory.counter")}
        isSample={check?.isSample}
      />
    </FormWithLines>
  );
}
