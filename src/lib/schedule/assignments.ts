import {
  type Change,
  type Gone,
  GONE,
  idsOf,
  joinChanges,
  type RuleContext,
} from "@/lib/records/change";
import type { Assignment, Shift, Staff } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import type { ShiftTimes } from "@/lib/time/span";
import { rosterAround } from "./roster";
import type { Duty } from "./shifts";
import { clashWith } from "./workload";

export type PlacementRefusal =
  | Gone
  | { readonly refused: "inactive" | "mixedSamples"; readonly person: Staff }
  | { readonly refused: "overlap"; readonly person: Staff; readonly clash: Shift };

export function isMarked(assignment: Assignment): boolean {
  return assignment.status !== "Scheduled";
}

export function newAssignment(
  shiftId: string,
  staffId: string,
  { newId, now }: RuleContext
): Assignment {
  return { id: newId(), shiftId, staffId, status: "Scheduled", updatedAt: now.toISOString() };
}

/** Why a person cannot be on a shift. Every path that creates or moves an assignment asks this. */
export function refusePlacement(
  person: Staff,
  duties: readonly Duty[],
  shift: ShiftTimes & Pick<Shift, "isSample">,
  { alreadyOnIt = false } = {}
): Exclude<PlacementRefusal, Gone> | null {
  if (!person.active && !alreadyOnIt) return { refused: "inactive", person };
  if (person.isSample !== shift.isSample) return { refused: "mixedSamples", person };
  const clash = clashWith(duties, shift);
  return clash ? { refused: "overlap", person, clash } : null;
}

/** Whoever covered a removed absence stays on the shift, in that person's place. */
export function removeAssignments(
  records: Records,
  leaving: readonly Assignment[],
  { now }: RuleContext
): Change {
  const gone = new Map(leaving.map(assignment => [assignment.id, assignment]));
  const shiftIds = new Set(leaving.map(assignment => assignment.shiftId));
  const relinked = [...shiftIds]
    .flatMap(shiftId => records.assignments.by("shiftId", shiftId))
    .filter(one => !gone.has(one.id) && gone.has(one.coversAssignmentId ?? ""))
    .map(one => {
      const next = gone.get(one.coversAssignmentId ?? "")?.coversAssignmentId;
      const coversAssignmentId = next && next !== one.id && !gone.has(next) ? next : undefined;
      return { ...one, coversAssignmentId, updatedAt: now.toISOString() };
    });
  return { put: { assignments: relinked }, remove: { assignments: idsOf(leaving) } };
}

export interface Placement {
  readonly shiftId: string;
  readonly staffId: string;
  /** The assignment that they move from. Its mark does not come along. */
  readonly fromAssignmentId?: string;
  readonly coversAssignmentId?: string;
}

export function placePerson(
  records: Records,
  placement: Placement,
  context: RuleContext
): Change | PlacementRefusal {
  const { fromAssignmentId, coversAssignmentId } = placement;
  const shift = records.shifts.get(placement.shiftId);
  const person = records.staff.get(placement.staffId);
  const from = records.assignments.get(fromAssignmentId);
  const absenceIsGone = coversAssignmentId && !records.assignments.get(coversAssignmentId);
  if (!shift || !person || (fromAssignmentId && !from) || absenceIsGone) return GONE;
  const roster = rosterAround(records, { from: shift.date, to: shift.date }, from?.shiftId);
  const assignment = { ...newAssignment(shift.id, person.id, context), coversAssignmentId };
  return (
    refusePlacement(person, roster.of(person.id), shift) ??
    joinChanges(removeAssignments(records, from ? [from] : [], context), {
      put: { assignments: [assignment] },
    })
  );
}

export function takeOffShift(
  records: Records,
  assignmentId: string,
  context: RuleContext
): Change | Gone {
  const assignment = records.assignments.get(assignmentId);
  return assignment ? removeAssignments(records, [assignment], context) : GONE;
}

/** The people whom a copy takes: cover is left out, so that crews do not grow week by week. */
export function usualCrew(records: Records, shiftId: string): Assignment[] {
  return records.assignments.by("shiftId", shiftId).filter(one => !one.coversAssignmentId);
}
