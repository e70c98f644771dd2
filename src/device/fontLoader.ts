import { loadAsync } from "expo-font";

/** Takes each font's name and its bundled file. One that is already loaded is passed over. */
export function loadFontFiles(files: Record<string, number>): Promise<void> {
  return loadAsync(files);
}
