import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { FewLines } from "@/components/ui/FewLines";
import { Notice } from "@/components/ui/Notice";
import { usePhase } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import { useShiftWording } from "@/hooks/useShiftWording";
import { useTranslation } from "@/hooks/useTranslation";
import { confirmTheRest } from "@/lib/attendance/marks";
import { type Tally, tally } from "@/lib/attendance/tally";
import type { Shift } from "@/lib/records/model";
import { rosterAround } from "@/lib/schedule/roster";
import { cautionsOn } from "@/lib/schedule/shiftCautions";
import { commit } from "@/store/commit";
import { CountFigures } from "./Counts";

// Each of these follows the marks by itself, so that the list around them need not.

interface Props {
  readonly shift: Shift;
}

function useCounts(shift: Shift): Tally {
  return tally(useRecords(records => records.assignments.by("shiftId", shift.id)));
}

export function LiveCounts({ shift }: Props): ReactElement {
  return <CountFigures counts={useCounts(shift)} />;
}

export function ConfirmTheRest({ shift }: Props): ReactElement {
  const { t } = useTranslation();
  const count = useCounts(shift).Scheduled;
  const hasEnded = usePhase(shift) === "ended";
  const confirm = (): unknown =>
    commit((records, context) => confirmTheRest(records, shift.id, context), {
      undoLabel: change => t("rollCall.confirmed", { count: change.put?.assignments?.length ?? 0 }),
    });
  return (
    <>
      {hasEnded && count > 0 && (
        <Notice tone="caution" icon="help-circle" text={t("rollCall.unmarked", { count })} />
      )}
      <Button
        icon="check"
        label={t("rollCall.confirmRest")}
        disabled={count === 0}
        onPress={confirm}
      />
    </>
  );
}

export function ShiftCautions({ shift }: Props): ReactElement | null {
  const { t } = useTranslation();
  const wording = useShiftWording();
  const records = useRecords();
  const cautions = cautionsOn(
    records,
    rosterAround(records, { from: shift.date, to: shift.date }),
    shift
  );
  if (cautions.length === 0) return null;
  return (
    <Notice tone="caution" text={t("shift.cautions", { count: cautions.length })}>
      <FewLines lines={cautions.map(({ person, caution }) => wording.caution(caution, person))} />
    </Notice>
  );
}
