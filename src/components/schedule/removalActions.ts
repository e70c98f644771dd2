import { askYes } from "@/components/ui/ask";
import { i18n } from "@/i18n/setup";
import { idsOf } from "@/lib/records/change";
import type { Shift } from "@/lib/records/model";
import { countMarks, removeShifts } from "@/lib/schedule/removeShifts";
import { shiftsIn } from "@/lib/schedule/shifts";
import type { DayRange } from "@/lib/time/days";
import { commit } from "@/store/commit";
import { currentRecords } from "@/store/records";
import { settingsStore } from "@/store/settings";

/** Undo is enough for a plan. Marks are a record of what happened, so losing any asks first. */
async function remove(
  shiftIds: readonly string[],
  words: { title: string; yes: string; done: string }
): Promise<boolean> {
  const count = countMarks(currentRecords(), shiftIds);
  const question = { title: words.title, body: i18n.t("schedule.marksGo", { count }) };
  if (count > 0 && !(await askYes(question, words.yes, "danger"))) return false;
  return (await commit(records => removeShifts(records, shiftIds), { undoLabel: words.done }))
    .saved;
}

export function deleteShift(shift: Shift): Promise<boolean> {
  const { t } = i18n;
  return remove([shift.id], {
    title: t("shift.deleteTitle"),
    yes: t("common.delete"),
    done: t("shift.deleted"),
  });
}

export function clearDays(range: DayRange): Promise<boolean> {
  const { t } = i18n;
  const shiftIds = idsOf(shiftsIn(currentRecords(), range));
  return remove(shiftIds, {
    title: t("schedule.clearTitle", {
      period: settingsStore.getState().format.range(range, "short"),
    }),
    yes: t("schedule.clear"),
    done: t("schedule.cleared", { count: shiftIds.length }),
  });
}
