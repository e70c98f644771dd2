import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

/** Whether the phone asks for less motion. */
export const useReducedMotion = create<boolean>(set => {
  void AccessibilityInfo.isReduceMotionEnabled().then(reduced => reduced && set(true));
  AccessibilityInfo.addEventListener("reduceMotionChanged", reduced => set(reduced));
  return false;
});
