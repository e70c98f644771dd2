import type { ReactElement, ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { buzz, type Haptic } from "@/device/haptics";

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  readonly onPress: () => void;
  readonly haptic?: Haptic;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** Everything that can be tapped: it dims when pressed, and the phone answers with a tick. */
export function Touchable({
  onPress,
  haptic = "light",
  role = "button",
  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => {
        buzz(haptic);
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
