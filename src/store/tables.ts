import type { Dataset } from "@/lib/records/model";
import { createRecords, type Records } from "@/lib/records/records";
import { pause, SLICE } from "@/lib/time/pause";
import { recordsStore } from "./records";

/** Long enough for the screen to be drawn first. */
const PREPARE_AFTER_MS = 1500;

/** Leaves most of each frame to the screen. */
const PREPARE_EVERY_MS = 50;

/** Long enough for a tap to be saved and drawn. */
const GIVE_WAY_MS = 250;

let timer: ReturnType<typeof setTimeout> | undefined;

function prepareIn(delay: number): void {
  clearTimeout(timer);
  timer = setTimeout(() => {
    timer = undefined;
    const { records } = recordsStore.getState();
    if (Object.values(records).some(table => table.prepare())) prepareIn(PREPARE_EVERY_MS);
  }, delay);
}

/** Puts off the indexing that is left, so that it does not come between a tap and its result. */
export function giveWayToTap(): void {
  if (timer !== undefined) prepareIn(GIVE_WAY_MS);
}

/** Makes tables to publish. A long history is indexed apart from the drawing that needs it. */
export async function openTables(data: Dataset): Promise<Records> {
  const records = createRecords(data);
  if (data.assignments.length > SLICE) {
    await pause();
    records.assignments.by("shiftId", "");
    await pause();
  }
  prepareIn(PREPARE_AFTER_MS);
  return records;
}
