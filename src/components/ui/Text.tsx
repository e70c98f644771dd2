import type { ReactElement } from "react";
import {
  Text as NativeText,
  Platform,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { browserTextScale } from "@/device/appearance";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { fontName, type TextVariant, textVariants, type Theme, type Tone } from "@/theme";

export type Ink = Tone | "main" | "second" | "faint" | "onPrimary" | "activeTab";

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly ink?: Ink;
  readonly center?: boolean;
  /** For text in a cell that cannot grow, such as a calendar's: it scales only a little. */
  readonly fixed?: boolean;
}

const FIXED_SCALE = 1.15;
const MOST_SCALE = 2;
const SYSTEM_WEIGHTS = { regular: "400", semibold: "600", heavy: "700" } as const;

export function inkColor(theme: Theme, ink: Ink): string {
  return ink in theme.tones ? theme.tones[ink as Tone].text : theme[ink as Exclude<Ink, Tone>];
}

export function fontStyle(
  { typeface }: Theme,
  variant: TextVariant,
  mostScale = MOST_SCALE
): TextStyle {
  const { size, weight } = textVariants[variant];
  const fontSize = size * Math.min(Math.max(browserTextScale, 1), mostScale);
  // Devanagari has marks above and below the line, which a tight line would clip.
  const lineHeight = Math.round(fontSize * (typeface === "Devanagari" ? 1.55 : 1.35));
  if (typeface === "system") return { fontSize, lineHeight, fontWeight: SYSTEM_WEIGHTS[weight] };
  const fallback = Platform.OS === "web" ? ", system-ui, sans-serif" : "";
  return { fontSize, lineHeight, fontFamily: fontName(typeface, weight) + fallback };
}

function variantStyles(theme: Theme, mostScale: number): Record<string, TextStyle> {
  const variants = Object.keys(textVariants) as TextVariant[];
  return Object.fromEntries(
    variants.map(name => [name, { ...fontStyle(theme, name, mostScale), flexShrink: 1 }])
  );
}

const useStyles = themedStyles(theme => variantStyles(theme, MOST_SCALE));
const useFixedStyles = themedStyles(theme => variantStyles(theme, FIXED_SCALE));

export function Text({
  variant = "body",
  ink = "main",
  center,
  fixed,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const fixedStyles = useFixedStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={fixed ? FIXED_SCALE : MOST_SCALE}
      style={[
        (fixed ? fixedStyles : styles)[variant],
        { color: inkColor(theme, ink), textAlign: center ? "center" : undefined },
        style,
      ]}
      {...props}
    />
  );
}
