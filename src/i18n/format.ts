import { once } from "@/lib/once";
import type { Day, DayRange } from "@/lib/time/days";
import { isOvernight, type ShiftTimes } from "@/lib/time/span";

const DAY_STYLES = {
  /** Monday, 1 March */
  long: { weekday: "long", day: "numeric", month: "long" },
  /** Mon 1 Mar */
  short: { weekday: "short", day: "numeric", month: "short" },
  /** 1 Mar */
  dayMonth: { day: "numeric", month: "short" },
  /** 1 Mar 2027 */
  date: { day: "numeric", month: "short", year: "numeric" },
  /** Mon 1 Mar 2027 */
  full: { weekday: "short", day: "numeric", month: "short", year: "numeric" },
  /** March 2027 */
  month: { month: "long", year: "numeric" },
  weekday: { weekday: "short" },
  weekdayLong: { weekday: "long" },
  weekdayNarrow: { weekday: "narrow" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

/** Dates, numbers and name order as one locale writes them. */
export interface Format {
  readonly locale: string;
  day(day: Day, style: DayStyle): string;
  range(range: DayRange, style?: DayStyle): string;
  /** A stored date and time, in the device's zone. */
  moment(moment: string | Date): string;
  /** 22:00–06:00 +1 */
  times(timing: Pick<ShiftTimes, "start" | "end">): string;
  /** With up to two decimals. */
  number(value: number): string;
  signed(value: number): string;
  percent(fraction: number): string;
  list(items: readonly string[]): string;
  compare(a: string, b: string): number;
}

// An Intl object is slow to make on a phone, so each is made once, and only when used.
export const formatFor = once((locale: string): Format => {
  // A day is wall-clock text, read and written in UTC so that no zone can move it.
  const dayText = once((style: DayStyle) => {
    const formatter = new Intl.DateTimeFormat(locale, { ...DAY_STYLES[style], timeZone: "UTC" });
    return once((day: Day) => formatter.format(new Date(day)));
  });
  const numbers = once(
    (style: "decimal" | "percent") =>
      new Intl.NumberFormat(locale, { style, maximumFractionDigits: style === "percent" ? 0 : 2 })
  );
  const collator = once((tag: string) => new Intl.Collator(tag, { numeric: true }));
  const number = (value: number): string => numbers("decimal").format(value);
  return {
    locale,
    day: (day, style) => dayText(style)(day),
    range: ({ from, to }, style = "dayMonth") =>
      from === to ? dayText(style)(from) : `${dayText(style)(from)} – ${dayText(style)(to)}`,
    moment: moment =>
      new Date(moment).toLocaleString(locale, {
        ...DAY_STYLES.date,
        hour: "2-digit",
        minute: "2-digit",
        hourCycle: "h23",
      }),
    times: timing => `${timing.start}–${timing.end}${isOvernight(timing) ? "\u00a0+1" : ""}`,
    number,
    signed: value => (value === 0 ? "" : value > 0 ? "+" : "−") + number(Math.abs(value)),
    percent: fraction => numbers("percent").format(fraction),
    list: items => items.join(/^(ja|zh)/.test(locale) ? "、" : ", "),
    compare: (a, b) => collator(locale).compare(a, b),
  };
});
