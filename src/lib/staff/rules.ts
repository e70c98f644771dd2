import { isFullyPacked } from "@/lib/operations/packingProgress";
import { type Change, type Gone, GONE, joinChanges, type RuleContext } from "@/lib/records/change";
import type { Staff } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import { removeAssignments } from "@/lib/schedule/assignments";
import { dutiesFrom, type Duty } from "@/lib/schedule/shifts";
import { dayOfMinute, phaseOf, type WallMinute, wallMinute } from "@/lib/time/span";
import { plusDays } from "@/lib/time/days";
import { nameKey } from "./namesakes";
import { phoneDigits } from "./phone";

export interface StaffDraft extends Pick<
  Staff,
  "name" | "phone" | "role" | "active" | "photoFile"
> {
  /** Of the person being edited. */
  readonly id?: string;
  /** Also takes them off the shifts that have not started. */
  readonly leaveComingShifts?: boolean;
}

/** Someone else with the same name and phone. A sample is never a real person's duplicate. */
export function findDuplicate(records: Records, draft: StaffDraft): Staff | undefined {
  const old = records.staff.get(draft.id);
  const isAlike = (person: Staff): boolean =>
    nameKey(person.name) === nameKey(draft.name) &&
    phoneDigits(person.phone) === phoneDigits(draft.phone);
  // A pair that was accepted once is not asked about at every later edit.
  if (old && isAlike(old)) return undefined;
  return records.staff
    .all()
    .find(person => person.isSample === (old?.isSample ?? false) && isAlike(person));
}

/** A person's shifts that have not ended, earliest first. */
export function futureDuties(records: Records, staffId: string, now: WallMinute): Duty[] {
  const yesterday = plusDays(dayOfMinute(now), -1);
  return dutiesFrom(records, staffId, yesterday).filter(
    ({ shift }) => phaseOf(shift, now) !== "ended"
  );
}

export function unstartedDuties(records: Records, staffId: string, now: WallMinute): Duty[] {
  return futureDuties(records, staffId, now).filter(
    ({ shift }) => phaseOf(shift, now) === "coming"
  );
}

export function saveStaff(
  records: Records,
  draft: StaffDraft,
  context: RuleContext
): Change | Gone {
  const old = records.staff.get(draft.id);
  if (draft.id && !old) return GONE;
  const updatedAt = context.now.toISOString();
  const person: Staff = {
    id: old?.id ?? context.newId(),
    name: draft.name,
    phone: draft.phone,
    role: draft.role,
    active: draft.active,
    photoFile: draft.photoFile ?? undefined,
    isSample: old?.isSample ?? false,
    createdAt: old?.createdAt ?? updatedAt,
    updatedAt,
  };
  const leaving = draft.leaveComingShifts
    ? unstartedDuties(records, person.id, wallMinute(context.now))
    : [];
  return joinChanges(
    { put: { staff: [person] } },
    removeAssignments(
      records,
      leaving.map(duty => duty.assignment),
      context
    )
  );
}

export interface StillNeeded {
  readonly refused: "stillNeeded";
  readonly shifts: number;
  readonly orders: number;
}

export function refuseDeletion(
  records: Records,
  staffId: string,
  now: WallMinute
): StillNeeded | null {
  const shifts = futureDuties(records, staffId, now).length;
  const orders = records.packingOrders
    .by("assigneeStaffId", staffId)
    .filter(order => !isFullyPacked(records.packingItems.by("orderId", order.id))).length;
  return shifts + orders > 0 ? { refused: "stillNeeded", shifts, orders } : null;
}

/** Their past assignments go with them. Checks and orders stay, without their name. */
export function deleteStaff(
  records: Records,
  staffId: string,
  context: RuleContext
): Change | Gone | StillNeeded {
  if (!records.staff.get(staffId)) return GONE;
  const checks = records.checks.by("counterStaffId", staffId);
  const orders = records.packingOrders.by("assigneeStaffId", staffId);
  return (
    refuseDeletion(records, staffId, wallMinute(context.now)) ??
    joinChanges(removeAssignments(records, records.assignments.by("staffId", staffId), context), {
      remove: { staff: [staffId] },
      put: {
        checks: checks.map(check => ({ ...check, counterStaffId: undefined })),
        packingOrders: orders.map(order => ({ ...order, assigneeStaffId: undefined })),
      },
    })
  );
}
