import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { buzz, type Haptic } from "@/device/haptics";
import { TapTarget, type TapTargetProps } from "./primitives";

export interface TouchableProps extends TapTargetProps {
  readonly haptic?: Haptic;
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
    <TapTarget
      role={role}
      disabled={disabled}
      onPress={() => {
        buzz(haptic);
        onPress();
      }}
      style={[style, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });
