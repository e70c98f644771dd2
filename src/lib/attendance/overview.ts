import type { Assignment, Shift } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { ROSTER_REACH_DAYS } from "@/lib/schedule/roster";
import { type Duty, realFirst, shiftsIn, shiftsOn } from "@/lib/schedule/shifts";
import { type Day, plusDays, weekOf } from "@/lib/time/days";
import { dayOfMinute, phaseOf, spanOf, type WallMinute } from "@/lib/time/span";
import { needsCover } from "./cover";
import { type Tally, tally } from "./tally";

/** Nothing on Home reads an earlier shift than this, so it is drawn before those are loaded. */
export const HOME_REACH_DAYS = 14;

const LOOK_BACK_DAYS = 7;
const LOOK_AHEAD_DAYS = 14;

/** People arrive before the hour, while the last shift is still running. */
const HANDOVER_MINUTES = 60;

/** Whether a shift's roll call, with the days around it for its cautions, is within Home's reach. */
export function isRecent(shift: Shift, today: Day): boolean {
  return shift.date >= plusDays(today, ROSTER_REACH_DAYS - HOME_REACH_DAYS);
}

export interface Overview {
  /** The running shifts, last night's included, and the next one if none runs or it is about to. */
  readonly current: readonly Shift[];
  readonly today: readonly Shift[];
  readonly totals: Tally;
  readonly samplesLeftOut: boolean;
  readonly unmarked: readonly Shift[];
  readonly uncovered: readonly Duty[];
  readonly unstaffed: readonly Shift[];
  /** Next week's Monday, if that week has no shifts. */
  readonly emptyNextWeek: Day | null;
}

function currentOf(open: readonly Shift[], now: WallMinute): Shift[] {
  const running = open.filter(shift => spanOf(shift).from <= now);
  const next = open[running.length];
  if (!next || (running.length > 0 && spanOf(next).from - now > HANDOVER_MINUTES)) return running;
  return open.filter(shift => spanOf(shift).from <= spanOf(next).from);
}

export function overviewAt(records: Records, now: WallMinute): Overview {
  const day = dayOfMinute(now);
  const crew = (shift: Shift): readonly Assignment[] => records.assignments.by("shiftId", shift.id);
  const nearby = shiftsIn(records, {
    from: plusDays(day, -LOOK_BACK_DAYS),
    to: plusDays(day, LOOK_AHEAD_DAYS),
  });
  const [ended = [], running = [], coming = []] = ["ended", "running", "coming"].map(phase =>
    nearby.filter(shift => phaseOf(shift, now) === phase)
  );
  const open = [...running, ...coming];
  const today = shiftsOn(records, day);
  const counted = realFirst(today);
  const nextWeek = weekOf(plusDays(day, 7));
  const plansForReal = nearby.some(shift => !shift.isSample);
  const isPlanned = shiftsIn(records, nextWeek).some(shift => !shift.isSample || !plansForReal);
  return {
    // Each kind by itself, so that a sample never hides the next real shift.
    current: [false, true].flatMap(isSample =>
      currentOf(
        open.filter(shift => shift.isSample === isSample),
        now
      )
    ),
    today,
    totals: tally(counted.shifts.flatMap(crew)),
    samplesLeftOut: counted.samples === "leftOut",
    unmarked: ended.filter(shift => tally(crew(shift)).Scheduled > 0),
    uncovered: open.flatMap(shift =>
      crew(shift)
        .filter(one => needsCover(records, one))
        .map(assignment => ({ assignment, shift }))
    ),
    unstaffed: open.filter(shift => crew(shift).length === 0),
    emptyNextWeek: isPlanned ? null : nextWeek.from,
  };
}
