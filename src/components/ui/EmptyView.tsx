import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space, type Tone } from "@/theme";
import type { Glyph } from "./Icon";
import { IconTile } from "./IconTile";
import { VStack } from "./Stack";
import { Text } from "./Text";

interface Props {
  readonly icon: Glyph;
  readonly tone?: Tone;
  readonly title: string;
  readonly level?: 1 | 2;
  /** Says what to do next. */
  readonly body?: string;
  /** The buttons that do it. */
  readonly children?: ReactNode;
}

export function EmptyView({ icon, tone, title, level = 2, body, children }: Props): ReactElement {
  return (
    <VStack style={styles.box}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text role="heading" aria-level={level} variant="heading" center style={styles.title}>
        {title}
      </Text>
      {body ? (
        <Text ink="second" center>
          {body}
        </Text>
      ) : null}
      {children ? <VStack style={styles.actions}>{children}</VStack> : null}
    </VStack>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", paddingVertical: space.xxl, paddingHorizontal: space.md },
  title: { marginTop: space.sm },
  actions: { alignSelf: "stretch", marginTop: space.md },
});
