import type { ReactElement } from "react";
import { createStore, type StoreApi, useStore } from "zustand";
import { warnBeforeUnload } from "@/device/unload";
import { useFormat } from "@/hooks/useSettings";
import { present } from "@/store/overlays";
import { Bar } from "./Bar";
import { Dialog } from "./Dialog";
import { Text } from "./Text";

function ProgressDialog({
  title,
  percent,
}: {
  readonly title: string;
  readonly percent: StoreApi<number>;
}): ReactElement {
  const format = useFormat();
  const share = useStore(percent) / 100;
  return (
    <Dialog title={title}>
      <Bar label={title} slices={[{ share, tone: "accent" }]} />
      <Text aria-hidden variant="detail" ink="second">
        {format.percent(share)}
      </Text>
    </Dialog>
  );
}

/** Covers the app with a progress bar until `work` ends. `report` takes a share from 0 to 1. */
export async function withProgress<T>(
  title: string,
  work: (report: (done: number) => void) => Promise<T>
): Promise<T> {
  const percent = createStore<number>(() => 0);
  const stopWarning = warnBeforeUnload();
  let finish: (() => void) | undefined;
  void present(
    close => {
      finish = close;
      return <ProgressDialog title={title} percent={percent} />;
    },
    { dismissible: false }
  );
  try {
    return await work(done => percent.setState(Math.floor(done * 100)));
  } finally {
    finish?.();
    stopWarning?.();
  }
}
