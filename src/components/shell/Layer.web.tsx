import {
  type CSSProperties,
  type ReactElement,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from "react";
import type { LayerProps } from "./Layer";

const FILL: CSSProperties = {
  position: "absolute",
  inset: 0,
  display: "flex",
  flexDirection: "column",
  outline: "none",
};

/** Also takes the keyboard's focus when it opens, and hands it back when it closes. */
export function Layer({ covered, children }: LayerProps): ReactElement {
  const layer = useRef<HTMLDivElement>(null);
  const [opener] = useState(() => document.activeElement);
  // Both make the browser restyle the whole page, so they wait until the sheet has been drawn.
  const isInert = useDeferredValue(covered) && covered;
  useEffect(() => {
    const timer = setTimeout(() => {
      if (!layer.current?.contains(document.activeElement)) layer.current?.focus();
    });
    return () => {
      clearTimeout(timer);
      // Not a text field, or the phone's keyboard would jump back up.
      if (opener instanceof HTMLButtonElement) opener.focus({ preventScroll: true });
    };
  }, [opener]);
  return (
    <div ref={layer} tabIndex={-1} inert={isInert} aria-hidden={covered} style={FILL}>
      {children}
    </div>
  );
}
