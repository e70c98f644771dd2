import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import type { Tone } from "@/theme";
import { type Glyph, Icon } from "./Icon";
import { View } from "./primitives";

interface Props {
  readonly icon: Glyph;
  readonly tone?: Tone;
  readonly size?: number;
}

export function IconTile({ icon, tone = "accent", size = 40 }: Props): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.45)} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
