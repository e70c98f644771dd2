import type { Staff } from "@/lib/records/model";
import type { ReportRow } from "./report";

export const FIGURES = ["shifts", "Confirmed", "Absent", "Unmarked", "days", "minutes"] as const;
export const COLUMNS = ["name", ...FIGURES, "rate"] as const;

export type Column = (typeof COLUMNS)[number];

export interface Order {
  readonly column: Column;
  readonly falling: boolean;
}

export const BY_NAME: Order = { column: "name", falling: false };

/** A count starts with the most and the rate with the lowest. Choosing again turns it round. */
export function nextOrder(order: Order, column: Column): Order {
  if (column === order.column) return { column, falling: !order.falling };
  return { column, falling: column !== "name" && column !== "rate" };
}

/** Ties keep the order of `staffByName`. Someone without a rate comes last either way. */
export function sortedRows(
  rows: readonly ReportRow[],
  staffByName: readonly Staff[],
  { column, falling }: Order
): ReportRow[] {
  const rowOf = new Map(rows.map(row => [row.person.id, row]));
  const named = staffByName.flatMap(person => rowOf.get(person.id) ?? []);
  if (column === "name") return falling ? named.reverse() : named;
  return named.sort(({ [column]: a }, { [column]: b }) => {
    if (a === null || b === null) return Number(a === null) - Number(b === null);
    return falling ? b - a : a - b;
  });
}
