import { tell } from "@/components/ui/ask";
import { withProgress } from "@/components/ui/withProgress";
import { i18n } from "@/i18n/setup";
import { BackupRefused } from "@/lib/backup/format";
import { type MadeBackup, makeBackup } from "@/store/backup";
import { changeSettings, settingsStore } from "@/store/settings";
import { shareFile } from "@/store/share";
import { LIMIT_VALUES, someNames } from "./wording";

function failureText(error: unknown): string {
  if (!(error instanceof BackupRefused)) return i18n.t("backup.failed");
  return error.place
    ? i18n.t("backup.badRecord", { place: error.place })
    : i18n.t("backup.tooBig", LIMIT_VALUES);
}

export async function backUp(): Promise<void> {
  let made: MadeBackup;
  try {
    made = await withProgress(i18n.t("backup.working"), run => makeBackup(run.onProgress), {
      cancellable: false,
    });
  } catch (error) {
    return tell(i18n.t("backup.failedTitle"), failureText(error));
  }
  if (!(await shareFile(async () => made.file))) return;
  await changeSettings({ lastBackupAt: made.exportedAt });
  const count = made.withoutPhoto.length;
  if (count === 0) return;
  const names = someNames(made.withoutPhoto, i18n.t, settingsStore.getState().format);
  await tell(i18n.t("backup.photosLeftOutTitle"), i18n.t("backup.photosLeftOut", { count, names }));
}
