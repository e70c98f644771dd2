import type { TFunction } from "i18next";
import type { Column } from "@/lib/report/order";

export function columnLabel(t: TFunction, column: Column): string {
  return column === "Confirmed" || column === "Absent" || column === "Unmarked"
    ? t(`statuses.${column}`)
    : t(`report.columns.${column}`);
}
