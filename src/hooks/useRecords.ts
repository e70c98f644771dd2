import { NavigationContext } from "expo-router/react-navigation";
import { type ContextType, use, useSyncExternalStore } from "react";
import { oncePerObject } from "@/lib/once";
import type { Records } from "@/lib/records/records";
import { currentRecords, recordsStore } from "@/store/records";

type Navigation = NonNullable<ContextType<typeof NavigationContext>>;
type Subscribe = (notify: () => void) => () => void;

/** Asking whether a screen is in front is slow, so it is asked once for all of its readers. */
const whileFocused = oncePerObject((navigation: Navigation): Subscribe => {
  const readers = new Set<() => void>();
  const notifyAll = (): void => readers.forEach(notify => notify());
  let stops: (() => void)[] = [];
  return notify => {
    if (readers.size === 0) {
      stops = [
        recordsStore.subscribe(() => navigation.isFocused() && notifyAll()),
        navigation.addListener("focus", notifyAll),
      ];
    }
    readers.add(notify);
    return () => {
      readers.delete(notify);
      if (readers.size === 0) stops.forEach(stop => stop());
    };
  };
});

/**
 * The records, or one part of them. `select` must return something that keeps its identity until
 * it changes: a table, a record, a `by` list or a primitive. A covered screen catches up when it
 * is shown again, so a tap redraws only the screen in front.
 */
export function useRecords(): Records;
export function useRecords<T>(select: (records: Records) => T): T;
export function useRecords(select?: (records: Records) => unknown): unknown {
  const navigation = use(NavigationContext);
  const subscribe = navigation ? whileFocused(navigation) : recordsStore.subscribe;
  return useSyncExternalStore(subscribe, () =>
    select ? select(currentRecords()) : currentRecords()
  );
}
