import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { useStore } from "zustand";
import { View } from "@/components/ui/primitives";
import { matchSystemChrome } from "@/device/appearance";
import { SurroundingsContext, useLiveSurroundings } from "@/hooks/surroundings";
import { useSettings } from "@/hooks/useSettings";
import { ThemeContext } from "@/hooks/useTheme";
import { settingsStore } from "@/store/settings";
import { measure, palettes, type Scheme } from "@/theme";
import { OverlayHost } from "./OverlayHost";
import { PhoneProviders } from "./PhoneProviders";
import { ToastBanner } from "./ToastBanner";

/** The theme, the words, the centred column, and whatever floats over the screens. */
export function Frame({ children }: { readonly children: ReactNode }): ReactElement {
  const { theme: choice, language } = useSettings();
  const typeface = useStore(settingsStore, state => state.typeface);
  const system: Scheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? system : choice;
  const theme = useMemo(() => ({ ...palettes[scheme], scheme, typeface }), [scheme, typeface]);
  const surroundings = useLiveSurroundings();
  const { canvas } = theme;
  useEffect(() => matchSystemChrome({ choice, canvas, language }), [choice, canvas, language]);
  return (
    <ThemeContext value={theme}>
      <SurroundingsContext value={surroundings}>
        <PhoneProviders>
          <View style={[styles.window, { backgroundColor: canvas }]}>
            <View role="main" style={styles.column}>
              <OverlayHost>{children}</OverlayHost>
              <ToastBanner />
            </View>
          </View>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        </PhoneProviders>
      </SurroundingsContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: measure.column },
});
