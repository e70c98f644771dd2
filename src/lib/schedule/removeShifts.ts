import { type Change, idsOf } from "@/lib/records/change";
import type { Assignment } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { isMarked } from "./assignments";

function assignmentsOn(records: Records, shiftIds: readonly string[]): Assignment[] {
  return shiftIds.flatMap(id => records.assignments.by("shiftId", id));
}

export function countMarks(records: Records, shiftIds: readonly string[]): number {
  return assignmentsOn(records, shiftIds).filter(isMarked).length;
}

export function removeShifts(records: Records, shiftIds: readonly string[]): Change {
  const shifts = shiftIds.filter(id => records.shifts.get(id));
  return { remove: { shifts, assignments: idsOf(assignmentsOn(records, shifts)) } };
}
