import { keyValue } from "@/device/keyValue";
import { watchNetwork } from "@/device/network";
import type { AnalyticsSink, EventName } from "@/lib/analytics/sink";
import { COLLECTIONS } from "@/lib/records/model";
import { createAnalyticsQueue } from "@/storage/analyticsQueue";
import { clockStore } from "./clock";
import { recordsStore } from "./records";
import { settingsStore } from "./settings";

let queue = createAnalyticsQueue(keyValue);

const optedIn = (): boolean => settingsStore.getState().settings.analyticsOptIn;

/** Does nothing unless the user has opted in. */
export function noteUse(...names: EventName[]): void {
  const day = clockStore.getState().today;
  if (optedIn() && names.length > 0) void queue.add(names.map(name => ({ name, day })));
}

export function clearAnalytics(): Promise<void> {
  return queue.clear();
}

/** Follows the opt-in and notes which collections change, until the result is called. */
export function runAnalytics(sink: AnalyticsSink): () => void {
  queue = createAnalyticsQueue(keyValue);
  let watching: Promise<(() => void) | undefined> | undefined;
  const stopWatching = (): void => {
    void watching?.then(stop => stop?.());
    watching = undefined;
  };
  const followChoice = (): void => {
    if (optedIn()) {
      watching ??= watchNetwork(connected => {
        if (connected && optedIn()) void queue.deliver(sink);
      }).catch(() => undefined);
    } else {
      stopWatching();
      void queue.clear();
    }
  };
  followChoice();
  const stopSettings = settingsStore.subscribe(followChoice);
  const stopRecords = recordsStore.subscribe(({ records }, before) => {
    const changed = COLLECTIONS.filter(name => records[name] !== before.records[name]);
    noteUse(...changed.map(name => `changed.${name}` as const));
  });
  return () => {
    stopSettings();
    stopRecords();
    stopWatching();
  };
}
