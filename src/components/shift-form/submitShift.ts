import { askToTakeOffMarked } from "@/components/schedule/cellMenu";
import { askYes } from "@/components/ui/ask";
import { i18n } from "@/i18n/setup";
import type { PlacementRefusal } from "@/lib/schedule/assignments";
import { marksLostBy, saveShift, type ShiftDraft } from "@/lib/schedule/saveShift";
import { commit, type Outcome } from "@/store/commit";
import { currentRecords } from "@/store/records";
import { settingsStore } from "@/store/settings";

async function mayLoseMarks(draft: ShiftDraft): Promise<boolean> {
  const { t } = i18n;
  const records = currentRecords();
  const lost = marksLostBy(records, draft);
  if (lost.length === 0) return true;
  if (records.shifts.get(draft.id)?.date !== draft.date) {
    const question = {
      title: t("shift.dateChangeTitle"),
      body: t("shift.dateChangeBody", { count: lost.length }),
    };
    return askYes(question, t("shift.dateChange"), "danger");
  }
  const names = lost.flatMap(one => records.staff.get(one.staffId)?.name ?? []);
  return askToTakeOffMarked(settingsStore.getState().format.list(names));
}

export async function submitShift(draft: ShiftDraft): Promise<Outcome<PlacementRefusal>> {
  if (!(await mayLoseMarks(draft))) return { saved: false };
  return commit((records, context) => saveShift(records, draft, context), {
    undoLabel: change => i18n.t("shift.saved", { count: change.put?.shifts?.length ?? 1 }),
  });
}
