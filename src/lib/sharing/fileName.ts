import type { ReportableShifts } from "@/lib/schedule/shifts";
import type { DayRange } from "@/lib/time/days";

const SAMPLE_ENDINGS = { none: "", leftOut: "-samples-left-out", only: "-SAMPLE" };

/** In ASCII whatever the language, so that it sorts by date and survives any mail program. */
export function exportName(
  subject: string,
  { from, to }: DayRange,
  samples: ReportableShifts["samples"],
  extension: "pdf" | "csv"
): string {
  return `${subject}-${from}-to-${to}${SAMPLE_ENDINGS[samples]}.${extension}`;
}
