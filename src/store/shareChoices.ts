import { create } from "zustand";
import { localeTag } from "@/device/locale";
import { formatFor } from "@/i18n/format";
import { i18n, loadTranslator } from "@/i18n/setup";
import type { Language } from "@/lib/records/model";
import type { Wording } from "@/lib/sharing/wording";
import { settingsStore } from "./settings";
import { showError } from "./toast";

interface ShareChoices {
  /** Null follows the app's language. */
  readonly language: Language | null;
  readonly statuses: boolean;
}

/** Kept while the app runs, so that sharing again costs no more taps. */
export const shareChoices = create<ShareChoices>(() => ({ language: null, statuses: true }));

/** For the app's language or a chosen one, whose words are loaded by then. */
export function wordingFor(language: Language): Wording {
  return { language, t: i18n.getFixedT(language), format: formatFor(localeTag(language)) };
}

export function currentWording(): Wording {
  return wordingFor(shareChoices.getState().language ?? settingsStore.getState().settings.language);
}

export async function chooseShareLanguage(language: Language): Promise<void> {
  try {
    await loadTranslator(language);
  } catch {
    return showError(i18n.t("errors.loadFailed"));
  }
  const followsApp = language === settingsStore.getState().settings.language;
  shareChoices.setState({ language: followsApp ? null : language });
}
