import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Appear } from "@/components/ui/Motion";
import { View } from "@/components/ui/primitives";
import { Text } from "@/components/ui/Text";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { dismissToast, toastStore } from "@/store/toast";
import { corner, measure, space } from "@/theme";

const GLANCE_MS = 2500;
const READ_AND_ACT_MS = 7000;

export function ToastBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  // Under the header, so that Back and Share stay in reach while Undo is on offer.
  const top = useSafeAreaInsets().top + measure.header;
  const toast = useStore(toastStore, state => state.toast);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      dismissToast,
      toast.onUndo || toast.tone !== "good" ? READ_AND_ACT_MS : GLANCE_MS
    );
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  return (
    <Appear from="above" role="status" testID="toast" style={[styles.toast, { top }]}>
      <View style={[styles.stripe, { backgroundColor: tones[toast.tone].solid }]} />
      <Text variant="row" style={styles.text}>
        {toast.text}
      </Text>
      {toast.onUndo && (
        <Button kind="quiet" small label={t("common.undo")} onPress={toast.onUndo} />
      )}
      <IconButton kind="plain" icon="x" label={t("common.dismiss")} onPress={dismissToast} />
    </Appear>
  );
}

const useStyles = themedStyles(theme => ({
  toast: {
    position: "absolute",
    left: space.gutter,
    right: space.gutter,
    flexDirection: "row",
    alignItems: "center",
    padding: space.xs,
    paddingLeft: space.md,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: theme.track,
    backgroundColor: theme.raised,
    boxShadow: theme.shadows.floating,
  },
  stripe: { alignSelf: "stretch", width: 4, marginVertical: space.sm, borderRadius: corner.pill },
  text: { flex: 1, paddingLeft: space.md, paddingVertical: space.sm },
}));
