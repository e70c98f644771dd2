import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { corner, space, type Tone } from "@/theme";
import { View } from "./primitives";
import { Text } from "./Text";

interface Props {
  readonly value: string;
  readonly label: string;
  readonly tone?: Tone;
  /** How many share a row, for as long as their names fit. */
  readonly perRow?: number;
  readonly spokenLabel?: string;
}

/** A large number over its name. Several share a wrapping row. */
export function Figure({
  value,
  label,
  tone = "accent",
  perRow = 3,
  spokenLabel,
}: Props): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View
      accessible
      role="group"
      aria-label={spokenLabel ?? `${value} ${label}`}
      style={[styles.tile, { backgroundColor, minWidth: `${84 / perRow}%` }]}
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
    maxWidth: "100%",
    alignItems: "center",
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: corner.lg,
  },
});
