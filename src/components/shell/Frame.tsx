import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useColorScheme } from "react-native";
import { useStore } from "zustand";
import { View } from "@/components/ui/primitives";
import { matchSystemChrome } from "@/device/appearance";
import { useSettings } from "@/hooks/useSettings";
import { ThemeContext } from "@/hooks/useTheme";
import { TranslationContext } from "@/hooks/useTranslation";
import { remembering } from "@/i18n/setup";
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
  const { t } = useTranslation();
  const translation = useMemo(() => ({ t: remembering(t) }), [t]);
  const { canvas } = theme;
  useEffect(() => matchSystemChrome({ choice, canvas, language }), [choice, canvas, language]);
  return (
    <ThemeContext value={theme}>
      <TranslationContext value={translation}>
        <PhoneProviders>
          <View style={[styles.window, { backgroundColor: canvas }]}>
            <View role="main" style={styles.column}>
              <OverlayHost>{children}</OverlayHost>
              <ToastBanner />
            </View>
          </View>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        </PhoneProviders>
      </TranslationContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: measure.column },
});
