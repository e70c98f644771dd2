import { createContext, type ReactElement, type ReactNode, use } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { corner, space } from "@/theme";
import { IconButton } from "./IconButton";
import { Appear } from "./Motion";
import { View } from "./primitives";
import { HStack, VStack } from "./Stack";
import { Text } from "./Text";

/** Closes the overlay that holds the component, unless it may not be dismissed. */
export const DismissOverlay = createContext<(() => void) | null>(null);

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  /** Takes its full height and leaves the scrolling to its content, which is a List. */
  readonly tall?: boolean;
  readonly toolbar?: ReactNode;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** Show it with `present`. */
export function Sheet({ title, subtitle, tall, toolbar, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dismiss = use(DismissOverlay);
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <Appear
      from="below"
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.sheet, tall && styles.tall, { paddingBottom }]}
    >
      <View style={styles.handle} />
      <HStack style={styles.header}>
        <VStack gap="none" grow>
          <Text role="heading" aria-level={2} variant="heading" fixed>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" ink="second" fixed>
              {subtitle}
            </Text>
          ) : null}
        </VStack>
        {dismiss && (
          <IconButton kind="plain" icon="x" label={t("common.close")} onPress={dismiss} />
        )}
      </HStack>
      {toolbar ? (
        <VStack gap="xs" style={styles.toolbar}>
          {toolbar}
        </VStack>
      ) : null}
      {tall ? (
        <VStack grow>{children}</VStack>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <VStack style={styles.footer}>{footer}</VStack> : null}
    </Appear>
  );
}

const useStyles = themedStyles(theme => ({
  sheet: {
    marginTop: "auto",
    maxHeight: "86%",
    borderTopLeftRadius: corner.xxl,
    borderTopRightRadius: corner.xxl,
    backgroundColor: theme.card,
    boxShadow: theme.shadows.floating,
  },
  tall: { height: "86%" },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: corner.pill,
    backgroundColor: theme.track,
  },
  header: {
    minHeight: 52,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  toolbar: { paddingHorizontal: space.gutter, paddingBottom: space.xs },
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  footer: { padding: space.gutter, borderTopWidth: 1, borderColor: theme.border },
}));
