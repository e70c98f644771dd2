import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader say a text when it appears. A phone does not do that for role="alert". */
export function useSpoken(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
