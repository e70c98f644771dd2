import { type CSSProperties, type ReactElement, type TouchEvent, useRef } from "react";
import { measure } from "@/theme";
import type { SwipeProps } from "./Swipe";

const FILL: CSSProperties = { display: "flex", flex: 1, flexDirection: "column", minHeight: 0 };

export function Swipe({ onStep, children }: SwipeProps): ReactElement {
  const start = useRef<{ clientX: number; clientY: number }>(undefined);
  const finish = ({ changedTouches }: TouchEvent): void => {
    const [from, to] = [start.current, changedTouches[0]];
    if (!from || !to) return;
    const across = to.clientX - from.clientX;
    const least = Math.max(measure.swipe, 2 * Math.abs(to.clientY - from.clientY));
    if (Math.abs(across) > least) onStep(across < 0 ? 1 : -1);
  };
  return (
    <div
      style={FILL}
      onTouchStart={({ touches }) => (start.current = touches[0])}
      onTouchEnd={finish}
    >
      {children}
    </div>
  );
}
