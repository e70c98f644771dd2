import type { CheckItem } from "@/lib/records/model";

export const COUNT_RESULTS = ["Over", "Short", "Matched", "Uncounted"] as const;
export type CountResult = (typeof COUNT_RESULTS)[number];

export function differenceOf({ actualQty, expectedQty }: CheckItem): number | null {
  return actualQty == null ? null : actualQty - expectedQty;
}

export function resultOf(item: CheckItem): CountResult {
  const difference = differenceOf(item);
  if (difference === null) return "Uncounted";
  return difference > 0 ? "Over" : difference < 0 ? "Short" : "Matched";
}

export function tallyResults(items: readonly CheckItem[]): Record<CountResult, number> {
  const tally = { Over: 0, Short: 0, Matched: 0, Uncounted: 0 };
  for (const item of items) tally[resultOf(item)] += 1;
  return tally;
}
