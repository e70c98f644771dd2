import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { corner, space, type Tone } from "@/theme";
import { Dot } from "./Dot";
import { type Glyph, Icon } from "./Icon";
import { View } from "./primitives";
import { Text } from "./Text";

interface Props {
  readonly label: string;
  readonly tone: Tone;
  /** Replaces the dot. */
  readonly icon?: Glyph;
}

export function Pill({ label, tone, icon }: Props): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon ? <Icon name={icon} size={12} ink={tone} /> : <Dot tone={tone} />}
      <Text variant="tag" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    gap: 5,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corner.md,
  },
});
