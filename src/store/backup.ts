import { clearExports, writeExport } from "@/device/exportFiles";
import type { ExportedFile } from "@/device/exportFilesTypes";
import { newId } from "@/device/ids";
import { listPhotos, readPhoto, writePhoto } from "@/device/photoStore";
import { clearPickedFiles } from "@/device/pickedFile";
import type { ByteSource } from "@/lib/backup/format";
import { type Report, stage } from "@/lib/backup/progress";
import type { CheckedBackup } from "@/lib/backup/read";
import { EMPTY_DATASET, type Staff } from "@/lib/records/model";
import { toDataset } from "@/lib/records/records";
import { dayOf } from "@/lib/time/days";
import { clearAnalytics, noteUse } from "./analytics";
import { replaceEverything } from "./lifecycle";
import { inTurn } from "./queue";
import { currentRecords } from "./records";
import { settingsStore } from "./settings";

export interface MadeBackup {
  readonly file: ExportedFile;
  readonly exportedAt: string;
  readonly withoutPhoto: readonly Staff[];
}

const loadBackupCode = (): Promise<typeof import("@/lib/backup")> => import("@/lib/backup");

function fileName(now: Date): string {
  return `warehouse-backup-${dayOf(now)}-${now.toTimeString().slice(0, 5).replace(":", "")}.zip`;
}

/** Takes one turn from start to end, so that no change or photo sweep lands in the middle. */
export function makeBackup(report?: Report): Promise<MadeBackup> {
  return inTurn(async () => {
    const { writeBackup } = await loadBackupCode();
    const now = new Date();
    const exportedAt = now.toISOString();
    const snapshot = {
      exportedAt,
      data: toDataset(currentRecords()),
      settings: { ...settingsStore.getState().settings, lastBackupAt: exportedAt },
    };
    let withoutPhoto: readonly Staff[] = [];
    const file = await writeExport(fileName(now), async write => {
      withoutPhoto = await writeBackup(snapshot, { readPhoto, write, report });
    });
    noteUse("backupMade");
    return { file, exportedAt, withoutPhoto };
  });
}

export async function checkBackup(file: ByteSource, report?: Report): Promise<CheckedBackup> {
  return (await loadBackupCode()).readBackup(file, report);
}

/** Rejects, with nothing changed, if it cannot be finished. */
export async function restoreBackup(backup: CheckedBackup, report?: Report): Promise<void> {
  const { planRestore } = await loadBackupCode();
  const folder = { list: listPhotos, read: readPhoto, write: writePhoto };
  const plan = await planRestore(backup, folder, newId, stage(report, 0, 0.15));
  await replaceEverything(plan.data, plan.settingsFrom, {
    writePhotos: () => plan.writePhotos(stage(report, 0.15, 0.4)),
    onProgress: stage(report, 0.45, 1),
  });
  noteUse("backupRestored");
}

/** Keeps only the language, the theme, the analytics choice and the install id. */
export async function deleteAllData(): Promise<void> {
  await replaceEverything(EMPTY_DATASET, settings => ({ ...settings, lastBackupAt: null }));
  await Promise.all([clearExports(), clearPickedFiles(), clearAnalytics()]);
}
