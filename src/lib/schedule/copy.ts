import type { Change, RuleContext } from "@/lib/records/change";
import type { Assignment, Shift, Staff } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { groupInto } from "@/lib/records/table";
import { type Day, type DayRange, daysBetween, plusDays, weekOf } from "@/lib/time/days";
import { newAssignment, refusePlacement, usualCrew } from "./assignments";
import { rosterAround } from "./roster";
import { countShifts, type Duty, shiftsIn } from "./shifts";
import { type Caution, cautionsAmong, worked } from "./workload";

export interface CopyRequest {
  /** A day or a week. */
  readonly source: DayRange;
  /** Where the source's first day lands, once for each copy, earliest first. */
  readonly targets: readonly Day[];
  readonly withPeople: boolean;
}

export interface CopyPlan {
  readonly shifts: readonly Shift[];
  readonly assignments: readonly Assignment[];
  readonly alreadyThere: readonly Shift[];
  readonly inactive: readonly Staff[];
  readonly overlapping: readonly {
    readonly person: Staff;
    readonly shift: Shift;
    readonly clash: Shift;
  }[];
  /** The first of each person who gets one. */
  readonly cautions: readonly {
    readonly person: Staff;
    readonly shift: Shift;
    readonly caution: Caution;
  }[];
}

/** A sample never counts as a real shift's twin. */
const likeness = (shift: Shift): string =>
  [shift.date, shift.start, shift.end, shift.isSample, shift.label].join("|");

function planCopy(
  records: Records,
  { source, targets, withPeople }: CopyRequest,
  context: RuleContext
): CopyPlan {
  const originals = shiftsIn(records, source);
  const from = targets[0] ?? source.from;
  const reach = { from, to: plusDays(targets.at(-1) ?? from, daysBetween(source.from, source.to)) };
  const roster = rosterAround(records, reach);
  const twins = groupInto(shiftsIn(records, reach), likeness);
  const shifts: Shift[] = [];
  const alreadyThere: Shift[] = [];
  const inactive = new Set<Staff>();
  const overlapping: CopyPlan["overlapping"][number][] = [];
  const placed: (Duty & { person: Staff })[] = [];

  const sharePeople = (original: Shift, twin: Shift): boolean => {
    const onTwin = new Set(records.assignments.by("shiftId", twin.id).map(one => one.staffId));
    return usualCrew(records, original.id).some(one => onTwin.has(one.staffId));
  };

  /** An existing shift stands for one original: among several alike, the one whose people it has. */
  function takeTwin(original: Shift, copy: Shift): Shift | undefined {
    const candidates = twins.get(likeness(copy)) ?? [];
    if (candidates.length === 0) return undefined;
    const alike = originals.filter(other => likeness(other) === likeness(original));
    const waiting = alike.slice(alike.indexOf(original) + 1);
    const twin =
      candidates.find(one => sharePeople(original, one)) ??
      candidates.find(one => !waiting.some(other => sharePeople(other, one)));
    if (twin) candidates.splice(candidates.indexOf(twin), 1);
    return twin;
  }

  function copyCrew(original: Shift, shift: Shift): void {
    for (const person of usualCrew(records, original.id).flatMap(
      one => records.staff.get(one.staffId) ?? []
    )) {
      const refusal = refusePlacement(person, roster.of(person.id), shift);
      if (refusal?.refused === "inactive") inactive.add(person);
      if (refusal?.refused === "overlap" && refusal.clash !== shift)
        overlapping.push({ person, shift, clash: refusal.clash });
      if (refusal) continue;
      const duty = { assignment: newAssignment(shift.id, person.id, context), shift, person };
      roster.add(duty);
      placed.push(duty);
    }
  }

  for (const target of targets) {
    for (const original of originals) {
      const date = plusDays(original.date, daysBetween(source.from, target));
      const copy = { ...original, id: context.newId(), date, updatedAt: context.now.toISOString() };
      const twin = takeTwin(original, copy);
      if (twin) alreadyThere.push(twin);
      else shifts.push(copy);
      if (withPeople) copyCrew(original, twin ?? copy);
    }
  }

  const cautions = new Map<Staff, CopyPlan["cautions"][number]>();
  for (const duty of placed) {
    const { person, shift } = duty;
    if (cautions.has(person)) continue;
    const others = roster.of(person.id).filter(other => other !== duty);
    const [caution] = cautionsAmong(worked(others), shift);
    if (caution) cautions.set(person, { person, shift, caution });
  }
  const assignments = placed.map(duty => duty.assignment);
  return {
    shifts,
    assignments,
    alreadyThere,
    inactive: [...inactive],
    overlapping,
    cautions: [...cautions.values()],
  };
}

export function copyShifts(records: Records, request: CopyRequest, context: RuleContext): Change {
  const { shifts, assignments } = planCopy(records, request, context);
  return { put: { shifts, assignments } };
}

/** What a copy would do. Its records have no ids, and are never saved. */
export function previewCopy(records: Records, request: CopyRequest): CopyPlan {
  return planCopy(records, request, { now: new Date(0), newId: () => "" });
}

const LOOK_BACK_WEEKS = 8;

/** The nearest earlier week that has shifts: last week, unless that was a holiday. */
export function lastPlannedWeek(records: Records, day: Day): DayRange | undefined {
  for (let back = 1; back <= LOOK_BACK_WEEKS; back += 1) {
    const week = weekOf(plusDays(day, -7 * back));
    if (countShifts(records, week) > 0) return week;
  }
  return undefined;
}
