import type { ReactElement } from "react";
import { ActionRow } from "@/components/ui/ActionRow";
import { withProgress } from "@/components/ui/withProgress";
import { goToTab } from "@/hooks/navigation";
import { useRecords } from "@/hooks/useRecords";
import { useTranslation } from "@/hooks/useTranslation";
import { hasSamples } from "@/lib/samples/changes";
import type { SampleOptions } from "@/lib/samples/plan";
import { pause } from "@/lib/time/pause";
import { present } from "@/store/overlays";
import { addSamples } from "@/store/samples";
import { askToRemove } from "./askToRemove";
import { GenerateSheet } from "./GenerateSheet";

/** Rows for a card in Settings. */
export function SampleSettings(): ReactElement {
  const { t } = useTranslation();
  const anySamples = useRecords(hasSamples);

  async function generate(): Promise<void> {
    const options = await present<SampleOptions>(close => <GenerateSheet onChosen={close} />);
    if (!options) return;
    // The pauses let the dialog and Home each be drawn apart from the work.
    const added = await withProgress(t("samples.working"), async run => {
      await pause();
      return addSamples(options, run);
    });
    await pause();
    if (added) goToTab("/");
  }

  return (
    <>
      <ActionRow
        icon="layers"
        title={t("samples.generate")}
        detail={t("samples.generateDetail")}
        onPress={generate}
      />
      {anySamples && (
        <ActionRow
          icon="x-circle"
          tone="caution"
          title={t("samples.remove")}
          detail={t("samples.removeDetail")}
          onPress={askToRemove}
        />
      )}
    </>
  );
}
