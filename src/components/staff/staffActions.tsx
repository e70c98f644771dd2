import type { ReactElement } from "react";
import { ask, askYes } from "@/components/ui/ask";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { FewLines } from "@/components/ui/FewLines";
import { type PickedPhoto, photoBytes } from "@/device/photoPicker";
import { writePhoto } from "@/device/photoStore";
import { useShiftWording } from "@/hooks/useShiftWording";
import { useTranslation } from "@/hooks/useTranslation";
import { i18n } from "@/i18n/setup";
import type { Staff } from "@/lib/records/model";
import type { Duty } from "@/lib/schedule/shifts";
import {
  deleteStaff,
  findDuplicate,
  refuseDeletion,
  saveStaff,
  type StaffDraft,
  unstartedDuties,
} from "@/lib/staff/rules";
import { clockStore } from "@/store/clock";
import { commit } from "@/store/commit";
import { present } from "@/store/overlays";
import { currentRecords } from "@/store/records";
import { showToast } from "@/store/toast";

interface LeaveProps {
  readonly name: string;
  readonly duties: readonly Duty[];
  readonly onAnswer: (leave?: boolean) => void;
}

function LeaveShiftsDialog({ name, duties, onAnswer }: LeaveProps): ReactElement {
  const { t } = useTranslation();
  const wording = useShiftWording();
  return (
    <Dialog
      title={t("staff.leaveTitle", { name })}
      body={t("staff.leaveBody", { count: duties.length })}
      buttons={
        <>
          <Button label={t("staff.takeOff")} onPress={() => onAnswer(true)} />
          <Button kind="secondary" label={t("staff.keepOn")} onPress={() => onAnswer(false)} />
          <Button kind="quiet" label={t("common.cancel")} onPress={() => onAnswer()} />
        </>
      }
    >
      <FewLines lines={duties.map(duty => wording.full(duty.shift))} />
    </Dialog>
  );
}

/** Undefined if cancelled. */
async function askToLeaveShifts({ id, name }: Staff): Promise<boolean | undefined> {
  const duties = unstartedDuties(currentRecords(), id, clockStore.getState().now);
  if (duties.length === 0) return false;
  return present<boolean>(close => (
    <LeaveShiftsDialog name={name} duties={duties} onAnswer={close} />
  ));
}

/** Asks what has to be asked, then saves. Resolves to whether it was saved. */
export async function savePerson(
  draft: StaffDraft,
  photo: PickedPhoto | null = null
): Promise<boolean> {
  const { t } = i18n;
  const { name, photoFile } = draft;
  if (findDuplicate(currentRecords(), draft)) {
    const question = { title: t("staff.duplicateTitle"), body: t("staff.duplicateBody", { name }) };
    if (!(await askYes(question, t("staff.saveAnyway")))) return false;
  }
  const old = currentRecords().staff.get(draft.id);
  const isLeaving = old?.active && !draft.active;
  const leaveComingShifts = isLeaving ? await askToLeaveShifts(old) : false;
  if (leaveComingShifts === undefined) return false;
  const { saved } = await commit(
    (records, context) => saveStaff(records, { ...draft, leaveComingShifts }, context),
    {
      undoLabel: isLeaving ? t("staff.nowInactive", { name }) : undefined,
      writePhotos: photo && photoFile ? () => writePhoto(photoFile, photoBytes(photo)) : undefined,
    }
  );
  if (saved && !isLeaving) showToast(t("staff.saved", { name }));
  return saved;
}

export function askToDelete({
  id,
  name,
  active,
}: Staff): Promise<"inactive" | "delete" | undefined> {
  const { t } = i18n;
  const setInactive = active ? [{ label: t("staff.setInactive"), value: "inactive" } as const] : [];
  const needed = refuseDeletion(currentRecords(), id, clockStore.getState().now);
  if (needed) {
    const reasons = [
      needed.shifts > 0 && t("staff.blockedShifts", { count: needed.shifts }),
      needed.orders > 0 && t("staff.blockedOrders", { count: needed.orders }),
    ];
    return ask(
      { title: t("staff.blockedTitle", { name }), body: reasons.filter(Boolean).join("\n") },
      setInactive
    );
  }
  const count = currentRecords().assignments.by("staffId", id).length;
  return ask(
    {
      title: t("staff.deleteTitle", { name }),
      body: count > 0 ? t("staff.deleteHistory", { count }) : undefined,
    },
    [
      ...(count > 0 ? setInactive : []),
      { label: t("common.delete"), kind: "danger", value: "delete" },
    ]
  );
}

/** Resolves to whether they were deleted. */
export async function deletePerson(person: Staff): Promise<boolean> {
  const undoLabel = i18n.t("staff.deleted", { name: person.name });
  return (
    await commit((records, context) => deleteStaff(records, person.id, context), { undoLabel })
  ).saved;
}
