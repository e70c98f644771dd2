import type { Shift, Staff } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { groupInto } from "@/lib/records/table";
import { crewOf, dutiesIn, realFirst, shiftsIn, shiftsOn } from "@/lib/schedule/shifts";
import { type Day, daysIn, weekOf } from "@/lib/time/days";
import { minutesWorked } from "@/lib/time/span";
import { namerIn, samplesNote, weekTitle, type Wording } from "./wording";

// Chat apps have narrow bubbles, uneven letters and no markup: short lines, and no columns.

const lines = (...parts: readonly (string | null)[]): string => parts.filter(Boolean).join("\n");

const shiftLine = (shift: Shift, { format }: Wording): string =>
  `${format.times(shift)} ${shift.label}`.trim();

/** Says who works. The group is not told who is absent, so they are simply not on it. */
function shiftWriter(records: Records, wording: Wording): (shift: Shift) => string {
  const { t, format } = wording;
  const nameOf = namerIn(wording, records);
  return shift => {
    const names = crewOf(records, shift.id)
      .filter(({ assignment }) => assignment.status !== "Absent")
      .map(({ person }) => nameOf(person))
      .sort(format.compare);
    return lines(shiftLine(shift, wording), format.list(names) || t("sharing.nobody"));
  };
}

export function dayText(records: Records, day: Day, wording: Wording): string {
  const { t, format } = wording;
  const { shifts, samples } = realFirst(shiftsOn(records, day));
  const title = t("sharing.dayTitle", { day: format.day(day, "full") });
  const blocks = shifts.map(shiftWriter(records, wording));
  if (blocks.length === 0) blocks.push(t("sharing.noShifts"));
  return [lines(title, samplesNote(t, samples)), ...blocks].join("\n\n");
}

export function weekText(records: Records, day: Day, wording: Wording): string {
  const { t, format } = wording;
  const week = weekOf(day);
  const { shifts, samples } = realFirst(shiftsIn(records, week));
  const write = shiftWriter(records, wording);
  const blocks = [...groupInto(shifts, shift => shift.date)].map(([date, ofDay]) =>
    lines(`■ ${format.day(date, "short")}`, ...ofDay.map(write))
  );
  if (blocks.length === 0) blocks.push(t("sharing.noShifts"));
  return [lines(weekTitle(wording, week), samplesNote(t, samples)), ...blocks].join("\n\n");
}

/** Every day has a line, so that a day off cannot be taken for a forgotten one. */
export function personWeekText(
  records: Records,
  person: Staff,
  day: Day,
  wording: Wording
): string {
  const { t, format } = wording;
  const week = weekOf(day);
  const duties = dutiesIn(records, person.id, week);
  const days = daysIn(week).flatMap(date => {
    const entries = duties
      .filter(({ shift }) => shift.date === date)
      .map(({ shift, assignment }) =>
        assignment.status === "Absent"
          ? t("sharing.absentFrom", { shift: shiftLine(shift, wording) })
          : shiftLine(shift, wording)
      );
    if (entries.length === 0) entries.push(t("sharing.dayOff"));
    return entries.map(entry => t("sharing.dayLine", { day: format.day(date, "short"), entry }));
  });
  const working = duties.filter(({ assignment }) => assignment.status !== "Absent");
  const minutes = working.reduce((sum, { shift }) => sum + minutesWorked(shift), 0);
  return [
    lines(
      namerIn(wording, records)(person),
      weekTitle(wording, week),
      samplesNote(t, person.isSample ? "only" : "none")
    ),
    lines(...days),
    t("sharing.weekTotal", { count: working.length, hours: minutes / 60 }),
  ].join("\n\n");
}
