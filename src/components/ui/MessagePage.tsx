import type { ComponentProps, ReactElement } from "react";
import { ScrollView } from "react-native";
import { themedStyles } from "@/hooks/useTheme";
import { space } from "@/theme";
import { EmptyView } from "./EmptyView";

/** A whole screen that says one thing. */
export function MessagePage(props: ComponentProps<typeof EmptyView>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyView {...props} level={1} />
    </ScrollView>
  );
}

const useStyles = themedStyles(theme => ({
  page: { backgroundColor: theme.canvas },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.xl,
    paddingVertical: 2 * space.xxxl,
  },
}));
