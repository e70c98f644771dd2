import type { Glyph } from "@/components/ui/Icon";
import { isNight, type ShiftTimes } from "@/lib/time/span";

export function shiftIcon(shift: ShiftTimes): Glyph {
  if (isNight(shift)) return "moon";
  if (shift.start < "08:00") return "sunrise";
  return shift.start < "13:00" ? "sun" : "sunset";
}
