import { groupInto } from "@/lib/records/table";
import { type Day, type DayRange, daysIn, mondayOf } from "@/lib/time/days";
import { lengthOf } from "./period";
import { addCounts, type Counts, noCounts, type Report } from "./report";

export interface TrendBar extends Counts {
  readonly range: DayRange;
  readonly total: number;
}

export interface Trend {
  readonly unit: "day" | "week" | "month";
  readonly bars: readonly TrendBar[];
}

/** More bars than this are too thin to read on a phone. */
const MOST_BARS = 62;

const BAR_OF: Record<Trend["unit"], (day: Day) => string> = {
  day: day => day,
  week: mondayOf,
  month: day => day.slice(0, 7),
};

export function trendOf({ range, shifts }: Report): Trend {
  const length = lengthOf(range);
  const unit = length <= MOST_BARS ? "day" : length <= 7 * (MOST_BARS - 1) ? "week" : "month";
  const byDay = groupInto(shifts, counts => counts.shift.date);
  const bars = [...groupInto(daysIn(range), BAR_OF[unit]).values()].map(days => {
    const sum = noCounts();
    for (const day of days) for (const counts of byDay.get(day) ?? []) addCounts(sum, counts);
    const total = sum.Confirmed + sum.Absent + sum.Unmarked + sum.Scheduled;
    return { ...sum, total, range: { from: days[0] as Day, to: days.at(-1) as Day } };
  });
  return { unit, bars };
}

/** The earliest of the bars with the most absences, if anyone was absent. */
export function worstBar({ bars }: Trend): TrendBar | undefined {
  const most = Math.max(1, ...bars.map(bar => bar.Absent));
  return bars.find(bar => bar.Absent === most);
}
