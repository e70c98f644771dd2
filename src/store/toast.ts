import { create } from "zustand";
import type { Tone } from "@/theme";

export interface ToastMessage {
  readonly text: string;
  readonly tone: Tone;
  readonly onUndo?: () => void;
}

export const toastStore = create<{ readonly toast: ToastMessage | null }>(() => ({ toast: null }));

/** One at a time: a new toast replaces the last. */
export function showToast(text: string, options: Partial<Omit<ToastMessage, "text">> = {}): void {
  toastStore.setState({ toast: { text, tone: "good", ...options } });
}

export function showError(text: string): void {
  showToast(text, { tone: "bad" });
}

export function dismissToast(): void {
  toastStore.setState({ toast: null });
}

export function withdrawUndoToast(): void {
  if (toastStore.getState().toast?.onUndo) dismissToast();
}
