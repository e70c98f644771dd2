import type { KeyValueStore } from "@/device/keyValueTypes";
import type { AnalyticsEvent, AnalyticsSink } from "@/lib/analytics/sink";

export const QUEUE_KEY = "analyticsQueue";
export const QUEUE_LIMIT = 200;

/** None of these rejects: losing an event must never disturb the app. */
export interface AnalyticsQueue {
  /** When the queue is full, the oldest events go. */
  add(events: readonly AnalyticsEvent[]): Promise<void>;
  /** Events leave the queue only once the sink has taken them. */
  deliver(sink: AnalyticsSink): Promise<void>;
  clear(): Promise<void>;
}

export function createAnalyticsQueue(store: KeyValueStore): AnalyticsQueue {
  let latest: Promise<readonly AnalyticsEvent[]> | undefined;
  let delivering = false;

  async function load(): Promise<readonly AnalyticsEvent[]> {
    try {
      return [...(JSON.parse((await store.getItem(QUEUE_KEY)) ?? "[]") as AnalyticsEvent[])];
    } catch {
      return [];
    }
  }

  /** Edits run one after another, each on the result of the last. */
  function edit(
    change: (events: readonly AnalyticsEvent[]) => readonly AnalyticsEvent[]
  ): Promise<readonly AnalyticsEvent[]> {
    latest = (latest ?? load()).then(async before => {
      const after = change(before);
      if (after === before || after.length + before.length === 0) return before;
      const stored = after.length
        ? store.setItem(QUEUE_KEY, JSON.stringify(after))
        : store.removeItem(QUEUE_KEY);
      await stored.catch(() => undefined);
      return after;
    });
    return latest;
  }

  return {
    async add(events) {
      await edit(queued => [...queued, ...events].slice(-QUEUE_LIMIT));
    },

    async deliver(sink) {
      if (delivering) return;
      delivering = true;
      try {
        const sent = new Set(await edit(queued => queued));
        if (sent.size === 0) return;
        for (const event of sent) sink.enqueue(event);
        await sink.flush();
        await edit(queued => queued.filter(event => !sent.has(event)));
      } catch {
        // They stay queued until the network next returns.
      } finally {
        delivering = false;
      }
    },

    async clear() {
      await edit(() => []);
    },
  };
}
