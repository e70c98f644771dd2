import type { Format } from "@/i18n/format";
import { untilChanged } from "@/lib/once";
import type { Staff } from "@/lib/records/model";
import { useRecords } from "./useRecords";
import { useFormat } from "./useSettings";

// Collating is slow on a phone, and every list and picker wants the same order.
const byName = untilChanged((staff: readonly Staff[], format: Format) =>
  [...staff].sort((a, b) => format.compare(a.name, b.name))
);

/** Everyone, in the language's order of names. */
export function useStaffByName(): readonly Staff[] {
  const staff = useRecords(records => records.staff.all());
  return byName(staff, useFormat());
}
