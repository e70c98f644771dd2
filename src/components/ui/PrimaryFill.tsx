import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** The diagonal gradient behind a main action. */
export function PrimaryFill({ radius }: { readonly radius: number }): ReactElement {
  const { primary } = useTheme();
  return (
    <LinearGradient
      colors={primary}
      start={START}
      end={END}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
