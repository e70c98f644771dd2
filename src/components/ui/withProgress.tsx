import type { ReactElement } from "react";
import { createStore, type StoreApi, useStore } from "zustand";
import { warnBeforeUnload } from "@/device/unload";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { present } from "@/store/overlays";
import { Bar } from "./Bar";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Text } from "./Text";

/** Redrawing at every report would take longer than the work. */
const REDRAW_EVERY_MS = 200;

interface Props {
  readonly title: string;
  readonly progress: StoreApi<number>;
  readonly onCancel?: () => void;
}

function ProgressDialog({ title, progress, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const share = useStore(progress);
  return (
    <Dialog
      title={title}
      buttons={
        onCancel && <Button kind="secondary" label={t("common.cancel")} onPress={onCancel} />
      }
    >
      <Bar stepped label={title} slices={[{ share, tone: "accent" }]} />
      <Text aria-hidden variant="detail" ink="second">
        {format.percent(share)}
      </Text>
    </Dialog>
  );
}

/** Covers the app with a bar until `work` ends. It is up to the work to stop when it is cancelled. */
export async function withProgress<T>(
  title: string,
  work: (run: { signal: AbortSignal; onProgress: (done: number) => void }) => Promise<T>,
  { cancellable = true }: { cancellable?: boolean } = {}
): Promise<T> {
  const control = new AbortController();
  const progress = createStore(() => 0);
  const cancel = cancellable ? () => control.abort() : undefined;
  const stopWarning = warnBeforeUnload();
  let drawnAt = -Infinity;
  let hide = (): void => undefined;
  void present(
    close => {
      hide = close;
      return <ProgressDialog title={title} progress={progress} onCancel={cancel} />;
    },
    { dismissible: false }
  );
  try {
    return await work({
      signal: control.signal,
      onProgress(done) {
        if (performance.now() - drawnAt < REDRAW_EVERY_MS) return;
        drawnAt = performance.now();
        progress.setState(Math.round(done * 100) / 100);
      },
    });
  } finally {
    hide();
    stopWarning?.();
  }
}
