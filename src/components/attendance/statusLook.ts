import type { Glyph } from "@/components/ui/Icon";
import type { ShownStatus } from "@/lib/attendance/tally";
import type { Tone } from "@/theme";

export const STATUS_LOOK: Record<ShownStatus, { readonly tone: Tone; readonly icon: Glyph }> = {
  Scheduled: { tone: "neutral", icon: "clock" },
  Confirmed: { tone: "good", icon: "check" },
  Absent: { tone: "bad", icon: "x" },
  Unmarked: { tone: "caution", icon: "help-circle" },
};
