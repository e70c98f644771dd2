import { useShallow } from "zustand/react/shallow";
import { useRecords } from "@/hooks/useRecords";
import { idsOf } from "@/lib/records/change";
import type { Records } from "@/lib/records/records";

/** Keeps its identity while only quantities change, so that an entry redraws one row, not the list. */
export function useItemIds(
  select: (records: Records) => readonly { readonly id: string }[]
): string[] {
  return useRecords(useShallow((records: Records) => idsOf(select(records))));
}
