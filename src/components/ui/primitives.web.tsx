// react-native-web's components each set up gesture, layout and hover handling, which these parts
// never use. Its createElement gives the same styles and ARIA without that work.
import type { CSSProperties, ReactElement } from "react";
import { StyleSheet } from "react-native";
import createElement from "react-native-web/dist/exports/createElement";
import type { PlainTextProps, TapTargetProps, ViewProps } from "./primitives";

/** The browser has no use for these, and would take them for attributes. */
const PHONE_ONLY = {
  accessible: undefined,
  accessibilityLanguage: undefined,
  allowFontScaling: undefined,
  maxFontSizeMultiplier: undefined,
};

export function View({ style, ...props }: ViewProps): ReactElement {
  return createElement("div", { ...props, accessible: undefined, style: [styles.view$raw, style] });
}

export function PlainText({
  style,
  numberOfLines,
  selectable,
  ...props
}: PlainTextProps): ReactElement {
  const clamp =
    numberOfLines === 1 ? styles.oneLine : [styles.lines, { WebkitLineClamp: numberOfLines }];
  return createElement("div", {
    ...props,
    ...PHONE_ONLY,
    style: [styles.text$raw, numberOfLines && clamp, selectable && styles.selectable, style],
  });
}

/** The page's own style sheet dims it while it is pressed. */
export function TapTarget({ style, onPress, ...props }: TapTargetProps): ReactElement {
  return createElement("button", {
    ...props,
    ...PHONE_ONLY,
    onClick: onPress,
    style: [styles.view$raw, styles.target, style],
  });
}

export function Photo({ uri }: { readonly uri: string }): ReactElement {
  return createElement("img", { testID: "photo", src: uri, alt: "", style: styles.photo });
}

const RESET = { margin: 0, padding: 0, border: "0 solid", position: "relative" } as const;

// A name that ends in $raw becomes one class, which every other style overrides.
const CSS = {
  view$raw: {
    ...RESET,
    display: "flex",
    flexDirection: "column",
    flexShrink: 0,
    alignItems: "stretch",
    alignContent: "flex-start",
    minWidth: 0,
    minHeight: 0,
    boxSizing: "border-box",
    backgroundColor: "transparent",
  },
  text$raw: {
    ...RESET,
    boxSizing: "border-box",
    font: "14px System",
    textAlign: "start",
    whiteSpace: "pre-wrap",
    overflowWrap: "break-word",
    // Each text finds its own direction, as a name in Arabic needs.
    unicodeBidi: "plaintext",
  },
  oneLine: { maxWidth: "100%", overflow: "hidden", textOverflow: "ellipsis", whiteSpace: "nowrap" },
  lines: { display: "-webkit-box", WebkitBoxOrient: "vertical", overflow: "clip" },
  selectable: { userSelect: "text" },
  target: { cursor: "pointer", touchAction: "manipulation" },
  photo: { position: "absolute", width: "100%", height: "100%", objectFit: "cover" },
} satisfies Record<string, CSSProperties>;

const styles = StyleSheet.create(CSS as Record<keyof typeof CSS, object>);
