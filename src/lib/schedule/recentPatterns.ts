import type { Shift } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { groupInto } from "@/lib/records/table";
import { type Day, plusDays } from "@/lib/time/days";
import { realFirst, shiftsIn } from "./shifts";

export type ShiftPattern = Pick<Shift, "label" | "start" | "end">;

const MOST_PATTERNS = 12;

/** The label and time pairs used most in the weeks around a day, in the order of their start. */
export function recentPatterns(records: Pick<Records, "shifts">, day: Day): ShiftPattern[] {
  const { shifts } = realFirst(
    shiftsIn(records, { from: plusDays(day, -42), to: plusDays(day, 14) })
  );
  return [
    ...groupInto([...shifts].reverse(), shift => shift.start + shift.end + shift.label).values(),
  ]
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_PATTERNS)
    .flatMap(alike => alike.slice(0, 1))
    .map(({ label, start, end }) => ({ label, start, end }))
    .sort((a, b) => (a.start < b.start ? -1 : 1));
}
