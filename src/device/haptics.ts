import { ImpactFeedbackStyle, impactAsync, selectionAsync } from "expo-haptics";

export type Haptic = "light" | "selection";

export function buzz(kind: Haptic): void {
  const done = kind === "light" ? impactAsync(ImpactFeedbackStyle.Light) : selectionAsync();
  // A phone without a motor rejects, and the tap should work all the same.
  done.catch(() => undefined);
}
