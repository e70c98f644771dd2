import { useWindowDimensions } from "react-native";
import { browserTextScale } from "@/device/appearance";

/** The window's width as if text were at its usual size. */
function useRoom(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * browserTextScale);
}

/** Whether text is so large for the screen that side-by-side parts should stack. */
export function useCramped(): boolean {
  return useRoom() < 300;
}

/** Whether the phone is small enough that a row should drop what it can spare. */
export function useNarrow(): boolean {
  return useRoom() < 360;
}
