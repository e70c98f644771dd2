import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useStore } from "zustand";
import { View } from "@/components/ui/primitives";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { recordsStore } from "@/store/records";

interface Props {
  /** The children read only the recent weeks, so they need not wait. */
  readonly recent?: boolean;
  readonly children: ReactNode;
}

/** A start reads the recent weeks first. Whatever may look further back waits here for the rest. */
export function AfterHistory({ recent, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { activeTab } = useTheme();
  const waits = useStore(recordsStore, state => !recent && state.status === "recentOnly");
  if (!waits) return <>{children}</>;
  return (
    <View style={styles.wait}>
      <ActivityIndicator size="large" color={activeTab} aria-label={t("common.loading")} />
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  wait: { flex: 1, justifyContent: "center", backgroundColor: theme.canvas },
}));
