import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/Button";
import { DateField } from "@/components/ui/DateField";
import { FewLines } from "@/components/ui/FewLines";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { useNow, useToday } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import { useShiftWording } from "@/hooks/useShiftWording";
import { useTranslation } from "@/hooks/useTranslation";
import { dutiesMissed, markAbsent } from "@/lib/attendance/marks";
import type { Staff } from "@/lib/records/model";
import type { Duty } from "@/lib/schedule/shifts";
import { futureDuties } from "@/lib/staff/rules";
import { phaseOf } from "@/lib/time/span";
import { commit } from "@/store/commit";
import { present } from "@/store/overlays";
import { listAbsences } from "./AbsencesSheet";

interface Props {
  readonly person: Staff;
  /** Given the absences that can still be covered. */
  readonly onMarked: (absences: Duty[]) => void;
}

function TimeOffSheet({ person, onMarked }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = useShiftWording();
  const today = useToday();
  const now = useNow();
  const records = useRecords();
  const [{ from, to }, setRange] = useState(() => {
    // After midnight, the night they are missing is dated yesterday.
    const first = futureDuties(records, person.id, now)[0]?.shift.date ?? today;
    return { from: first < today ? first : today, to: today };
  });
  const timeOff = { staffId: person.id, from, to };
  const missed = dutiesMissed(records, timeOff, now);

  async function save(): Promise<void> {
    const undoLabel = t("person.markedAbsent", { name: person.name });
    const { saved } = await commit((latest, context) => markAbsent(latest, timeOff, context), {
      undoLabel,
    });
    if (saved) onMarked(missed.filter(duty => phaseOf(duty.shift, now) !== "ended"));
  }

  return (
    <Sheet
      title={t("person.markAbsent")}
      subtitle={person.name}
      footer={
        <Button label={t("person.markAbsent")} disabled={missed.length === 0} onPress={save} />
      }
    >
      <DateField
        label={t("person.from")}
        value={from}
        onChange={day => setRange({ from: day, to: day > to ? day : to })}
      />
      <DateField
        label={t("person.to")}
        value={to}
        onChange={day => setRange({ from: day < from ? day : from, to: day })}
      />
      {missed.length === 0 ? (
        <Notice text={t("person.nothingToMiss")} />
      ) : (
        <Notice tone="caution" text={t("person.willMiss", { count: missed.length })}>
          <FewLines lines={missed.map(duty => wording.full(duty.shift))} />
        </Notice>
      )}
    </Sheet>
  );
}

export async function markAbsentOverDays(person: Staff): Promise<void> {
  const absences = await present<Duty[]>(close => (
    <TimeOffSheet person={person} onMarked={close} />
  ));
  if (absences?.length) await listAbsences(absences);
}
