import { type Change, GONE, joinChanges, type RuleContext } from "@/lib/records/change";
import type { Assignment, Shift } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { type Day, daysIn, weekOf } from "@/lib/time/days";
import type { ShiftTimes } from "@/lib/time/span";
import {
  isMarked,
  newAssignment,
  type PlacementRefusal,
  refusePlacement,
  removeAssignments,
} from "./assignments";
import { rosterAround } from "./roster";

export interface ShiftDraft extends ShiftTimes {
  /** Of the shift being edited. */
  readonly id?: string;
  readonly label: string;
  readonly notes: string;
  readonly staffIds: readonly string[];
  /** Other days of the same week that get a new shift like it. Monday is 0. */
  readonly repeatOn?: readonly number[];
  /** Set for a duplicate of a sample, which is a sample even with nobody on it. */
  readonly fromSample?: boolean;
}

export function repeatDays(date: Day, repeatOn: readonly number[] = []): Day[] {
  return daysIn(weekOf(date)).filter((day, weekday) => day === date || repeatOn.includes(weekday));
}

function editCrew(records: Records, old: Shift, draft: ShiftDraft, context: RuleContext): Change {
  const crew = records.assignments.by("shiftId", old.id);
  const staying = crew.filter(one => draft.staffIds.includes(one.staffId));
  const removal = removeAssignments(
    records,
    crew.filter(one => !staying.includes(one)),
    context
  );
  if (draft.date === old.date) return removal;
  // The marks were about the old date. Cover stays linked, so that copies still leave it out.
  const relinked = new Map(removal.put?.assignments?.map(one => [one.id, one]));
  const updatedAt = context.now.toISOString();
  const reset = staying.map((one): Assignment => ({
    ...(relinked.get(one.id) ?? one),
    status: "Scheduled",
    updatedAt,
  }));
  return { remove: removal.remove, put: { assignments: reset } };
}

export function saveShift(
  records: Records,
  draft: ShiftDraft,
  context: RuleContext
): Change | PlacementRefusal {
  const old = records.shifts.get(draft.id);
  const staffIds = [...new Set(draft.staffIds)];
  const people = staffIds.flatMap(id => records.staff.get(id) ?? []);
  if ((draft.id && !old) || people.length < staffIds.length) return GONE;

  const shifts = repeatDays(draft.date, old ? [] : draft.repeatOn).map((date): Shift => ({
    id: old?.id ?? context.newId(),
    date,
    start: draft.start,
    end: draft.end,
    label: draft.label,
    notes: draft.notes || undefined,
    isSample: old?.isSample ?? (draft.fromSample || people.some(person => person.isSample)),
    updatedAt: context.now.toISOString(),
  }));
  const onIt = new Set(records.assignments.by("shiftId", old?.id ?? "").map(one => one.staffId));
  const roster = rosterAround(records, weekOf(draft.date), old?.id);
  const assignments: Assignment[] = [];
  for (const shift of shifts) {
    for (const person of people) {
      const alreadyOnIt = onIt.has(person.id);
      const refusal = refusePlacement(person, roster.of(person.id), shift, { alreadyOnIt });
      if (refusal) return refusal;
      if (!alreadyOnIt) assignments.push(newAssignment(shift.id, person.id, context));
    }
  }
  return joinChanges(
    { put: { shifts, assignments } },
    old ? editCrew(records, old, draft, context) : {}
  );
}

/** The marks that saving this edit would lose, which the form asks about first. */
export function marksLostBy(records: Records, draft: ShiftDraft): Assignment[] {
  const old = records.shifts.get(draft.id);
  if (!old) return [];
  return records.assignments
    .by("shiftId", old.id)
    .filter(
      one => isMarked(one) && (draft.date !== old.date || !draft.staffIds.includes(one.staffId))
    );
}
