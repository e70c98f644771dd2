// react-native-web's components each set up gesture, layout and hover handling, which these parts
// never use. Plain elements with its style sheet look the same, for far less work.
import { createElement, type CSSProperties, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { PlainTextProps, TapTargetProps, ViewProps } from "./primitives";

// In a browser, StyleSheet is also the function that turns styles into classes.
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

/** The browser has no use for these, and would take them for attributes. */
const PHONE_ONLY = new Set([
  "accessible",
  "accessibilityLanguage",
  "allowFontScaling",
  "maxFontSizeMultiplier",
]);

function element(tag: string, styles: unknown[], props: Record<string, unknown>): ReactElement {
  const [className, style] = resolve(styles);
  const attributes: Record<string, unknown> = { className, style };
  for (const name in props) {
    if (!PHONE_ONLY.has(name)) attributes[name === "testID" ? "data-testid" : name] = props[name];
  }
  return createElement(tag, attributes);
}

export function View({ style, ...props }: ViewProps): ReactElement {
  return element("div", [styles.view$raw, style], props);
}

export function PlainText({
  style,
  numberOfLines,
  selectable,
  ...props
}: PlainTextProps): ReactElement {
  const clamp =
    numberOfLines === 1 ? styles.oneLine : [styles.lines, { WebkitLineClamp: numberOfLines }];
  return element(
    props["aria-level"] ? `h${props["aria-level"]}` : "div",
    [styles.text$raw, numberOfLines ? clamp : null, selectable && styles.selectable, style],
    props
  );
}

/** The page's own style sheet dims it while it is pressed. */
export function TapTarget({ style, onPress, ...props }: TapTargetProps): ReactElement {
  return element("button", [styles.view$raw, styles.target, style], {
    ...props,
    type: "button",
    onClick: onPress,
  });
}

export function Photo({ uri }: { readonly uri: string }): ReactElement {
  return element("img", [styles.photo], { testID: "photo", src: uri, alt: "" });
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
