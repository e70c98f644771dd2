import type { TFunction } from "i18next";
import type { Language, Shift, Staff } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import type { ReportableShifts } from "@/lib/schedule/shifts";
import { createNamer } from "@/lib/staff/namesakes";
import type { Day, DayRange } from "@/lib/time/days";

/** The language that something is shared in, which need not be the app's. */
export interface Wording {
  readonly language: Language;
  readonly t: TFunction;
  readonly format: {
    day(day: Day, style: "short" | "date" | "full"): string;
    moment(moment: Date): string;
    times(shift: Shift): string;
    list(items: readonly string[]): string;
    compare(a: string, b: string): number;
  };
}

export function namerIn({ t }: Wording, records: Records): (person: Staff) => string {
  return createNamer(records.staff.all(), role => t(`roles.${role}`));
}

export function weekTitle({ t, format }: Wording, { from, to }: DayRange): string {
  return t("sharing.weekTitle", { from: format.day(from, "date"), to: format.day(to, "date") });
}

export function samplesNote(t: TFunction, samples: ReportableShifts["samples"]): string | null {
  return samples === "none" ? null : t(`sharing.samples.${samples}`);
}
