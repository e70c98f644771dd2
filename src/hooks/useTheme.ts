import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { oncePerObject } from "@/lib/once";
import { palettes, type Theme } from "@/theme";

export const ThemeContext = createContext<Theme>({
  ...palettes.light,
  scheme: "light",
  typeface: "system",
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook that returns styles for the current theme, built once a theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T
): () => T {
  const sheetFor = oncePerObject((theme: Theme) => StyleSheet.create(build(theme)));
  return function useStyles() {
    "use no memo";
    return sheetFor(useTheme());
  };
}
