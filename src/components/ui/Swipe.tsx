import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { measure } from "@/theme";

export interface SwipeProps {
  /** 1 for a swipe to the left, which brings what comes next. */
  readonly onStep: (step: -1 | 1) => void;
  readonly children: ReactNode;
}

export function Swipe({ onStep, children }: SwipeProps): ReactElement {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-24, 24])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) > measure.swipe) onStep(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={pan}>
      <View style={styles.fill} collapsable={false}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
