import type { Assignment, Shift, Staff } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { refusePlacement } from "@/lib/schedule/assignments";
import { rosterAround } from "@/lib/schedule/roster";
import type { Duty } from "@/lib/schedule/shifts";
import { type Fit, fitOf } from "@/lib/schedule/workload";

export function coverOf(records: Records, absence: Assignment): Assignment | undefined {
  return records.assignments
    .by("shiftId", absence.shiftId)
    .find(one => one.coversAssignmentId === absence.id);
}

/** The absence that an assignment stands in for. There is none once that mark is corrected. */
export function absenceCoveredBy(records: Records, assignment: Assignment): Assignment | undefined {
  const covered = records.assignments.get(assignment.coversAssignmentId);
  return covered?.status === "Absent" ? covered : undefined;
}

/** Who really takes an absent person's place: their cover, or the cover's if they are absent too. */
export function standInFor(records: Records, absence: Assignment): Assignment | undefined {
  const seen = new Set<Assignment>();
  let current: Assignment | undefined = absence;
  while (current?.status === "Absent" && !seen.has(current)) {
    seen.add(current);
    current = coverOf(records, current);
  }
  return current === absence || current?.status === "Absent" ? undefined : current;
}

export function needsCover(records: Records, assignment: Assignment): boolean {
  const isSpare = assignment.coversAssignmentId && !absenceCoveredBy(records, assignment);
  return assignment.status === "Absent" && !isSpare && !coverOf(records, assignment);
}

export interface Candidate extends Fit {
  readonly person: Staff;
  /** No caution, no other shift that day, and not just off sick. */
  readonly rested: boolean;
  readonly alsoWorks?: Shift;
  readonly sameRole: boolean;
  readonly absentThatDay: boolean;
  /** They missed their last shift of the past few days, so they may still be off. */
  readonly absentLastShift: boolean;
}

export interface CoverSearch {
  /** Best first. */
  readonly free: readonly Candidate[];
  /** Why everyone else is not. */
  readonly unavailable: {
    readonly onThisShift: number;
    readonly overlap: number;
    readonly inactive: number;
  };
}

function shortRestHours({ cautions }: Fit): number {
  return Math.min(24, ...cautions.map(one => (one.kind === "shortRest" ? one.hours : 24)));
}

const ranks = (one: Candidate): number[] => [
  Number(one.absentThatDay),
  Number(one.absentLastShift),
  Number(!one.rested),
  one.cautions.length,
  // Eight hours' sleep is better than coming straight off a night.
  -shortRestHours(one),
  Number(!one.sameRole),
  one.hours,
];

function byRank(a: Candidate, b: Candidate): number {
  const theirs = ranks(b);
  return (
    ranks(a)
      .map((rank, place) => rank - (theirs[place] ?? 0))
      .find(Boolean) ?? 0
  );
}

/** Ties keep the order of `people`. */
export function findCover(
  records: Records,
  { assignment, shift }: Duty,
  people: readonly Staff[]
): CoverSearch {
  const roster = rosterAround(records, { from: shift.date, to: shift.date });
  const role = records.staff.get(assignment.staffId)?.role;
  const unavailable = { onThisShift: 0, overlap: 0, inactive: 0 };
  const free: Candidate[] = [];
  for (const person of people) {
    if (person.id === assignment.staffId || person.isSample !== shift.isSample) continue;
    const duties = roster.of(person.id);
    const refusal = refusePlacement(person, duties, shift);
    if (refusal?.refused === "overlap") {
      unavailable[refusal.clash.id === shift.id ? "onThisShift" : "overlap"] += 1;
    } else if (refusal) {
      unavailable.inactive += 1;
    } else {
      const thatDay = duties.filter(duty => duty.shift.date === shift.date);
      const fit = fitOf(duties, shift.date, [shift]);
      const last = duties.filter(duty => duty.shift.date < shift.date).at(-1);
      const absentLastShift = last?.assignment.status === "Absent";
      free.push({
        absentLastShift,
        ...fit,
        person,
        rested: fit.cautions.length === 0 && thatDay.length === 0 && !absentLastShift,
        sameRole: person.role === role,
        absentThatDay: thatDay.some(duty => duty.assignment.status === "Absent"),
        alsoWorks: thatDay.find(duty => duty.assignment.status !== "Absent")?.shift,
      });
    }
  }
  return { free: free.sort(byRank), unavailable };
}
