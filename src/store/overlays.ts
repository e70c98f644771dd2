import type { ReactNode } from "react";
import { create } from "zustand";

export interface Overlay {
  readonly key: number;
  readonly content: ReactNode;
  readonly close: () => void;
  /** False while work runs that a tap outside or the back button must not abandon. */
  readonly dismissible: boolean;
}

/** Sheets and dialogs, topmost last. */
export const overlayStore = create<{ readonly overlays: readonly Overlay[] }>(() => ({
  overlays: [],
}));

let nextKey = 0;

/**
 * Shows a Sheet or Dialog over everything. Resolves with what `close` was given, or undefined if
 * it was dismissed. `render` runs once, so the content keeps its own state.
 */
export function present<T = never>(
  render: (close: (answer?: T) => void) => ReactNode,
  { dismissible = true }: { dismissible?: boolean } = {}
): Promise<T | undefined> {
  return new Promise(resolve => {
    const key = nextKey++;
    const close = (answer?: T): void => {
      overlayStore.setState(state => ({ overlays: state.overlays.filter(one => one.key !== key) }));
      resolve(answer);
    };
    const overlay = { key, content: render(close), close: () => close(), dismissible };
    overlayStore.setState(state => ({ overlays: [...state.overlays, overlay] }));
  });
}

export function dismissOverlays(): void {
  for (const overlay of overlayStore.getState().overlays) if (overlay.dismissible) overlay.close();
}
