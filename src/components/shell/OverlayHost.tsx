import { type ReactElement, type ReactNode, useEffect } from "react";
import { Keyboard, Pressable, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { AboveKeyboard } from "@/components/ui/Keyboard";
import { Appear } from "@/components/ui/Motion";
import { DismissOverlay } from "@/components/ui/Sheet";
import { onBackPress } from "@/device/backPress";
import { themedStyles } from "@/hooks/useTheme";
import { type Overlay, overlayStore } from "@/store/overlays";
import { AfterHistory } from "./AfterHistory";
import { Layer } from "./Layer";
import { OverlayBoundary } from "./OverlayBoundary";

function OverlayLayer({
  overlay,
  covered,
}: {
  readonly overlay: Overlay;
  readonly covered: boolean;
}): ReactElement {
  const styles = useStyles();
  const dismiss = overlay.dismissible ? overlay.close : null;
  useEffect(() => (covered ? undefined : onBackPress(() => dismiss?.())), [covered, dismiss]);
  return (
    <Layer covered={covered}>
      <Appear style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
      </Appear>
      <AboveKeyboard onAccessibilityEscape={dismiss ?? undefined} style={styles.content}>
        <DismissOverlay value={dismiss}>
          <AfterHistory>
            <OverlayBoundary overlay={overlay} />
          </AfterHistory>
        </DismissOverlay>
      </AboveKeyboard>
    </Layer>
  );
}

/**
 * Draws sheets and dialogs over the app. They are plain views because iOS drops a native modal, a
 * share sheet or the camera when it is opened while another modal is closing.
 */
export function OverlayHost({ children }: { readonly children: ReactNode }): ReactElement {
  const overlays = useStore(overlayStore, state => state.overlays);
  useEffect(
    () =>
      overlayStore.subscribe((now, before) => {
        if (now.overlays.length > before.overlays.length) Keyboard.dismiss();
      }),
    []
  );
  return (
    <>
      <Layer covered={overlays.length > 0}>{children}</Layer>
      {overlays.map(overlay => (
        <OverlayLayer key={overlay.key} overlay={overlay} covered={overlay !== overlays.at(-1)} />
      ))}
    </>
  );
}

const useStyles = themedStyles(theme => ({
  scrim: { position: "absolute", inset: 0, backgroundColor: theme.scrim },
  content: { flex: 1, pointerEvents: "box-none" },
}));
