import { create } from "zustand";
import type { Change } from "@/lib/records/change";
import { EMPTY_DATASET } from "@/lib/records/model";
import { createRecords, type Records } from "@/lib/records/records";

export interface Undoable {
  /** What was done, as its toast said it. */
  readonly label: string;
  readonly inverse: Change;
}

interface RecordsState {
  /** While it is "recentOnly", older shifts are still being read and only Home may look. */
  readonly status: "opening" | "otherTab" | "recentOnly" | "ready" | "damaged" | "newer";
  readonly records: Records;
  /** Set for as long as the latest change is one that can be undone. */
  readonly undoable: Undoable | null;
}

export const recordsStore = create<RecordsState>(() => ({
  status: "opening",
  records: createRecords(EMPTY_DATASET),
  undoable: null,
}));

/** For event handlers. A component reads through useRecords, or it will not update. */
export function currentRecords(): Records {
  return recordsStore.getState().records;
}
