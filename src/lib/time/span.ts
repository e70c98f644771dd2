import { parseISO } from "date-fns/parseISO";
import { type ClockTime, MINUTES_A_DAY, minutesOf } from "./clockTime";
import { type Day, dayNumber, dayOf, plusDays } from "./days";

/** Whole wall-clock minutes since 1970: comparing them is far quicker on Hermes than dates. */
export type WallMinute = number;

export interface ShiftTimes {
  readonly date: Day;
  readonly start: ClockTime;
  readonly end: ClockTime;
}

export interface Span {
  readonly from: WallMinute;
  readonly to: WallMinute;
}

export type Phase = "coming" | "running" | "ended";

// Records never change in place, so what is worked out for one holds for as long as it lives.
const spans = new WeakMap<ShiftTimes, Span>();

export function wallMinute(moment: Date): WallMinute {
  return dayNumber(dayOf(moment)) * MINUTES_A_DAY + moment.getHours() * 60 + moment.getMinutes();
}

export function isOvernight({ start, end }: Pick<ShiftTimes, "start" | "end">): boolean {
  return end < start;
}

export function spanOf(timing: ShiftTimes): Span {
  let span = spans.get(timing);
  if (!span) {
    const midnight = dayNumber(timing.date) * MINUTES_A_DAY;
    const to = midnight + minutesOf(timing.end) + (isOvernight(timing) ? MINUTES_A_DAY : 0);
    spans.set(timing, (span = { from: midnight + minutesOf(timing.start), to }));
  }
  return span;
}

/** Shifts that only touch do not overlap. */
export function overlaps(a: ShiftTimes, b: ShiftTimes): boolean {
  const first = spanOf(a);
  const second = spanOf(b);
  return first.from < second.to && second.from < first.to;
}

export function phaseOf(timing: ShiftTimes, now: WallMinute): Phase {
  const { from, to } = spanOf(timing);
  if (now < from) return "coming";
  return now < to ? "running" : "ended";
}

const instants = new WeakMap<ShiftTimes, Span>();

/** Real minutes since 1970 in the device's zone, which differ from the wall's on a clock change. */
export function instantsOf(timing: ShiftTimes): Span {
  let span = instants.get(timing);
  if (!span) {
    const endDay = isOvernight(timing) ? plusDays(timing.date, 1) : timing.date;
    const from = parseISO(`${timing.date}T${timing.start}`).getTime() / 60_000;
    const to = parseISO(`${endDay}T${timing.end}`).getTime() / 60_000;
    instants.set(timing, (span = { from, to: Math.max(from, to) }));
  }
  return span;
}

/** Elapsed time, with no breaks deducted. */
export function minutesWorked(timing: ShiftTimes): number {
  const { from, to } = instantsOf(timing);
  return to - from;
}
