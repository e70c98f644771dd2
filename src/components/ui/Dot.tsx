import type { ReactElement } from "react";
import { useTheme } from "@/hooks/useTheme";
import type { Tone } from "@/theme";
import { View } from "./primitives";

export function Dot({
  tone,
  size = 6,
}: {
  readonly tone: Tone;
  readonly size?: number;
}): ReactElement {
  const backgroundColor = useTheme().tones[tone].solid;
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
