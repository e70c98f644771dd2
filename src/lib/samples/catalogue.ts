import { type Day, daysBetween, plusDays, weekdayOf } from "@/lib/time/days";
import { cycled } from "./dice";
import type { Scene } from "./scene";

export interface Product {
  readonly sku: string;
  readonly name: string;
  /** Its place among the language's suppliers. */
  readonly supplier: number;
  /** How many come in a carton. */
  readonly carton: number;
}

const STOCK = [
  { sku: "KIT-1017", supplier: 0, carton: 6 },
  { sku: "KIT-1128", supplier: 0, carton: 8 },
  { sku: "KIT-1240", supplier: 0, carton: 24 },
  { sku: "KIT-1375", supplier: 0, carton: 12 },
  { sku: "TEX-2070", supplier: 1, carton: 20 },
  { sku: "TEX-2150", supplier: 1, carton: 50 },
  { sku: "ELE-3012", supplier: 2, carton: 6 },
  { sku: "ELE-3103", supplier: 2, carton: 10 },
  { sku: "HOM-4040", supplier: 2, carton: 5 },
  { sku: "HOM-4110", supplier: 2, carton: 12 },
];

/** The one catalogue that receipts, checks and orders share. */
export function productsOf({ words }: Scene): Product[] {
  return STOCK.map((product, index) => ({ ...product, name: cycled(words.products, index) }));
}

export function someProducts(scene: Scene, count: number): Product[] {
  const chosen = scene.dice.shuffled(productsOf(scene)).slice(0, count);
  return chosen.sort((a, b) => (a.sku < b.sku ? -1 : 1));
}

/** Spreads `count` finished jobs over the weekdays before today, oldest first. */
export function pastDays({ firstDay, today }: Scene, count: number): Day[] {
  const span = daysBetween(firstDay, today);
  return Array.from({ length: count }, (_, index) => {
    const day = plusDays(today, -1 - Math.floor((span * (count - index)) / (count + 2)));
    return plusDays(day, -Math.max(0, weekdayOf(day) - 4));
  });
}
