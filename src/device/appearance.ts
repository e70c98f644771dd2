import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import type { Language, ThemeChoice } from "@/lib/records/model";

/** A phone scales text itself; only a browser needs the app to do it. */
export const browserTextScale = 1;

/** Makes what the system draws (keyboard, share sheet, window) match the app. */
export function matchSystemChrome(look: {
  choice: ThemeChoice;
  canvas: string;
  language: Language;
}): void {
  Appearance.setColorScheme(look.choice === "system" ? "unspecified" : look.choice);
  void setBackgroundColorAsync(look.canvas);
}
