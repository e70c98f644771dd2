import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { corner, space, type Tone } from "@/theme";
import { Text } from "./Text";

interface Props {
  readonly value: string;
  readonly label: string;
  readonly tone?: Tone;
}

/** A large number over its name. Several share a wrapping row. */
export function Figure({ value, label, tone = "accent" }: Props): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View
      accessible
      role="group"
      aria-label={`${value} ${label}`}
      style={[styles.tile, { backgroundColor }]}
    >
      <Text variant="figure" ink={tone} fixed>
        {value}
      </Text>
      <Text variant="tag" ink={tone} center fixed>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: "28%",
    maxWidth: "100%",
    alignItems: "center",
    padding: space.sm,
    borderRadius: corner.lg,
  },
});
