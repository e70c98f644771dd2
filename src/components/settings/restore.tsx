import { tell } from "@/components/ui/ask";
import { withProgress } from "@/components/ui/withProgress";
import { pickFile } from "@/device/pickedFile";
import type { PickedFile } from "@/device/pickedFileTypes";
import { i18n } from "@/i18n/setup";
import { BackupRefused } from "@/lib/backup/format";
import { checkBackup, restoreBackup } from "@/store/backup";
import { present } from "@/store/overlays";
import { showToast } from "@/store/toast";
import { ReplaceDialog } from "./ReplaceDialog";
import { LIMIT_VALUES } from "./wording";

const TO_THE_END = { cancellable: false };

/** Resolves to why nothing was restored, if that needs saying. */
async function pickAndRestore(): Promise<string | undefined> {
  let file: PickedFile | null = null;
  let otherwise: string = i18n.t("restore.unreadable");
  try {
    const picked = (file = await pickFile());
    if (!picked) return undefined;
    const backup = await withProgress(
      i18n.t("restore.checking"),
      run => checkBackup(picked, run.onProgress),
      TO_THE_END
    );
    if (!(await present<boolean>(close => <ReplaceDialog backup={backup} onAnswer={close} />))) {
      return undefined;
    }
    otherwise = i18n.t("restore.failed");
    await withProgress(
      i18n.t("restore.working"),
      run => restoreBackup(backup, run.onProgress),
      TO_THE_END
    );
    showToast(i18n.t("restore.done"));
    return undefined;
  } catch (error) {
    if (!(error instanceof BackupRefused)) return otherwise;
    return i18n.t(`restore.refused.${error.reason}`, { ...LIMIT_VALUES, place: error.place ?? "" });
  } finally {
    await file?.release();
  }
}

export async function restore(): Promise<void> {
  const failure = await pickAndRestore();
  if (failure) await tell(i18n.t("restore.failedTitle"), failure);
}
