import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { useRecords } from "@/hooks/useRecords";
import { i18n } from "@/i18n/setup";
import { countSamples } from "@/lib/samples/changes";
import { pause } from "@/lib/time/pause";
import { present } from "@/store/overlays";
import { clearSamples } from "@/store/samples";
import { CountGrid } from "./CountGrid";

function SampleCounts(): ReactElement {
  return <CountGrid counts={countSamples(useRecords())} />;
}

export async function askToRemove(): Promise<void> {
  const agreed = await present<true>(close => (
    <Dialog
      title={i18n.t("samples.removeTitle")}
      body={i18n.t("samples.removeBody")}
      buttons={
        <>
          <Button
            kind="danger"
            label={i18n.t("samples.removeConfirm")}
            onPress={() => close(true)}
          />
          <Button kind="secondary" label={i18n.t("common.cancel")} onPress={() => close()} />
        </>
      }
    >
      <SampleCounts />
    </Dialog>
  ));
  if (!agreed) return;
  // The dialog closes before a large set is gone through.
  await pause();
  await clearSamples();
}
