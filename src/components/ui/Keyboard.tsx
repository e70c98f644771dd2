import { createContext, type ReactElement, type ReactNode, use, useState } from "react";
import type { ScrollViewProps, ViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Room under the field being typed in, for its error. */
const FIELD_CLEARANCE = 48;

/** How much of a screen's footer shows above the open keyboard. */
const RaisedFooter = createContext(0);

/** The keyboard would hide a list's last rows, and an iPhone's number pad has no key to close it. */
export const listDismissMode: ScrollViewProps["keyboardDismissMode"] = "on-drag";

/** Shrinks to stay above the keyboard, which may cover the bottom inset. It must fill the window. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...props} />;
}

export interface WithFooterProps {
  /** It pads itself by the bottom inset. */
  readonly footer: ReactNode;
  readonly children: ReactNode;
}

/** Puts a footer under its children, and lifts it with the keyboard so that Save stays in reach. */
export function WithFooter({ footer, children }: WithFooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  return (
    <>
      <RaisedFooter value={footer ? Math.max(height - bottom, 0) : 0}>{children}</RaisedFooter>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

/** Scrolls the field being typed in clear of the keyboard, and of the footer on top of it. */
export function TypingScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={use(RaisedFooter) + FIELD_CLEARANCE} {...props} />;
}
