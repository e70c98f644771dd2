import { type ShownStatus, shownStatus } from "@/lib/attendance/tally";
import type { Shift } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { groupInto } from "@/lib/records/table";
import { crewOf } from "@/lib/schedule/shifts";
import type { Day } from "@/lib/time/days";
import { isOvernight, phaseOf, type WallMinute } from "@/lib/time/span";
import { namerIn, type Wording } from "./wording";

export interface Entry {
  readonly name: string;
  readonly status: ShownStatus;
}

export interface WeekRow {
  readonly label: string;
  readonly times: string;
  /** One a day: null without a shift, and empty for a shift with nobody on it. */
  readonly cells: readonly (readonly Entry[] | null)[];
}

const rowKey = (shift: Shift): string =>
  `${shift.start} ${Number(isOvernight(shift))}${shift.end} ${shift.label}`;

/** Shifts with the same label and times share a row. Earliest first. */
export function weekRows(
  records: Records,
  shifts: readonly Shift[],
  days: readonly Day[],
  now: WallMinute,
  wording: Wording
): WeekRow[] {
  const { t, format } = wording;
  const nameOf = namerIn(wording, records);
  const entriesOf = (shift: Shift): Entry[] =>
    crewOf(records, shift.id).map(({ assignment, person }) => ({
      name: nameOf(person),
      status: shownStatus(assignment.status, phaseOf(shift, now)),
    }));
  return [...groupInto(shifts, rowKey)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, alike]) => {
      const [first] = alike as [Shift];
      const byDay = groupInto(alike, shift => shift.date);
      return {
        label: first.label || t("shift.unnamed"),
        times: format.times(first),
        cells: days.map(
          day =>
            byDay
              .get(day)
              ?.flatMap(entriesOf)
              .sort((a, b) => format.compare(a.name, b.name)) ?? null
        ),
      };
    });
}
