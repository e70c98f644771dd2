import { useRecords } from "@/hooks/useRecords";
import { useStaffByName } from "@/hooks/useStaffByName";
import { useTranslation } from "@/hooks/useTranslation";
import { ROLES, type Staff } from "@/lib/records/model";
import { rosterAround } from "@/lib/schedule/roster";
import { type Fit, fitOf } from "@/lib/schedule/workload";
import { type Day, weekOf } from "@/lib/time/days";
import type { ShiftTimes } from "@/lib/time/span";

/** The shift that people are being chosen for. */
export interface CrewTarget {
  /** Of the shift being edited. */
  readonly shiftId?: string;
  readonly date: Day;
  /** Empty until the times are set. */
  readonly occasions: readonly ShiftTimes[];
  /** Undefined for a new shift, which takes the kind of its first person. */
  readonly isSample?: boolean;
}

export function useFits({ shiftId, date, occasions }: CrewTarget): (person: Staff) => Fit {
  const roster = rosterAround(useRecords(), weekOf(date), shiftId);
  return person => fitOf(roster.of(person.id), date, occasions);
}

export function useChosenPeople(staffIds: readonly string[]): Staff[] {
  const ids = new Set(staffIds);
  return useStaffByName().filter(person => ids.has(person.id));
}

/** Packing 3 · General 1 */
export function useRoleCounts(people: readonly Staff[]): string {
  const { t } = useTranslation();
  const counts = ROLES.flatMap(role => {
    const number = people.filter(person => person.role === role).length;
    return number > 0 ? t("picker.roleCount", { role: t(`roles.${role}`), number }) : [];
  });
  return counts.join(" · ") || t("picker.noneChosen");
}
