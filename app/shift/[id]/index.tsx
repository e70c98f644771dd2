import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { openCoverSheet } from "@/components/attendance/CoverSheet";
import { RollCall } from "@/components/attendance/RollCall";
import { MissingPage } from "@/components/ui/MissingPage";
import { useRouteRecord } from "@/hooks/useRouteRecord";

export default function ShiftDetail(): ReactElement {
  const shift = useRouteRecord("shifts");
  const { cover } = useLocalSearchParams<{ cover?: string }>();
  useEffect(() => {
    // Not at once: arriving on a screen closes the sheets that were open.
    const timer = cover ? setTimeout(() => void openCoverSheet(cover)) : undefined;
    return () => clearTimeout(timer);
  }, [cover]);
  return shift ? <RollCall shift={shift} /> : <MissingPage />;
}
