import type { ReactElement } from "react";
import { Notice } from "@/components/ui/Notice";
import { useTranslation } from "@/hooks/useTranslation";
import type { ReportableShifts } from "@/lib/schedule/shifts";
import { samplesNote } from "@/lib/sharing/wording";

export function SamplesNotice({ samples }: Pick<ReportableShifts, "samples">): ReactElement | null {
  const note = samplesNote(useTranslation().t, samples);
  return note ? <Notice text={note} /> : null;
}
