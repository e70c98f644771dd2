import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { themedStyles } from "@/hooks/useTheme";
import { corner, space } from "@/theme";
import { Appear } from "./Motion";
import { VStack } from "./Stack";
import { Text } from "./Text";

interface Props {
  readonly title: string;
  readonly body?: string;
  readonly buttons?: ReactNode;
  readonly children?: ReactNode;
}

/** Show it with `present`, or use `ask` for a plain question. */
export function Dialog({ title, body, buttons, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Appear role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {body ? <Text ink="second">{body}</Text> : null}
        {children}
        {buttons ? <VStack style={styles.buttons}>{buttons}</VStack> : null}
      </ScrollView>
    </Appear>
  );
}

const useStyles = themedStyles(theme => ({
  dialog: {
    marginVertical: "auto",
    marginHorizontal: space.xl,
    maxHeight: "86%",
    borderRadius: corner.xxl,
    borderWidth: 1,
    borderColor: theme.highlight,
    backgroundColor: theme.card,
    boxShadow: theme.shadows.floating,
  },
  content: { gap: space.md, padding: space.xl },
  buttons: { marginTop: space.xs },
}));
