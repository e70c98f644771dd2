import type { ReactElement } from "react";
import type { WithFooterProps } from "./Keyboard";

// A browser keeps the focused field in view by itself.
export { View as AboveKeyboard, ScrollView as TypingScrollView } from "react-native";

/** Here "on-drag" would take the focus away at every scroll, even one that typing causes. */
export const listDismissMode = "none";

export function WithFooter({ footer, children }: WithFooterProps): ReactElement {
  return (
    <>
      {children}
      {footer}
    </>
  );
}
