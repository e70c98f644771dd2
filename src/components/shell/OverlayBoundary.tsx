import { Component, type ReactElement, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { useTranslation } from "@/hooks/useTranslation";
import type { Overlay } from "@/store/overlays";

function CrashDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t("problems.crashTitle")}
      body={t("problems.crashBody")}
      buttons={<Button label={t("common.close")} onPress={onClose} />}
    />
  );
}

/** Draws a sheet or dialog. If that crashes, the screen beneath and what was typed in it stay. */
export class OverlayBoundary extends Component<{ readonly overlay: Overlay }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    const { content, close } = this.props.overlay;
    return this.state.crashed ? <CrashDialog onClose={close} /> : content;
  }
}
