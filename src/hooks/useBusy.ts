import { useRef, useState } from "react";

/** Runs one action at a time, so that a fast second tap does not do it twice. */
export function useBusy(): [busy: boolean, run: (action: () => unknown) => void] {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const run = (action: () => unknown): void => {
    if (running.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result.finally(() => {
      running.current = false;
      setBusy(false);
    });
  };
  return [busy, run];
}
