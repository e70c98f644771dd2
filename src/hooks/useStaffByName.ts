import type { Format } from "@/i18n/format";
import type { Staff } from "@/lib/records/model";
import { useRecords } from "./useRecords";
import { useFormat } from "./useSettings";

// Collating is slow on a phone, and every list and picker wants the same order.
let latest: { staff: readonly Staff[]; format: Format; sorted: readonly Staff[] } | undefined;

function byName(staff: readonly Staff[], format: Format): readonly Staff[] {
  if (latest?.staff !== staff || latest.format !== format) {
    latest = { staff, format, sorted: [...staff].sort((a, b) => format.compare(a.name, b.name)) };
  }
  return latest.sorted;
}

/** Everyone, in the language's order of names. */
export function useStaffByName(): readonly Staff[] {
  return byName(
    useRecords(records => records.staff.all()),
    useFormat()
  );
}
