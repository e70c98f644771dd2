import type { Collection } from "@/lib/records/model";
import type { Day } from "@/lib/time/days";

/** A closed list, so that nothing a person typed can get into an event. */
export type EventName = `changed.${Collection}` | "backupMade" | "backupRestored";

export interface AnalyticsEvent {
  readonly name: EventName;
  readonly day: Day;
}

export interface AnalyticsSink {
  enqueue(event: AnalyticsEvent): void;
  /** Delivers what was enqueued. If it rejects, the same events are enqueued again next time. */
  flush(): Promise<void>;
}

export const noOpSink: AnalyticsSink = {
  enqueue: () => undefined,
  flush: () => Promise.resolve(),
};
