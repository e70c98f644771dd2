import {
  type Day,
  type DayRange,
  daysBetween,
  isWithin,
  monthOf,
  plusDays,
  weekOf,
} from "@/lib/time/days";

/** Two years, with a leap day. */
export const MOST_DAYS = 731;

export type Period = "week" | "month" | "range";

const PERIOD_AROUND = { week: weekOf, month: monthOf } as const;

export const lengthOf = ({ from, to }: DayRange): number => daysBetween(from, to) + 1;

export function rangeFault(range: DayRange): "backwards" | "tooLong" | null {
  if (range.to < range.from) return "backwards";
  return lengthOf(range) > MOST_DAYS ? "tooLong" : null;
}

export function periodOf({ from, to }: DayRange): Period {
  const is = (whole: DayRange): boolean => whole.from === from && whole.to === to;
  if (is(weekOf(from))) return "week";
  return is(monthOf(from)) ? "month" : "range";
}

export function stepped(range: DayRange, period: "week" | "month", step: -1 | 1): DayRange {
  return PERIOD_AROUND[period](plusDays(step < 0 ? range.from : range.to, step));
}

/** The week or month to show in place of a range: today's if the range holds it, else its first. */
export function switched(range: DayRange, period: "week" | "month", today: Day): DayRange {
  return PERIOD_AROUND[period](isWithin(today, range) ? today : range.from);
}

/** Moves one end. The other follows if it would be passed. */
export function withEnd(range: DayRange, end: keyof DayRange, day: Day): DayRange {
  const moved = { ...range, [end]: day };
  return moved.to < moved.from ? { from: day, to: day } : moved;
}
