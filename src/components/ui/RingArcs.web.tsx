import type { ReactElement } from "react";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { motionMs } from "@/theme";
import type { RingArcsProps } from "./RingArcs";

export function RingArcs({ size, thickness, arcs }: RingArcsProps): ReactElement {
  const transition = useReducedMotion() ? "none" : `stroke-dashoffset ${motionMs.settle}ms`;
  return (
    <svg width={size} height={size} fill="none" strokeWidth={thickness}>
      {arcs.map(({ reach, color }, place) => (
        <circle
          key={place}
          cx="50%"
          cy="50%"
          r={(size - thickness) / 2}
          pathLength={100}
          stroke={color}
          strokeDasharray="101 101"
          style={{ strokeDashoffset: 101 * (1 - reach), transition }}
        />
      ))}
    </svg>
  );
}
