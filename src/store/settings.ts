import { create } from "zustand";
import { loadIcons, loadTypeface } from "@/device/fonts";
import { newId } from "@/device/ids";
import { deviceLanguage, localeTag } from "@/device/locale";
import { type Format, formatFor } from "@/i18n/format";
import { i18n, loadTranslator } from "@/i18n/setup";
import type { Language, Settings } from "@/lib/records/model";
import type { Typeface } from "@/theme";
import { inTurn, repository } from "./queue";
import { showError } from "./toast";

interface SettingsState {
  readonly settings: Settings;
  readonly format: Format;
  readonly typeface: Typeface;
}

export function firstRunSettings(): Settings {
  return { language: deviceLanguage(), theme: "system", analyticsOptIn: false, installId: newId() };
}

export const settingsStore = create<SettingsState>(() => ({
  settings: firstRunSettings(),
  format: formatFor("en"),
  typeface: "system",
}));

/** Loads a language's words and fonts, and names its typeface. */
export async function loadLanguage(language: Language): Promise<Typeface> {
  // English stands in for a catalogue that does not load.
  const words = loadTranslator(language).catch(() => undefined);
  const [typeface] = await Promise.all([loadTypeface(language), loadIcons(), words]);
  return typeface;
}

/** Shows stored settings, once their language is in. */
export async function applySettings(settings: Settings): Promise<void> {
  const typeface = await loadLanguage(settings.language);
  if (i18n.language !== settings.language) await i18n.changeLanguage(settings.language);
  settingsStore.setState({ settings, typeface, format: formatFor(localeTag(settings.language)) });
}

/** Resolves to whether it was saved. */
export function changeSettings(patch: Partial<Settings>): Promise<boolean> {
  return inTurn(async () => {
    const settings = { ...settingsStore.getState().settings, ...patch };
    try {
      await repository.saveSettings(settings);
    } catch {
      showError(i18n.t("errors.saveFailed"));
      return false;
    }
    await applySettings(settings);
    return true;
  });
}
