import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { EmptyView } from "@/components/ui/EmptyView";
import { useTheme } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";

/** Stands where the pages will be, or would have been. */
export function PreviewWait({ failed }: { readonly failed: boolean }): ReactElement {
  const { t } = useTranslation();
  const { second } = useTheme();
  return failed ? (
    <EmptyView icon="file-text" title={t("sharing.noPreview")} body={t("sharing.noPreviewBody")} />
  ) : (
    <ActivityIndicator aria-label={t("sharing.preview")} color={second} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
