import { type Change, type Gone, GONE, type RuleContext } from "@/lib/records/change";
import type { Assignment, Attendance } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { dutiesIn, type Duty } from "@/lib/schedule/shifts";
import type { DayRange } from "@/lib/time/days";
import { phaseOf, type WallMinute, wallMinute } from "@/lib/time/span";

function markAll(
  assignments: readonly Assignment[],
  status: Attendance,
  { now }: RuleContext
): Change {
  const changing = assignments.filter(one => one.status !== status);
  return {
    put: { assignments: changing.map(one => ({ ...one, status, updatedAt: now.toISOString() })) },
  };
}

export function mark(
  records: Records,
  { id, status }: Pick<Assignment, "id" | "status">,
  context: RuleContext
): Change | Gone {
  const assignment = records.assignments.get(id);
  return assignment ? markAll([assignment], status, context) : GONE;
}

export function confirmTheRest(records: Records, shiftId: string, context: RuleContext): Change {
  const rest = records.assignments.by("shiftId", shiftId).filter(one => one.status === "Scheduled");
  return markAll(rest, "Confirmed", context);
}

export interface TimeOff extends DayRange {
  readonly staffId: string;
}

/** The shifts that someone off sick will miss. One they were already confirmed at was worked. */
export function dutiesMissed(records: Records, timeOff: TimeOff, now: WallMinute): Duty[] {
  return dutiesIn(records, timeOff.staffId, timeOff).filter(
    ({ assignment, shift }) => assignment.status !== "Confirmed" || phaseOf(shift, now) === "coming"
  );
}

export function markAbsent(records: Records, timeOff: TimeOff, context: RuleContext): Change {
  const missed = dutiesMissed(records, timeOff, wallMinute(context.now));
  return markAll(
    missed.map(duty => duty.assignment),
    "Absent",
    context
  );
}
