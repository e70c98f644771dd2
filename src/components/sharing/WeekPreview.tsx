import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";
import { useRecords } from "@/hooks/useRecords";
import type { ScheduleDocument } from "@/lib/sharing/paper";
import type { Day } from "@/lib/time/days";
import { shareChoices } from "@/store/shareChoices";
import { PdfPages } from "./PdfPages";
import { PreviewWait } from "./PreviewWait";
import { useWording } from "./useWording";
import { weekDocument } from "./weekPdf";

export function WeekPreview({ day }: { readonly day: Day }): ReactElement {
  const records = useRecords();
  const wording = useWording();
  const statuses = useStore(shareChoices, choices => choices.statuses);
  const [made, setMade] = useState<ScheduleDocument | "failed">();
  useEffect(() => {
    let wanted = true;
    void weekDocument(records, day, statuses, wording)
      .catch(() => "failed" as const)
      .then(result => wanted && setMade(result));
    return () => {
      wanted = false;
    };
  }, [records, day, statuses, wording]);
  if (!made || made === "failed") return <PreviewWait failed={made === "failed"} />;
  return <PdfPages {...made} />;
}
