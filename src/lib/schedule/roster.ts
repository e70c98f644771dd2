import type { Records } from "@/lib/records/records";
import { type DayRange, plusDays } from "@/lib/time/days";
import { type Duty, shiftsIn } from "./shifts";

/** Far enough each way to see a whole week, and a run of seven days, around any day. */
export const ROSTER_REACH_DAYS = 6;

/** Everyone's duties around some days. Its cost does not grow with the years on record. */
export interface Roster {
  /** Earliest first, then any that were added. */
  of(staffId: string): readonly Duty[];
  add(duty: Duty): void;
}

const NONE: readonly Duty[] = [];

export function rosterAround(
  records: Records,
  { from, to }: DayRange,
  exceptShiftId?: string
): Roster {
  const duties = new Map<string, Duty[]>();
  const add = (duty: Duty): void => {
    const own = duties.get(duty.assignment.staffId);
    if (own) own.push(duty);
    else duties.set(duty.assignment.staffId, [duty]);
  };
  const range = { from: plusDays(from, -ROSTER_REACH_DAYS), to: plusDays(to, ROSTER_REACH_DAYS) };
  for (const shift of shiftsIn(records, range)) {
    if (shift.id === exceptShiftId) continue;
    for (const assignment of records.assignments.by("shiftId", shift.id))
      add({ assignment, shift });
  }
  return { of: staffId => duties.get(staffId) ?? NONE, add };
}
