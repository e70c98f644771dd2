import type { Language, ThemeChoice } from "@/lib/records/model";

/** react-native-web sizes text in pixels, which would ignore the browser's font size setting. */
export const browserTextScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function matchSystemChrome({
  choice,
  language,
}: {
  choice: ThemeChoice;
  language: Language;
}): void {
  const scheme = choice === "system" ? "" : choice;
  document.documentElement.style.colorScheme = scheme;
  document.documentElement.lang = language === "zh" ? "zh-Hans" : language;
  // Read by public/index.html before the app loads.
  localStorage.setItem("colorScheme", scheme);
}
