import type { PackingItem } from "@/lib/records/model";

export function isFullyPacked(items: readonly PackingItem[]): boolean {
  return items.length > 0 && items.every(item => item.packedQty >= item.requiredQty);
}
