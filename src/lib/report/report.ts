import { attendanceRate, type ShownStatus, shownStatus } from "@/lib/attendance/tally";
import type { Role, Shift, Staff } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { realFirst, type ReportableShifts, shiftsIn } from "@/lib/schedule/shifts";
import type { Day, DayRange } from "@/lib/time/days";
import { minutesWorked, phaseOf, type WallMinute } from "@/lib/time/span";

export const COUNTED: readonly ShownStatus[] = ["Confirmed", "Absent", "Unmarked", "Scheduled"];

/** Scheduled counts only those on a shift that is still running. */
export type Counts = Record<ShownStatus, number>;

export interface Figures extends Counts {
  /** Assignments, whatever their status. */
  shifts: number;
  /** Days with a Confirmed shift. */
  days: number;
  /** Of Confirmed shifts. */
  minutes: number;
  rate: number | null;
}

export interface ReportRow extends Figures {
  readonly person: Staff;
}

export interface CountedShift extends Counts {
  readonly shift: Shift;
}

export interface ReportQuery {
  readonly range: DayRange;
  readonly role: Role | null;
  readonly now: WallMinute;
}

export interface Report extends ReportQuery {
  readonly samples: ReportableShifts["samples"];
  /** Those that have started, earliest first. */
  readonly shifts: readonly CountedShift[];
  /** One for each person who was on any of them, in no order. */
  readonly rows: readonly ReportRow[];
  readonly totals: Figures;
}

export const noCounts = (): Counts => ({ Confirmed: 0, Absent: 0, Unmarked: 0, Scheduled: 0 });

const noFigures = (): Figures => ({ ...noCounts(), shifts: 0, days: 0, minutes: 0, rate: null });

export function addCounts(sum: Counts, more: Counts): void {
  sum.Confirmed += more.Confirmed;
  sum.Absent += more.Absent;
  sum.Unmarked += more.Unmarked;
  sum.Scheduled += more.Scheduled;
}

function totalOf(rows: readonly Figures[]): Figures {
  const totals = noFigures();
  for (const row of rows) {
    addCounts(totals, row);
    totals.shifts += row.shifts;
    totals.days += row.days;
    totals.minutes += row.minutes;
  }
  return { ...totals, rate: attendanceRate(totals) };
}

/** One pass over the range's assignments, which allocates nothing for each of them. */
export function buildReport(records: Records, query: ReportQuery): Report {
  const { shifts, samples } = realFirst(shiftsIn(records, query.range));
  const people = new Map<string, { readonly row: ReportRow; lastWorked: Day | null }>();
  for (const person of records.staff.all()) {
    if (query.role && person.role !== query.role) continue;
    people.set(person.id, { row: { person, ...noFigures() }, lastWorked: null });
  }

  const counted: CountedShift[] = [];
  for (const shift of shifts) {
    const phase = phaseOf(shift, query.now);
    if (phase === "coming") continue;
    const counts = { shift, ...noCounts() };
    const minutes = minutesWorked(shift);
    for (const assignment of records.assignments.by("shiftId", shift.id)) {
      const entry = people.get(assignment.staffId);
      if (!entry) continue;
      const status = shownStatus(assignment.status, phase);
      counts[status] += 1;
      entry.row[status] += 1;
      entry.row.shifts += 1;
      if (status !== "Confirmed") continue;
      entry.row.minutes += minutes;
      if (entry.lastWorked !== shift.date) entry.row.days += 1;
      entry.lastWorked = shift.date;
    }
    counted.push(counts);
  }

  const rows = [...people.values()]
    .filter(({ row }) => row.shifts > 0)
    .map(({ row }) => ({ ...row, rate: attendanceRate(row) }));
  return { ...query, samples, shifts: counted, rows, totals: totalOf(rows) };
}

export function unmarkedShifts(report: Report): CountedShift[] {
  return report.shifts.filter(counts => counts.Unmarked > 0);
}
