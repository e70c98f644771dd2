import { type Change, idsOf, joinChanges } from "@/lib/records/change";
import type { Assignment, Shift } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import type { Day } from "@/lib/time/days";
import type { DocumentName } from "./manifest";
import type { Draft, Part } from "./parts";

type DayOfShift = (shiftId: string) => Day | undefined;

export function daysAfter(change: Change, records: Records): DayOfShift {
  const changed = new Map(change.put?.shifts?.map(shift => [shift.id, shift.date]));
  return id => changed.get(id) ?? records.shifts.get(id)?.date;
}

/** A shift that changes its day has its assignments written again, so that their parts follow. */
export function withMovedCrews(change: Change, records: Records): Change {
  const crews = (change.put?.shifts ?? [])
    .filter(({ id, date }) => (records.shifts.get(id)?.date ?? date) !== date)
    .flatMap(shift => records.assignments.by("shiftId", shift.id));
  if (crews.length === 0) return change;
  const named = new Set(
    idsOf(change.put?.assignments ?? []).concat(change.remove?.assignments ?? [])
  );
  return joinChanges(change, { put: { assignments: crews.filter(one => !named.has(one.id)) } });
}

function lastDayOf(shiftIds: readonly string[], dayOfShift: DayOfShift): Day {
  let last = "";
  let previous: string | undefined;
  for (const id of shiftIds) {
    // A shift's assignments lie side by side, so most need no look-up.
    const day = id === previous ? last : (dayOfShift(id) ?? last);
    if (day > last) last = day;
    previous = id;
  }
  return last;
}

/** Notes on each part of the schedule how late its shifts are, so that a start can skip old ones. */
export function withLastDays(
  name: DocumentName,
  parts: readonly (Part | Draft)[],
  dayOfShift: DayOfShift
): readonly (Part | Draft)[] {
  if (name !== "shifts" && name !== "assignments") return parts;
  return parts.map(part => {
    if (part.lastDay !== undefined) return part;
    const shiftIds = (part.records as readonly (Shift | Assignment)[]).map(record =>
      "shiftId" in record ? record.shiftId : record.id
    );
    return { ...part, lastDay: lastDayOf(shiftIds, dayOfShift) };
  });
}
