import { type PackingOrder, PRIORITIES, type Priority } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { isFullyPacked } from "./packingProgress";

/** "pressing" is the Urgent and High orders that are not Done. */
export const PACKING_FILTERS = ["open", "pressing", "done", "all"] as const;
export type PackingFilter = (typeof PACKING_FILTERS)[number];

const HIGHEST_FIRST: readonly Priority[] = [...PRIORITIES].reverse();
const AFTER_EVERY_DAY = "9";

function byDueDate(a: PackingOrder, b: PackingOrder): number {
  const first = a.dueDate ?? AFTER_EVERY_DAY;
  const second = b.dueDate ?? AFTER_EVERY_DAY;
  if (first !== second) return first < second ? -1 : 1;
  return a.createdAt === b.createdAt ? 0 : a.createdAt < b.createdAt ? -1 : 1;
}

/** By priority, then due date with none last, then oldest first. */
export function packingQueue(
  { packingOrders, packingItems }: Pick<Records, "packingOrders" | "packingItems">,
  filter: PackingFilter
): PackingOrder[] {
  const wanted = (order: PackingOrder): boolean =>
    filter === "all" || isFullyPacked(packingItems.by("orderId", order.id)) === (filter === "done");
  const priorities: readonly Priority[] =
    filter === "pressing" ? ["Urgent", "High"] : HIGHEST_FIRST;
  return priorities.flatMap(priority =>
    packingOrders.by("priority", priority).filter(wanted).sort(byDueDate)
  );
}
