import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { ActionRow } from "@/components/ui/ActionRow";
import { askYes } from "@/components/ui/ask";
import { Button } from "@/components/ui/Button";
import { DayGrid } from "@/components/ui/DayGrid";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useBusy } from "@/hooks/useBusy";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useShiftWording } from "@/hooks/useShiftWording";
import { useTranslation } from "@/hooks/useTranslation";
import type { Assignment, Shift, Staff } from "@/lib/records/model";
import { isMarked } from "@/lib/schedule/assignments";
import { rosterAround } from "@/lib/schedule/roster";
import { shiftsOn } from "@/lib/schedule/shifts";
import { fitOf } from "@/lib/schedule/workload";
import { type Day, daysIn, weekOf } from "@/lib/time/days";
import { present } from "@/store/overlays";
import { FitPills } from "./FitPills";
import { shiftIcon } from "./shiftIcon";
import { usePlacement } from "./usePlacement";

interface Props {
  readonly person: Staff;
  readonly day: Day;
  /** The assignment to move. Without it, the person is added. */
  readonly from?: Assignment;
  readonly onDone: () => void;
}

function PlacementSheet({ person, day: firstDay, from, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useShiftWording();
  const records = useRecords();
  const place = usePlacement();
  const [, run] = useBusy();
  const [day, setDay] = useState(firstDay);
  const { name } = person;
  const duties = rosterAround(records, weekOf(day), from?.shiftId).of(person.id);
  const isTheirs = (shift: Shift): boolean =>
    shift.id === from?.shiftId || duties.some(duty => duty.shift === shift);
  const others = shiftsOn(records, day).filter(shift => !isTheirs(shift));
  const offered = others.filter(shift => shift.isSample === person.isSample);

  async function pick(shift: Shift): Promise<void> {
    if (from && isMarked(from)) {
      const question = {
        title: t("schedule.moveTitle", { name }),
        body: t("schedule.moveBody", { status: t(`statuses.${from.status}`) }),
      };
      if (!(await askYes(question, t("schedule.move")))) return;
    }
    const placement = { shiftId: shift.id, staffId: person.id, fromAssignmentId: from?.id };
    if (await place(placement, t(from ? "schedule.moved" : "schedule.added", { name }))) onDone();
  }

  return (
    <Sheet
      title={from ? t("schedule.moveTo") : t("schedule.putOn", { name })}
      subtitle={from ? name : format.day(day, "long")}
    >
      {from && <DayGrid weeks={[daysIn(weekOf(day))]} chosen={day} onChoose={setDay} />}
      {offered.map(shift => (
        <ActionRow
          key={shift.id}
          icon={shiftIcon(shift)}
          title={wording.title(shift)}
          detail={wording.when(shift)}
          sample={shift.isSample}
          onPress={() => run(() => pick(shift))}
        >
          <FitPills fit={fitOf(duties, day, [shift])} />
        </ActionRow>
      ))}
      {offered.length === 0 && (
        <Text ink="second" center>
          {t(others.length > 0 ? "schedule.otherKindOnly" : "schedule.noOtherShifts")}
        </Text>
      )}
      {!from && (
        <Button
          kind="secondary"
          icon="plus"
          label={t("shift.add")}
          onPress={() => router.navigate(`/shift/new?date=${day}&with=${person.id}`)}
        />
      )}
    </Sheet>
  );
}

export async function chooseShiftFor(props: Omit<Props, "onDone">): Promise<void> {
  await present(close => <PlacementSheet {...props} onDone={close} />);
}
