import type { ReactElement } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { space } from "@/theme";
import { View, type ViewProps } from "./primitives";

interface Props extends ViewProps {
  readonly gap?: keyof typeof space | "none";
  /** Takes the room that is left in its parent. */
  readonly grow?: boolean;
}

const gaps = StyleSheet.create<Record<string, ViewStyle>>(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }]))
);

export function VStack({ gap = "sm", grow, style, ...props }: Props): ReactElement {
  return <View style={[grow && styles.grow, gaps[gap], style]} {...props} />;
}

interface RowProps extends Props {
  readonly wrap?: boolean;
  readonly spread?: boolean;
  readonly top?: boolean;
}

export function HStack({
  gap = "sm",
  grow,
  wrap,
  spread,
  top,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        gaps[gap],
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  grow: { flex: 1 },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  top: { alignItems: "flex-start" },
});
