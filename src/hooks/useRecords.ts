import { NavigationContext } from "expo-router/react-navigation";
import { use, useCallback, useSyncExternalStore } from "react";
import type { Records } from "@/lib/records/records";
import { currentRecords, recordsStore } from "@/store/records";

/**
 * The records, or one part of them. `select` must return something that keeps its identity until
 * it changes: a table, a record, a `by` list or a primitive. A covered screen catches up when it
 * is shown again, so a tap redraws only the screen in front.
 */
export function useRecords(): Records;
export function useRecords<T>(select: (records: Records) => T): T;
export function useRecords(select?: (records: Records) => unknown): unknown {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stopRecords = recordsStore.subscribe(() => {
        if (navigation?.isFocused() ?? true) notify();
      });
      const stopFocus = navigation?.addListener("focus", notify);
      return () => {
        stopRecords();
        stopFocus?.();
      };
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, () =>
    select ? select(currentRecords()) : currentRecords()
  );
}
