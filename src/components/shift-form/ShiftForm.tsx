import { type ReactElement, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { deleteShift } from "@/components/schedule/removalActions";
import { Button } from "@/components/ui/Button";
import { DateField } from "@/components/ui/DateField";
import { FormInput } from "@/components/ui/FormInput";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useLeaveGuard } from "@/components/ui/useLeaveGuard";
import { goBack, goToTab } from "@/hooks/navigation";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useShiftWording } from "@/hooks/useShiftWording";
import { useTranslation } from "@/hooks/useTranslation";
import type { Shift } from "@/lib/records/model";
import type { PlacementRefusal } from "@/lib/schedule/assignments";
import { repeatDays, type ShiftDraft } from "@/lib/schedule/saveShift";
import { readTime } from "@/lib/time/clockTime";
import { CrewField } from "./CrewField";
import { RepeatDays } from "./RepeatDays";
import { fill, type ShiftFields } from "./shiftFields";
import { submitShift } from "./submitShift";
import { RecentPatterns, TimeFields } from "./TimeFields";

interface Props {
  readonly initial: ShiftFields;
  readonly editing?: Shift;
  readonly duplicating?: Shift;
}

export function ShiftForm({ initial, editing, duplicating }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = useShiftWording();
  const form = useSchemaForm(schemas => schemas.shiftForm, initial);
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const [date, typedStart, typedEnd, staffIds, repeatOn] = useWatch({
    control,
    name: ["date", "start", "end", "staffIds", "repeatOn"],
  });
  const [start, end] = [readTime(typedStart, "start"), readTime(typedEnd, "end")];
  const times = start && end && start !== end ? { date, start, end } : null;
  const occasions = times ? repeatDays(date, repeatOn).map(day => ({ ...times, date: day })) : [];
  const isSample = editing ? editing.isSample : duplicating?.isSample || undefined;

  // A refusal is shown for as long as what was refused stays as it was.
  const attempt = JSON.stringify([occasions, staffIds]);
  const [blocked, setBlocked] = useState<{ attempt: string; refusal: PlacementRefusal }>();

  // A tap can still land between the write and the form closing.
  const isSaved = useRef(false);

  async function submit(values: ShiftDraft): Promise<void> {
    if (isSaved.current) return;
    const { saved, refusal } = await submitShift({
      ...values,
      id: editing?.id,
      fromSample: isSample,
    });
    if (refusal) setBlocked({ attempt, refusal });
    if (!saved) return;
    isSaved.current = true;
    const itsWeek = `/schedule?date=${values.date}` as const;
    const staysInView = editing || (!duplicating && values.date === initial.date);
    leave(() => (staysInView ? goBack(itsWeek) : goToTab(itsWeek)));
  }

  async function remove(shift: Shift): Promise<void> {
    if (await deleteShift(shift)) leave(() => goToTab(`/schedule?date=${shift.date}`));
  }

  return (
    <Screen
      modal
      back="/schedule"
      title={t(editing ? "shift.editTitle" : "shift.add")}
      footer={
        <>
          {blocked?.attempt === attempt && (
            <Notice tone="bad" text={wording.refusal(blocked.refusal)} />
          )}
          <Button label={t("common.save")} onPress={() => form.handleSubmit(submit)()} />
        </>
      }
    >
      <ScrollBody>
        {isSample && <Notice text={t("common.editingSample")} />}
        {!editing && <RecentPatterns form={form} />}
        <DateField
          label={t("common.date")}
          value={date}
          onChange={day => fill(form, { date: day })}
        />
        <TimeFields form={form} times={times} />
        <FormInput
          control={control}
          name="label"
          label={t("shift.label")}
          placeholder={t("shift.labelExample")}
        />
        <CrewField
          target={{ shiftId: editing?.id, date, occasions, isSample }}
          staffIds={staffIds}
          onChange={ids => fill(form, { staffIds: ids })}
        />
        {!editing && (
          <RepeatDays
            date={date}
            weekdays={repeatOn}
            onChange={days => fill(form, { repeatOn: days })}
          />
        )}
        <FormInput control={control} name="notes" label={t("common.notes")} multiline />
        {editing && (
          <Button
            kind="danger"
            icon="trash-2"
            label={t("common.delete")}
            onPress={() => remove(editing)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
