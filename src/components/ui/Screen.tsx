import type { Href } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "@/hooks/navigation";
import { themedStyles } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { measure, space } from "@/theme";
import { IconButton } from "./IconButton";
import { WithFooter } from "./Keyboard";
import { View } from "./primitives";
import { SampleTag } from "./SampleTag";
import { HStack, VStack } from "./Stack";
import { Text } from "./Text";

export interface ScreenProps {
  /** Without one, the screen draws its own header. */
  readonly title?: string;
  readonly subtitle?: string;
  readonly sample?: boolean;
  /** Shows the back button, which leads here if the screen was opened by a link. */
  readonly back?: Href;
  /** A form closes with a cross. */
  readonly modal?: boolean;
  /** Round buttons at the right. */
  readonly actions?: ReactNode;
  /** Controls that stay under the header, such as a search box. */
  readonly toolbar?: ReactNode;
  /** Buttons that stay at the bottom. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  sample,
  back,
  modal,
  actions,
  toolbar,
  footer,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {title !== undefined && (
        <HStack style={styles.header}>
          {back && (
            <IconButton
              icon={modal ? "x" : "arrow-left"}
              label={t(modal ? "common.close" : "common.back")}
              onPress={() => goBack(back)}
            />
          )}
          <VStack gap="none" grow style={styles.titles}>
            <Text role="heading" aria-level={1} variant={back ? "heading" : "title"} fixed>
              {title}
            </Text>
            {(Boolean(subtitle) || sample) && (
              <HStack gap="xs" wrap>
                {subtitle ? (
                  <Text variant="detail" ink="second" fixed>
                    {subtitle}
                  </Text>
                ) : null}
                {sample && <SampleTag />}
              </HStack>
            )}
          </VStack>
          {actions}
        </HStack>
      )}
      {toolbar ? <VStack style={styles.toolbar}>{toolbar}</VStack> : null}
      <WithFooter
        footer={
          footer ? (
            <VStack style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>
              {footer}
            </VStack>
          ) : null
        }
      >
        <View style={styles.body}>{children}</View>
      </WithFooter>
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  screen: { flex: 1, backgroundColor: theme.canvas },
  header: {
    minHeight: measure.header,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  titles: { paddingLeft: space.xs },
  toolbar: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
}));
