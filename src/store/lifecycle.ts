import { clearExports } from "@/device/exportFiles";
import { keyValue } from "@/device/keyValue";
import { claimSoleAccess } from "@/device/soleAccess";
import { HOME_REACH_DAYS } from "@/lib/attendance/overview";
import type { Dataset, Settings } from "@/lib/records/model";
import { createRecords } from "@/lib/records/records";
import { dayOf, plusDays } from "@/lib/time/days";
import { salvageSettings, type Stored } from "@/storage/layout";
import { UnreadableStorage } from "@/storage/manifest";
import type { CommitOptions } from "./commit";
import { sweepPhotos } from "./photoSweep";
import { inTurn, repository } from "./queue";
import { recordsStore } from "./records";
import { applySettings, firstRunSettings, loadLanguage, settingsStore } from "./settings";
import { openTables } from "./tables";
import { withdrawUndoToast } from "./toast";

async function show(data: Dataset, settings: Settings): Promise<void> {
  const records = await openTables(data);
  await applySettings(settings);
  recordsStore.setState({ status: "ready", records, undoable: null });
}

async function showRecent({ data, settings }: Stored): Promise<void> {
  await applySettings(settings ?? firstRunSettings());
  recordsStore.setState({ status: "recentOnly", records: createRecords(data) });
}

async function showProblem(status: "otherTab" | "damaged" | "newer"): Promise<void> {
  await applySettings((await salvageSettings(keyValue)) ?? settingsStore.getState().settings);
  recordsStore.setState({ status });
}

export async function openRecords(): Promise<void> {
  // Most people keep the phone's language, so its fonts and words load while the records do.
  void loadLanguage(settingsStore.getState().settings.language);
  await claimSoleAccess(() => void inTurn(() => showProblem("otherTab")));
  await inTurn(async () => {
    try {
      const since = plusDays(dayOf(new Date()), -HOME_REACH_DAYS);
      const { data, settings } = await repository.open({ since, show: showRecent });
      await show(data, settings ?? firstRunSettings());
    } catch (error) {
      await showProblem(error instanceof UnreadableStorage ? error.reason : "damaged");
    }
  });
  void inTurn(sweepPhotos);
  void clearExports();
}

/** Switches every record, photo and setting at once. Rejects, with nothing changed, if it cannot. */
export function replaceEverything(
  data: Dataset,
  settingsFrom: (current: Settings) => Settings,
  { writePhotos, onProgress }: Omit<CommitOptions, "undoLabel"> = {}
): Promise<void> {
  return inTurn(async () => {
    try {
      const settings = settingsFrom(settingsStore.getState().settings);
      await writePhotos?.();
      await repository.replaceAll(data, settings, onProgress);
      await show(data, settings);
      withdrawUndoToast();
    } finally {
      await sweepPhotos();
    }
  });
}
