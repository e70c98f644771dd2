import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useStore } from "zustand";
import { View } from "@/components/ui/primitives";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { recordsStore } from "@/store/records";

/** Home is drawn from the recent weeks alone. Everything else waits here for the whole history. */
export function AfterHistory({ children }: { readonly children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { activeTab } = useTheme();
  if (useStore(recordsStore, state => state.status !== "recentOnly")) return <>{children}</>;
  return (
    <View style={styles.wait}>
      <ActivityIndicator size="large" color={activeTab} aria-label={t("common.loading")} />
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  wait: { flex: 1, justifyContent: "center", backgroundColor: theme.canvas },
}));
