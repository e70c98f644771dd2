import { createInstance, type TFunction } from "i18next";
import { initReactI18next } from "react-i18next";
import type { Language } from "@/lib/records/model";
import { en } from "./catalogues/en";
import { CATALOGUE_LOADERS } from "./languages";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  resources: { en: { translation: en } },
  // React shows text as text, and the PDF escapes where it builds its HTML.
  interpolation: { escapeValue: false },
});

/** Loads a language without switching the app to it. */
export async function loadTranslator(language: Language): Promise<TFunction> {
  const load = CATALOGUE_LOADERS[language];
  if (load && !i18n.hasResourceBundle(language, "translation")) {
    i18n.addResourceBundle(language, "translation", (await load()).default);
  }
  return i18n.getFixedT(language);
}
