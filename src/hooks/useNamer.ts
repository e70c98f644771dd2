import type { TFunction } from "i18next";
import { untilChanged } from "@/lib/once";
import type { Staff } from "@/lib/records/model";
import { createNamer } from "@/lib/staff/namesakes";
import { useRecords } from "./useRecords";
import { useTranslation } from "./useTranslation";

// Every row asks, and the answer is the same for all of them.
const namerFor = untilChanged((staff: readonly Staff[], t: TFunction) =>
  createNamer(staff, role => t(`roles.${role}`))
);

/** Gives a person's name, with a hint if someone else has it too. */
export function useNamer(): (person: Staff) => string {
  const staff = useRecords(records => records.staff.all());
  return namerFor(staff, useTranslation().t);
}
