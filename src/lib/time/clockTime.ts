import { asciiDigits } from "@/lib/text/digits";

/** A wall-clock time, `HH:mm`. */
export type ClockTime = string;

export const MINUTES_A_DAY = 1440;

const TYPED_TIME =
  /^(\d{1,2})(?:[:.,hg時时点시]?(\d\d)[分분]?|[h時时点시g:])?(?:([ap])\.?(?:m\.?)?)?$/;

export function clockTime(hour: number, minute: number): ClockTime {
  return `${String(hour).padStart(2, "0")}:${String(minute).padStart(2, "0")}`;
}

export function minutesOf(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Reads a time as people type it: `6`, `600`, `6.00`, `6h00`, `6am`. Only an end may be 24:00. */
export function readTime(text: string, edge: "start" | "end"): ClockTime | null {
  const match = TYPED_TIME.exec(asciiDigits(text).toLowerCase().replace(/\s/g, ""));
  if (!match) return null;
  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  if (minute > 59) return null;
  if (match[3]) {
    if (hour < 1 || hour > 12) return null;
    return clockTime((hour % 12) + (match[3] === "p" ? 12 : 0), minute);
  }
  if (hour === 24 && minute === 0 && edge === "end") return "00:00";
  return hour < 24 ? clockTime(hour, minute) : null;
}
