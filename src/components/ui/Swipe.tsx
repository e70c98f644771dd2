import type { ReactElement, ReactNode } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { measure } from "@/theme";
import { VStack } from "./Stack";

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
      <VStack grow collapsable={false}>
        {children}
      </VStack>
    </GestureDetector>
  );
}
