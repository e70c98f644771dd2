import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import Animated, { FadeIn, FadeInDown, FadeInUp } from "react-native-reanimated";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { motionMs } from "@/theme";

export interface AppearProps extends ViewProps {
  readonly from?: "below" | "above" | "nowhere";
}

const ENTRANCES = { below: FadeInDown, above: FadeInUp, nowhere: FadeIn };

/** Fades in when it mounts. Reanimated skips this when the phone asks for less motion. */
export function Appear({ from = "nowhere", ...props }: AppearProps): ReactElement {
  return <Animated.View entering={ENTRANCES[from].duration(motionMs.quick)} {...props} />;
}

/** Glides to each new width. */
export function Stretch({ style, ...props }: ViewProps): ReactElement {
  const transitionDuration = useReducedMotion() ? 0 : motionMs.settle;
  return (
    <Animated.View
      style={[style, { transitionProperty: "width", transitionDuration }]}
      {...props}
    />
  );
}
