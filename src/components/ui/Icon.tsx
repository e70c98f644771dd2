import glyphs from "@react-native-vector-icons/feather/glyphmaps/Feather.json";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ICON_FONT } from "@/theme";
import { PlainText } from "./primitives";
import { type Ink, useInks } from "./Text";

export type Glyph = keyof typeof glyphs;

interface Props {
  readonly name: Glyph;
  readonly size?: number;
  readonly ink?: Ink;
}

/**
 * Decoration only: the control or text beside it carries the meaning. The font is loaded before
 * the first screen, so no icon has to load it and draw twice.
 */
export function Icon({ name, size = 18, ink = "second" }: Props): ReactElement {
  return (
    <PlainText
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, useInks()[ink], { fontSize: size }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </PlainText>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: ICON_FONT, userSelect: "none" } });
