import { createContext, use } from "react";
import { StyleSheet } from "react-native";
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
  const sheets = new WeakMap<Theme, T>();
  const sheetFor = (theme: Theme): T => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    "use no memo";
    return sheetFor(useTheme());
  };
}
