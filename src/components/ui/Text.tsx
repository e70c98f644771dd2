import type { ReactElement } from "react";
import { Platform, type TextStyle } from "react-native";
import { browserTextScale } from "@/device/appearance";
import { themedStyles } from "@/hooks/useTheme";
import { fontName, type TextVariant, textVariants, type Theme, type Tone } from "@/theme";
import { PlainText, type PlainTextProps } from "./primitives";

export type Ink = Tone | (typeof PLAIN_INKS)[number];

export interface TextProps extends PlainTextProps {
  readonly variant?: TextVariant;
  readonly ink?: Ink;
  readonly center?: boolean;
  /** For text in a cell that cannot grow, such as a calendar's: it scales only a little. */
  readonly fixed?: boolean;
}

const FIXED_SCALE = 1.15;
const MOST_SCALE = 2;
const SYSTEM_WEIGHTS = { regular: "400", semibold: "600", heavy: "700" } as const;

const PLAIN_INKS = ["main", "second", "faint", "onPrimary", "activeTab"] as const;

export const useInks = themedStyles(
  theme =>
    Object.fromEntries([
      ...PLAIN_INKS.map(ink => [ink, { color: theme[ink] }]),
      ...Object.entries(theme.tones).map(([tone, { text }]) => [tone, { color: text }]),
    ]) as Record<Ink, TextStyle>
);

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

// Without the minimum, a browser lets a long word push its neighbours off the screen.
const SHRINKS = { flexShrink: 1, minWidth: 0 };

const useStyles = themedStyles(theme => {
  const styles: Record<string, TextStyle> = { center: { textAlign: "center" } };
  for (const variant of Object.keys(textVariants) as TextVariant[]) {
    styles[variant] = { ...fontStyle(theme, variant), ...SHRINKS };
    styles[`${variant}Fixed`] = { ...fontStyle(theme, variant, FIXED_SCALE), ...SHRINKS };
  }
  return styles;
});

export function Text({
  variant = "body",
  ink = "main",
  center,
  fixed,
  style,
  ...props
}: TextProps): ReactElement {
  const styles = useStyles();
  const inks = useInks();
  return (
    <PlainText
      maxFontSizeMultiplier={fixed ? FIXED_SCALE : MOST_SCALE}
      style={[
        styles[fixed ? `${variant}Fixed` : variant],
        inks[ink],
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
}
