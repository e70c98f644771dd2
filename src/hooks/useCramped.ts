import { useWindowDimensions } from "react-native";
import { browserTextScale } from "@/device/appearance";

/** Whether text is so large for the screen that side-by-side parts should stack. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * browserTextScale) < 300;
}
