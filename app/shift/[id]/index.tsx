import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { openCoverSheet } from "@/components/attendance/CoverSheet";
import { RollCall } from "@/components/attendance/RollCall";
import { AfterHistory } from "@/components/shell/AfterHistory";
import { MissingPage } from "@/components/ui/MissingPage";
import { useToday } from "@/hooks/useClock";
import { useRouteRecord } from "@/hooks/useRouteRecord";
import { isRecent } from "@/lib/attendance/overview";

export default function ShiftDetail(): ReactElement {
  const shift = useRouteRecord("shifts");
  const today = useToday();
  const { cover } = useLocalSearchParams<{ cover?: string }>();
  useEffect(() => {
    // Not at once: arriving on a screen closes the sheets that were open.
    const timer = cover ? setTimeout(() => void openCoverSheet(cover)) : undefined;
    return () => clearTimeout(timer);
  }, [cover]);
  return (
    <AfterHistory recent={shift && isRecent(shift, today)}>
      {shift ? <RollCall shift={shift} /> : <MissingPage />}
    </AfterHistory>
  );
}
