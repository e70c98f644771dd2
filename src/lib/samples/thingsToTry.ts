import { overviewAt } from "@/lib/attendance/overview";
import { tally } from "@/lib/attendance/tally";
import type { Assignment, Shift } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { countShifts, realFirst, shiftsIn } from "@/lib/schedule/shifts";
import { type Day, type DayRange, plusDays, weekOf } from "@/lib/time/days";
import { phaseOf, type WallMinute } from "@/lib/time/span";

/** The sample that best shows each feature. One that the samples cannot show is missing. */
export interface ThingsToTry {
  readonly rollCall?: Shift;
  readonly cover?: Assignment;
  /** The Monday of an empty week that follows a week of samples. */
  readonly copy?: Day;
  /** The Monday of a week of samples. */
  readonly pdf?: Day;
  readonly report?: DayRange;
}

export function thingsToTry(records: Records, today: Day, now: WallMinute): ThingsToTry {
  const week = (offset: number): DayRange => weekOf(plusDays(today, 7 * offset));
  const { current, unmarked, uncovered } = overviewAt(records, now);
  const needsMarks = (shift: Shift): boolean =>
    shift.isSample && tally(records.assignments.by("shiftId", shift.id)).Scheduled > 0;
  const running = current.filter(shift => phaseOf(shift, now) === "running");
  // A period with real shifts in it would be copied, exported or reported without the samples.
  const isAllSamples = (range: DayRange): boolean =>
    realFirst(shiftsIn(records, range)).samples === "only";
  const copyInto = [0, 1, 2].find(
    offset => isAllSamples(week(offset - 1)) && countShifts(records, week(offset)) === 0
  );
  return {
    rollCall: [...running, ...[...unmarked].reverse(), ...current].find(needsMarks),
    cover: uncovered.find(({ shift }) => shift.isSample)?.assignment,
    copy: copyInto === undefined ? undefined : week(copyInto).from,
    pdf: [week(0), week(-1)].find(isAllSamples)?.from,
    report: [{ from: week(-1).from, to: today }, week(-1), week(0)].find(isAllSamples),
  };
}
