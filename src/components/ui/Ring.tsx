import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import type { Slice } from "./Bar";
import { View } from "./primitives";
import { RingArcs } from "./RingArcs";

interface Props {
  readonly slices: readonly Slice[];
  readonly size?: number;
  /** Text in the middle. Mark it `fixed`. */
  readonly children?: ReactNode;
}

export function Ring({ slices, size = 104, children }: Props): ReactElement {
  const theme = useTheme();
  const arcs = slices.map(({ tone }, place) => ({
    reach: slices.slice(0, place + 1).reduce((sum, slice) => sum + slice.share, 0),
    color: theme.tones[tone].solid,
  }));
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.fromTop}>
        <RingArcs
          size={size}
          thickness={Math.round(size / 9)}
          arcs={[{ reach: 1, color: theme.track }, ...[...arcs].reverse()]}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  fromTop: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
