import type { PackingItem } from "@/lib/records/model";

export function isFullyPacked(items: readonly PackingItem[]): boolean {
  return items.length > 0 && items.every(item => item.packedQty >= item.requiredQty);
}

export type PackingStage = "NotStarted" | "InProgress" | "Done";

export interface PackingProgress {
  readonly packed: number;
  readonly required: number;
  /** In whole percents from 0 to 1. Rounding never reaches either end. */
  readonly share: number;
  readonly stage: PackingStage;
}

export function progressOf(items: readonly PackingItem[]): PackingProgress {
  const packed = items.reduce((sum, item) => sum + item.packedQty, 0);
  const required = items.reduce((sum, item) => sum + item.requiredQty, 0);
  if (isFullyPacked(items)) return { packed, required, share: 1, stage: "Done" };
  if (packed === 0) return { packed, required, share: 0, stage: "NotStarted" };
  const percent = Math.min(Math.max(Math.round((100 * packed) / required), 1), 99);
  return { packed, required, share: percent / 100, stage: "InProgress" };
}

export function clampPacked(quantity: number, required: number): number {
  return Math.min(Math.max(quantity, 0), required);
}
