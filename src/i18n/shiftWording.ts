import type { TFunction } from "i18next";
import type { Shift, Staff } from "@/lib/records/model";
import type { PlacementRefusal } from "@/lib/schedule/assignments";
import type { Caution } from "@/lib/schedule/workload";
import type { Format } from "./format";

/** Shifts, cautions and refusals in words, the same on every screen. */
export interface ShiftWording {
  title(shift: Shift): string;
  /** Mon 1 Mar · 06:00–14:00 */
  when(shift: Shift): string;
  /** Morning dock, Mon 1 Mar 06:00–14:00 */
  full(shift: Shift): string;
  caution(caution: Caution, person?: Staff): string;
  refusal(refusal: PlacementRefusal): string;
}

export function shiftTitle(t: TFunction, shift: Pick<Shift, "label">): string {
  return shift.label || t("shift.unnamed");
}

export function shiftWording(
  t: TFunction,
  format: Format,
  nameOf: (person: Staff) => string
): ShiftWording {
  const title = (shift: Shift): string => shiftTitle(t, shift);
  const full = (shift: Shift): string =>
    t("shift.named", {
      label: title(shift),
      day: format.day(shift.date, "short"),
      times: format.times(shift),
    });
  function cautionText(caution: Caution): string {
    if (caution.kind === "longRun") return t("caution.longRun", { days: caution.days });
    return caution.hours === 0
      ? t("caution.noRest")
      : t(`caution.${caution.kind}`, { hours: caution.hours });
  }
  return {
    title,
    full,
    when: shift => `${format.day(shift.date, "short")} · ${format.times(shift)}`,
    caution(caution, person) {
      const text = cautionText(caution);
      return person ? t("caution.forPerson", { name: nameOf(person), caution: text }) : text;
    },
    refusal(refusal) {
      if (refusal.refused === "gone") return t("errors.gone");
      const name = nameOf(refusal.person);
      if (refusal.refused === "overlap")
        return t("shift.overlap", { name, shift: full(refusal.clash) });
      return t(`shift.${refusal.refused}`, { name });
    },
  };
}
