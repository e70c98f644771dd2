import { oncePerObject } from "@/lib/once";
import { type Change, idsOf } from "@/lib/records/change";
import { type Dataset, perCollection } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import type { Table } from "@/lib/records/table";
import { COUNTED, type SampleCounts } from "./plan";

interface Flagged {
  readonly id: string;
  readonly isSample: boolean;
}

// A table's handle lasts until the table changes, so a tap on a mark scans no history.
const sampleIds = oncePerObject((table: Pick<Table<Flagged>, "all">): string[] =>
  idsOf(table.all().filter(record => record.isSample))
);

export function hasSamples(records: Records): boolean {
  return COUNTED.some(name => sampleIds(records[name]).length > 0);
}

export function countSamples(records: Records): SampleCounts {
  const counts = COUNTED.map(name => [name, sampleIds(records[name]).length]);
  return Object.fromEntries(counts) as SampleCounts;
}

/** Every flagged record, with the assignments, lines and items that follow it. */
export function removeSamples(records: Records): Change {
  const { assignments, receiptLines, checkItems, packingItems } = records;
  const flagged = COUNTED.map(name => [name, sampleIds(records[name])] as const);
  const under = (
    parent: (typeof COUNTED)[number],
    childrenOf: (id: string) => readonly { readonly id: string }[]
  ): string[] => {
    const ids: string[] = [];
    for (const id of sampleIds(records[parent]))
      for (const child of childrenOf(id)) ids.push(child.id);
    return ids;
  };
  return {
    remove: {
      ...Object.fromEntries(flagged),
      assignments: under("shifts", id => assignments.by("shiftId", id)),
      receiptLines: under("receipts", id => receiptLines.by("receiptId", id)),
      checkItems: under("checks", id => checkItems.by("checkId", id)),
      packingItems: under("packingOrders", id => packingItems.by("orderId", id)),
    },
  };
}

/** Adds `samples` in place of any earlier ones, in one change. */
export function replaceSamples(records: Records, samples: Dataset): Change {
  const earlier = removeSamples(records).remove;
  const remove = perCollection(name => {
    // The same seed gives the same ids, and a change names each id once.
    const stale = new Set(earlier?.[name]);
    if (stale.size > 0) for (const { id } of samples[name]) stale.delete(id);
    return [...stale];
  });
  return { put: samples, remove };
}
