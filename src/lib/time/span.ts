import { oncePerObject } from "@/lib/once";
import { type ClockTime, MINUTES_A_DAY, minutesOf } from "./clockTime";
import { type Day, dayNumber, dayOf, numberedDay, plusDays } from "./days";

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

export function wallMinute(moment: Date): WallMinute {
  return dayNumber(dayOf(moment)) * MINUTES_A_DAY + moment.getHours() * 60 + moment.getMinutes();
}

export function dayOfMinute(minute: WallMinute): Day {
  return numberedDay(Math.floor(minute / MINUTES_A_DAY));
}

export function isOvernight({ start, end }: Pick<ShiftTimes, "start" | "end">): boolean {
  return end < start;
}

/** Works past midnight, or starts in the small hours. One that ends at midnight is an evening. */
export function isNight(times: ShiftTimes): boolean {
  return (isOvernight(times) && times.end !== "00:00") || times.start < "04:00";
}

// Records never change in place, so what is worked out for one holds for as long as it lives.
export const spanOf = oncePerObject((times: ShiftTimes): Span => {
  const midnight = dayNumber(times.date) * MINUTES_A_DAY;
  const to = midnight + minutesOf(times.end) + (isOvernight(times) ? MINUTES_A_DAY : 0);
  return { from: midnight + minutesOf(times.start), to };
});

/** Shifts that only touch do not overlap. */
export function overlaps(a: ShiftTimes, b: ShiftTimes): boolean {
  const first = spanOf(a);
  const second = spanOf(b);
  return first.from < second.to && second.from < first.to;
}

export function phaseOf(times: ShiftTimes, now: WallMinute): Phase {
  const { from, to } = spanOf(times);
  if (now < from) return "coming";
  return now < to ? "running" : "ended";
}

/** Real minutes since 1970 in the device's zone, which differ from the wall's on a clock change. */
export const instantsOf = oncePerObject((times: ShiftTimes): Span => {
  const endDay = isOvernight(times) ? plusDays(times.date, 1) : times.date;
  const from = Date.parse(`${times.date}T${times.start}`) / 60_000;
  const to = Date.parse(`${endDay}T${times.end}`) / 60_000;
  return { from, to: Math.max(from, to) };
});

/** Elapsed time, with no breaks deducted. */
export function minutesWorked(times: ShiftTimes): number {
  const { from, to } = instantsOf(times);
  return to - from;
}
