export type Scheme = "light" | "dark";
export type Typeface = "DMSans" | "Jakarta" | "Devanagari" | "system";
export type Weight = "regular" | "semibold" | "heavy";
export type Tone = "good" | "caution" | "bad" | "neutral" | "accent" | "muted";

export interface ToneColors {
  /** Reaches 4.5:1 on every surface and on its own tint. */
  readonly text: string;
  /** For rings, bars and dots. */
  readonly solid: string;
  readonly tint: string;
}

export interface Palette {
  readonly canvas: string;
  readonly card: string;
  readonly raised: string;
  readonly border: string;
  /** Input borders, which must be seen in daylight: 3:1. */
  readonly outline: string;
  readonly track: string;
  readonly highlight: string;
  readonly scrim: string;
  readonly main: string;
  readonly second: string;
  readonly faint: string;
  readonly activeTab: string;
  readonly primary: readonly [string, string];
  /** Text on `primary`, and on any tone's `text` used as a fill. */
  readonly onPrimary: string;
  readonly tones: Readonly<Record<Tone, ToneColors>>;
  readonly shadows: { readonly card: string; readonly row: string; readonly floating: string };
}

export interface Theme extends Palette {
  readonly scheme: Scheme;
  readonly typeface: Typeface;
}

const lightTone = (text: string, solid: string): ToneColors => ({
  text,
  solid,
  tint: `${solid}18`,
});
const darkTone = (text: string, solid = text): ToneColors => ({ text, solid, tint: `${solid}2e` });

export const palettes: Record<Scheme, Palette> = {
  light: {
    canvas: "#e8e6e1",
    card: "#efedea",
    raised: "#f2f0ec",
    border: "#d8d5cd",
    outline: "#878278",
    track: "#d0ccc3",
    highlight: "#ffffffb3",
    scrim: "#00000066",
    main: "#2b2a28",
    second: "#5e5b54",
    faint: "#6b675f",
    activeTab: "#50607a",
    primary: ["#5b6d8a", "#4a5c78"],
    onPrimary: "#ffffff",
    tones: {
      good: lightTone("#1e7143", "#34c473"),
      caution: lightTone("#835b1d", "#d4973a"),
      bad: lightTone("#b42c2c", "#d45050"),
      neutral: lightTone("#3e667d", "#5a8fad"),
      accent: lightTone("#50607a", "#5b6d8a"),
      muted: lightTone("#5e5b54", "#878278"),
    },
    shadows: {
      card: "6px 6px 14px #a0988c52",
      row: "3px 3px 8px #a0988c47",
      floating: "0px 8px 24px #00000047",
    },
  },
  dark: {
    canvas: "#1c1a17",
    card: "#221f1c",
    raised: "#262320",
    border: "#322e28",
    outline: "#756f64",
    track: "#423d35",
    highlight: "#ffffff14",
    scrim: "#000000a6",
    main: "#ede9e3",
    second: "#a39d92",
    faint: "#90897d",
    activeTab: "#00d4ff",
    primary: ["#0099cc", "#00b4e6"],
    onPrimary: "#1c1a17",
    tones: {
      good: darkTone("#00e68a"),
      caution: darkTone("#ffb020"),
      bad: darkTone("#ff758c", "#ff4d6a"),
      neutral: darkTone("#00b4ff"),
      accent: darkTone("#1fb0e0", "#0099cc"),
      muted: darkTone("#b0aa9f", "#90897d"),
    },
    shadows: {
      card: "4px 4px 10px #00000073",
      row: "2px 2px 6px #00000059",
      floating: "0px 8px 24px #00000099",
    },
  },
};

export const space = {
  hair: 2,
  xs: 4,
  sm: 8,
  md: 12,
  gutter: 14,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;
export const corner = { xs: 6, sm: 10, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 } as const;

export const measure = {
  /** The least a thumb in a glove can hit. */
  target: 44,
  control: 48,
  header: 68,
  chip: 36,
  fab: 56,
  /** How far a finger travels before it counts as a swipe. */
  swipe: 60,
  /** What a list leaves free for the floating tab bar, above the bottom inset. */
  tabBarRoom: 100,
  /** The app is a centred column on a wide window. */
  column: 560,
} as const;

export const motionMs = { quick: 180, settle: 350 } as const;

export const textVariants = {
  display: { size: 28, weight: "heavy" },
  title: { size: 22, weight: "heavy" },
  figure: { size: 20, weight: "heavy" },
  heading: { size: 17, weight: "heavy" },
  strong: { size: 15, weight: "semibold" },
  body: { size: 15, weight: "regular" },
  row: { size: 14, weight: "semibold" },
  label: { size: 13, weight: "semibold" },
  detail: { size: 13, weight: "regular" },
  tag: { size: 11, weight: "semibold" },
  caption: { size: 11, weight: "regular" },
} as const satisfies Record<string, { size: number; weight: Weight }>;

export type TextVariant = keyof typeof textVariants;

export const ICON_FONT = "Feather";

export function fontName(typeface: Typeface, weight: Weight): string {
  return `${typeface}-${weight}`;
}
