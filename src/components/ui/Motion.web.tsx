// CSS does this in a browser, which saves loading Reanimated at start-up.
import type { ReactElement } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { motionMs } from "@/theme";
import type { AppearProps } from "./Motion";
import { View, type ViewProps } from "./primitives";

const entrance = (offset: number): ViewStyle =>
  ({
    animationDuration: `${motionMs.quick}ms`,
    animationTimingFunction: "ease-out",
    animationKeyframes: [{ from: { opacity: 0, transform: `translateY(${offset}px)` } }],
  }) as unknown as ViewStyle;

const styles = StyleSheet.create({
  below: entrance(25),
  above: entrance(-25),
  nowhere: entrance(0),
  stretch: { transitionProperty: "width", transitionDuration: `${motionMs.settle}ms` } as ViewStyle,
});

export function Appear({ from = "nowhere", style, ...props }: AppearProps): ReactElement {
  return <View style={[style, !useReducedMotion() && styles[from]]} {...props} />;
}

export function Stretch({ style, ...props }: ViewProps): ReactElement {
  return <View style={[style, !useReducedMotion() && styles.stretch]} {...props} />;
}
