import { printToExport } from "@/device/printing";
import type { Records } from "@/lib/records/records";
import type { ScheduleDocument } from "@/lib/sharing/paper";
import type { Wording } from "@/lib/sharing/wording";
import type { Day } from "@/lib/time/days";
import { currentRecords } from "@/store/records";
import { shareFile } from "@/store/share";
import { currentWording, shareChoices } from "@/store/shareChoices";

export async function weekDocument(
  records: Records,
  day: Day,
  statuses: boolean,
  wording: Wording
): Promise<ScheduleDocument> {
  const { scheduleDocument } = await import("@/lib/sharing/scheduleDocument");
  return scheduleDocument(records, { day, statuses, madeAt: new Date() }, wording);
}

/** Always made afresh, so that it cannot lag behind a choice that the preview is still drawing. */
export async function shareWeekPdf(day: Day): Promise<void> {
  await shareFile(async () => {
    const { statuses } = shareChoices.getState();
    const { fileName, html } = await weekDocument(
      currentRecords(),
      day,
      statuses,
      currentWording()
    );
    return printToExport(fileName, html);
  });
}
