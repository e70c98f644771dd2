import type { Records } from "@/lib/records/records";
import { type Duty, dutiesIn } from "@/lib/schedule/shifts";
import { type Day, monthOf } from "@/lib/time/days";
import { phaseOf, type WallMinute } from "@/lib/time/span";
import { attendanceRate, type Tally, tally } from "./tally";

export interface PersonMonth {
  readonly duties: readonly Duty[];
  /** Of the shifts that have started, as in the report. */
  readonly counts: Tally;
  readonly rate: number | null;
}

export function personMonth(
  records: Records,
  staffId: string,
  month: Day,
  now: WallMinute
): PersonMonth {
  const duties = dutiesIn(records, staffId, monthOf(month));
  const started = duties.filter(({ shift }) => phaseOf(shift, now) !== "coming");
  const counts = tally(started.map(duty => duty.assignment));
  return { duties, counts, rate: attendanceRate(counts) };
}
