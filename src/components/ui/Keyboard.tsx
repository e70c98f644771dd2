import type { ReactElement } from "react";
import type { ScrollViewProps, ViewProps } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** Room under the field being typed in, for its error. */
const FIELD_CLEARANCE = 48;

/** Shrinks to stay above the keyboard. It must fill the window. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

/** Scrolls the field being typed in clear of the keyboard. */
export function TypingScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={FIELD_CLEARANCE} {...props} />;
}
