import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSpoken } from "@/hooks/useSpoken";
import { useTheme } from "@/hooks/useTheme";
import { corner, space, type Tone } from "@/theme";
import { type Glyph, Icon } from "./Icon";
import { HStack, VStack } from "./Stack";
import { Text } from "./Text";

interface Props {
  readonly text: string;
  readonly tone?: Tone;
  readonly icon?: Glyph;
  /** Buttons or further lines. */
  readonly children?: ReactNode;
}

const ICONS: Partial<Record<Tone, Glyph>> = {
  bad: "alert-circle",
  caution: "alert-triangle",
  good: "check-circle",
};

export function Notice({ text, tone = "neutral", icon, children }: Props): ReactElement {
  const backgroundColor = useTheme().tones[tone].tint;
  useSpoken(tone === "bad" ? text : undefined);
  return (
    <VStack role={tone === "bad" ? "alert" : undefined} style={[styles.box, { backgroundColor }]}>
      <HStack top>
        <Icon name={icon ?? ICONS[tone] ?? "info"} size={17} ink={tone} />
        <Text variant="label" ink={tone}>
          {text}
        </Text>
      </HStack>
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({ box: { padding: space.md, borderRadius: corner.lg } });
