import { addMonths } from "date-fns/addMonths";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** A wall-clock date, `YYYY-MM-DD`. Days sort and compare as strings. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  readonly from: Day;
  readonly to: Day;
}

const MS_A_DAY = 86_400_000;

/** Days since 1970. Counted in UTC, which has no clock changes to skip or repeat an hour. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / MS_A_DAY;
}

export function numberedDay(number: number): Day {
  return new Date(number * MS_A_DAY).toISOString().slice(0, 10);
}

export function isDay(text: unknown): text is Day {
  if (typeof text !== "string" || !/^(19|2\d)\d\d-\d\d-\d\d$/.test(text)) return false;
  const number = dayNumber(text);
  return !Number.isNaN(number) && numberedDay(number) === text;
}

export function dayOf(moment: Date): Day {
  return formatISO(moment, { representation: "date" });
}

export function plusDays(day: Day, days: number): Day {
  return numberedDay(dayNumber(day) + days);
}

export function plusMonths(day: Day, months: number): Day {
  return dayOf(addMonths(parseISO(day), months));
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

/** Monday is 0 and Sunday is 6. */
export function weekdayOf(day: Day): number {
  return (((dayNumber(day) + 3) % 7) + 7) % 7;
}

export function mondayOf(day: Day): Day {
  return plusDays(day, -weekdayOf(day));
}

export function weekOf(day: Day): DayRange {
  const from = mondayOf(day);
  return { from, to: plusDays(from, 6) };
}

export function monthOf(day: Day): DayRange {
  const from = `${day.slice(0, 8)}01`;
  return { from, to: plusDays(plusMonths(from, 1), -1) };
}

export function daysIn({ from, to }: DayRange): Day[] {
  const first = dayNumber(from);
  return Array.from({ length: dayNumber(to) - first + 1 }, (_, step) => numberedDay(first + step));
}

export function isWithin(day: Day, { from, to }: DayRange): boolean {
  return from <= day && day <= to;
}

/** The Monday-first weeks that a month's calendar shows. */
export function calendarWeeks(day: Day): Day[][] {
  const { from, to } = monthOf(day);
  const days = daysIn({ from: mondayOf(from), to: weekOf(to).to });
  return Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));
}
