import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { blankShift, fieldsOf } from "@/components/shift-form/shiftFields";
import { ShiftForm } from "@/components/shift-form/ShiftForm";
import { MissingPage } from "@/components/ui/MissingPage";
import { useToday } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import { usualCrew } from "@/lib/schedule/assignments";
import { isDay, plusDays } from "@/lib/time/days";

/** `like` names a shift to duplicate, and `with` a person to start the crew. */
export default function NewShift(): ReactElement {
  const records = useRecords();
  const today = useToday();
  const {
    date = today,
    like,
    with: staffId,
  } = useLocalSearchParams<{ date?: string; like?: string; with?: string }>();
  const original = records.shifts.get(like);
  if (!isDay(date) || (like && !original)) return <MissingPage />;
  const wanted = original
    ? usualCrew(records, original.id).map(one => one.staffId)
    : [staffId ?? ""];
  const staffIds = wanted.filter(id => records.staff.get(id)?.active);
  if (!original) return <ShiftForm initial={blankShift(date, staffIds)} />;
  // On the next day, because on its own day everyone would overlap with the original.
  return (
    <ShiftForm
      duplicating={original}
      initial={{ ...fieldsOf(original, staffIds), date: plusDays(original.date, 1) }}
    />
  );
}
