import { type ReactElement, useEffect } from "react";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { motionMs } from "@/theme";

export interface RingArcsProps {
  readonly size: number;
  readonly thickness: number;
  /** Each runs from the start to its `reach` (0 to 1), and is drawn over the ones before it. */
  readonly arcs: readonly { readonly reach: number; readonly color: string }[];
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function Arc({
  size,
  thickness,
  reach,
  color,
}: Omit<RingArcsProps, "arcs"> & RingArcsProps["arcs"][0]): ReactElement {
  const radius = (size - thickness) / 2;
  const length = 2 * Math.PI * radius;
  const shown = useSharedValue(reach);
  useEffect(() => shown.set(withTiming(reach, { duration: motionMs.settle })), [reach, shown]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - shown.get()) }));
  return (
    <AnimatedCircle
      cx={size / 2}
      cy={size / 2}
      r={radius}
      fill="none"
      stroke={color}
      strokeWidth={thickness}
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
    />
  );
}

export function RingArcs({ arcs, ...shape }: RingArcsProps): ReactElement {
  return (
    <Svg width={shape.size} height={shape.size}>
      {arcs.map((arc, place) => (
        <Arc key={place} {...shape} {...arc} />
      ))}
    </Svg>
  );
}
