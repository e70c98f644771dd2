import type { ComponentType, ReactElement } from "react";
import {
  type AccessibilityProps,
  Image,
  Text as NativeText,
  View as NativeView,
  type ViewProps as NativeViewProps,
  Pressable,
  StyleSheet,
  type TextProps,
} from "react-native";

// What the screens are made of. These take only the props that the browser's twins honour too.

type Spoken = Pick<
  AccessibilityProps,
  Extract<keyof AccessibilityProps, `aria-${string}`> | "role" | "accessible"
>;

export type ViewProps = Spoken & Pick<NativeViewProps, "style" | "testID" | "children">;

export type PlainTextProps = Spoken &
  Pick<
    TextProps,
    | "style"
    | "children"
    | "numberOfLines"
    | "selectable"
    | "allowFontScaling"
    | "maxFontSizeMultiplier"
  > & { readonly "aria-level"?: number };

export interface TapTargetProps extends ViewProps {
  readonly onPress: () => void;
  readonly disabled?: boolean;
  readonly accessibilityLanguage?: string;
}

export const View: ComponentType<ViewProps> = NativeView;

export const PlainText: ComponentType<PlainTextProps> = NativeText;

export function TapTarget({ style, ...props }: TapTargetProps): ReactElement {
  return <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

/** Covers its parent. */
export function Photo({ uri }: { readonly uri: string }): ReactElement {
  return (
    <Image testID="photo" source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
