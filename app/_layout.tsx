import { SplashScreen } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";
import { CrashPage } from "@/components/shell/CrashPage";
import { Frame } from "@/components/shell/Frame";
import { Screens } from "@/components/shell/Screens";
import { StorageProblem } from "@/components/shell/StorageProblem";
import { noOpSink } from "@/lib/analytics/sink";
import { runAnalytics } from "@/store/analytics";
import { runClock } from "@/store/clock";
import { openRecords } from "@/store/lifecycle";
import { recordsStore } from "@/store/records";

export { FramedCrashPage as ErrorBoundary } from "@/components/shell/CrashPage";

// A deep link opens above the tabs, so that Back stays in the app.
export const unstable_settings = { anchor: "(tabs)", screenErrorBoundary: CrashPage };

// The splash stays until the stored theme is known, so that the wrong one never flashes.
void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const status = useStore(recordsStore, state => state.status);
  useEffect(runClock, []);
  useEffect(() => {
    if (status === "opening") void openRecords();
    else void SplashScreen.hideAsync();
  }, [status]);
  useEffect(() => (status === "ready" ? runAnalytics(noOpSink) : undefined), [status]);
  if (status === "opening") return null;
  const hasRecords = status === "ready" || status === "recentOnly";
  return <Frame>{hasRecords ? <Screens /> : <StorageProblem status={status} />}</Frame>;
}
