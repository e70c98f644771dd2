import type { UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import type { Shift } from "@/lib/records/model";
import type { shiftForm } from "@/lib/schemas/crewForms";
import type { Day } from "@/lib/time/days";

export type ShiftFields = z.input<typeof shiftForm>;
export type ShiftFormState = UseFormReturn<ShiftFields, unknown, z.output<typeof shiftForm>>;

/** Sets fields as if they had been typed: the form counts as changed, and old errors clear. */
export function fill(form: ShiftFormState, values: Partial<ShiftFields>): void {
  for (const name of Object.keys(values) as (keyof ShiftFields)[]) {
    form.setValue(name, values[name] ?? "", { shouldDirty: true });
  }
  if (form.formState.isSubmitted) void form.trigger();
}

export function blankShift(date: Day, staffIds: string[]): ShiftFields {
  return { date, start: "", end: "", label: "", notes: "", staffIds, repeatOn: [] };
}

export function fieldsOf(
  { date, start, end, label, notes }: Shift,
  staffIds: string[]
): ShiftFields {
  return { date, start, end, label, notes: notes ?? "", staffIds, repeatOn: [] };
}
