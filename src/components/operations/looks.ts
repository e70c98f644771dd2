import type { Glyph } from "@/components/ui/Icon";
import type { CountResult } from "@/lib/operations/discrepancy";
import type { PackingStage } from "@/lib/operations/packingProgress";
import type { Priority } from "@/lib/records/model";
import type { Tone } from "@/theme";

export const SEGMENTS = ["receiving", "inventory", "packing"] as const;
export type Segment = (typeof SEGMENTS)[number];

export const SEGMENT_ICONS: Record<Segment, Glyph> = {
  receiving: "truck",
  inventory: "clipboard",
  packing: "package",
};

export const RECEIPT_TONES = { Pending: "neutral", Completed: "good" } as const;
export const CHECK_TONES = { Open: "neutral", Closed: "good" } as const;
export const RESULT_TONES: Record<CountResult, Tone> = {
  Over: "caution",
  Short: "bad",
  Matched: "good",
  Uncounted: "muted",
};
export const PRIORITY_TONES: Record<Priority, Tone> = {
  Low: "muted",
  Normal: "accent",
  High: "caution",
  Urgent: "bad",
};
export const STAGE_TONES: Record<PackingStage, Tone> = {
  NotStarted: "muted",
  InProgress: "neutral",
  Done: "good",
};
