import type { Assignment, Shift, Staff } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { type Day, type DayRange, daysIn } from "@/lib/time/days";
import { spanOf } from "@/lib/time/span";

/** An assignment with its shift. */
export interface Duty {
  readonly assignment: Assignment;
  readonly shift: Shift;
}

/** An assignment with its person. */
export interface CrewMember {
  readonly assignment: Assignment;
  readonly person: Staff;
}

export function byStart(a: Shift, b: Shift): number {
  const gap = spanOf(a).from - spanOf(b).from || spanOf(a).to - spanOf(b).to;
  return gap || (a.label + a.id < b.label + b.id ? -1 : 1);
}

/** A shift belongs to the day it starts on. Earliest first. */
export function shiftsOn(records: Pick<Records, "shifts">, day: Day): Shift[] {
  return [...records.shifts.by("date", day)].sort(byStart);
}

export function shiftsIn(records: Pick<Records, "shifts">, range: DayRange): Shift[] {
  return daysIn(range).flatMap(day => shiftsOn(records, day));
}

export function countShifts(records: Pick<Records, "shifts">, range: DayRange): number {
  return daysIn(range).reduce((sum, day) => sum + records.shifts.by("date", day).length, 0);
}

export function crewOf(records: Records, shiftId: string): CrewMember[] {
  return records.assignments.by("shiftId", shiftId).flatMap(assignment => {
    const person = records.staff.get(assignment.staffId);
    return person ? [{ assignment, person }] : [];
  });
}

function dutiesAmong(records: Records, staffId: string, shifts: readonly Shift[]): Duty[] {
  return shifts.flatMap(shift => {
    const assignment = records.assignments
      .by("shiftId", shift.id)
      .find(one => one.staffId === staffId);
    return assignment ? [{ assignment, shift }] : [];
  });
}

/** One person's shifts in a range, earliest first. */
export function dutiesIn(records: Records, staffId: string, range: DayRange): Duty[] {
  return dutiesAmong(records, staffId, shiftsIn(records, range));
}

/** One person's shifts from a day on, earliest first. No earlier assignment is looked at. */
export function dutiesFrom(records: Records, staffId: string, day: Day): Duty[] {
  const shifts = records.shifts.all().filter(shift => shift.date >= day);
  return dutiesAmong(records, staffId, shifts.sort(byStart));
}

export interface ReportableShifts {
  readonly shifts: readonly Shift[];
  readonly samples: "none" | "leftOut" | "only";
}

/** What a report, export or copy takes from a period: its real shifts, or its samples if it has none. */
export function realFirst(shifts: readonly Shift[]): ReportableShifts {
  const real = shifts.filter(shift => !shift.isSample);
  if (real.length === shifts.length) return { shifts, samples: "none" };
  return real.length > 0 ? { shifts: real, samples: "leftOut" } : { shifts, samples: "only" };
}
