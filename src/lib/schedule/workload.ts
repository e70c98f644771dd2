import type { Shift } from "@/lib/records/model";
import { MINUTES_A_DAY } from "@/lib/time/clockTime";
import { type Day, dayNumber } from "@/lib/time/days";
import { instantsOf, minutesWorked, overlaps, type ShiftTimes, spanOf } from "@/lib/time/span";
import type { Duty } from "./shifts";

const LEAST_REST_HOURS = 11;
const MOST_HOURS_A_WEEK = 48;
const MOST_DAYS_IN_A_ROW = 6;

/** Worth a look, but never a reason to refuse. */
export type Caution =
  | { readonly kind: "shortRest" | "longWeek"; readonly hours: number }
  | { readonly kind: "longRun"; readonly days: number };

const startDay = (times: ShiftTimes): number => Math.floor(spanOf(times).from / MINUTES_A_DAY);

// Day 0, 1 January 1970, was a Thursday.
const weekNumber = (day: number): number => Math.floor((day + 3) / 7);

export function worked(duties: readonly Duty[]): Shift[] {
  return duties.filter(duty => duty.assignment.status !== "Absent").map(duty => duty.shift);
}

function minutesInWeek(shifts: readonly ShiftTimes[], day: number): number {
  const week = weekNumber(day);
  return shifts.reduce(
    (sum, shift) => (weekNumber(startDay(shift)) === week ? sum + minutesWorked(shift) : sum),
    0
  );
}

/** The hours of the week that holds `day`. An absence adds none. */
export function weekHours(duties: readonly Duty[], day: Day): number {
  return minutesInWeek(worked(duties), dayNumber(day)) / 60;
}

/** The shift that stops this person from working these times, whatever their status on it. */
export function clashWith(duties: readonly Duty[], times: ShiftTimes): Shift | undefined {
  return duties.find(duty => overlaps(duty.shift, times))?.shift;
}

/** The break in a split shift is not rest between working days, so only other days count. */
function shortestRest(shifts: readonly ShiftTimes[], times: ShiftTimes): number {
  const own = instantsOf(times);
  const gaps = shifts
    .filter(shift => shift.date !== times.date && Math.abs(startDay(shift) - startDay(times)) <= 2)
    .map(instantsOf)
    .map(other => Math.max(own.from - other.to, other.from - own.to, 0));
  return Math.min(...gaps) / 60;
}

function daysInARow(shifts: readonly ShiftTimes[], day: number): number {
  const days = new Set(shifts.map(startDay));
  let [first, last] = [day, day];
  while (days.has(first - 1)) first -= 1;
  while (days.has(last + 1)) last += 1;
  return last - first + 1;
}

/** What working these times would mean for someone who works these other shifts. */
export function cautionsAmong(shifts: readonly ShiftTimes[], times: ShiftTimes): Caution[] {
  const rest = shortestRest(shifts, times);
  const hours = (minutesInWeek(shifts, startDay(times)) + minutesWorked(times)) / 60;
  const days = daysInARow(shifts, startDay(times));
  const cautions: Caution[] = [];
  if (rest < LEAST_REST_HOURS) cautions.push({ kind: "shortRest", hours: rest });
  if (hours > MOST_HOURS_A_WEEK) cautions.push({ kind: "longWeek", hours });
  if (days > MOST_DAYS_IN_A_ROW) cautions.push({ kind: "longRun", days });
  return cautions;
}

/** The cautions of a planned duty. Each falls on the shift that crosses the line, not the whole week. */
export function cautionsAt(duties: readonly Duty[], { assignment, shift }: Duty): Caution[] {
  if (assignment.status === "Absent") return [];
  const { from } = spanOf(shift);
  return cautionsAmong(
    worked(duties).filter(earlier => spanOf(earlier).from < from),
    shift
  );
}

export interface Fit {
  /** Already planned in that week. */
  readonly hours: number;
  readonly clash?: Shift;
  readonly cautions: readonly Caution[];
}

/** How one shift, or the same shift on several days of a week, would suit a person. */
export function fitOf(duties: readonly Duty[], day: Day, occasions: readonly ShiftTimes[]): Fit {
  const hours = weekHours(duties, day);
  const clash = occasions.map(times => clashWith(duties, times)).find(Boolean);
  if (clash) return { hours, clash, cautions: [] };
  const cautions = occasions.flatMap(occasion =>
    cautionsAmong([...worked(duties), ...occasions.filter(other => other !== occasion)], occasion)
  );
  const firstOfKind = (one: Caution): boolean =>
    cautions.find(({ kind }) => kind === one.kind) === one;
  return { hours, cautions: cautions.filter(firstOfKind) };
}
