import { create } from "zustand";
import { keyValue } from "@/device/keyValue";

// Kept apart from the records: it is no part of a backup, and losing it only shows the tips again.
const HIDDEN_KEY = "sampleTipsHidden";

/** Whether Home lists the things to try. Null until that has been read. */
export const tipsStore = create<{ readonly shown: boolean | null }>(() => ({ shown: null }));

export async function loadTips(): Promise<void> {
  if (tipsStore.getState().shown !== null) return;
  const hidden = await keyValue.getItem(HIDDEN_KEY).catch(() => null);
  tipsStore.setState(({ shown }) => ({ shown: shown ?? hidden === null }));
}

export function showTips(shown: boolean): void {
  tipsStore.setState({ shown });
  const saving = shown ? keyValue.removeItem(HIDDEN_KEY) : keyValue.setItem(HIDDEN_KEY, "true");
  saving.catch(() => undefined);
}
