import { ask } from "@/components/ui/ask";
import { writeExport } from "@/device/exportFiles";
import { usesDecimalComma } from "@/device/locale";
import { i18n } from "@/i18n/setup";
import type { CsvKind } from "@/lib/report/csv";
import { type Report, type ReportRow, unmarkedShifts } from "@/lib/report/report";
import { pause } from "@/lib/time/pause";
import { currentRecords } from "@/store/records";
import { shareFile } from "@/store/share";
import { openUnmarked } from "./UnmarkedSheet";

/** Unmarked people get no hours, which payroll must not be handed unawares. */
async function mayExport(report: Report): Promise<boolean> {
  const shifts = unmarkedShifts(report);
  if (shifts.length === 0) return true;
  const answer = await ask(
    {
      title: i18n.t("report.unmarked", { count: shifts.length }),
      body: i18n.t("report.unmarkedBody"),
    },
    [
      { value: "mark", label: i18n.t("report.markThem") },
      { value: "export", label: i18n.t("report.exportAnyway"), kind: "secondary" },
    ]
  );
  if (answer === "mark") await openUnmarked(shifts);
  return answer === "export";
}

export async function exportReport(
  kind: CsvKind,
  report: Report,
  rows: readonly ReportRow[]
): Promise<void> {
  if (!(await mayExport(report))) return;
  await shareFile(async () => {
    const { reportCsv } = await import("@/lib/report/csv");
    const request = { records: currentRecords(), report, rows, decimalComma: usesDecimalComma() };
    const { name, pieces } = reportCsv(kind, request);
    return writeExport(name, async write => {
      const encoder = new TextEncoder();
      for (const piece of pieces) {
        write(encoder.encode(piece));
        await pause();
      }
    });
  });
}
