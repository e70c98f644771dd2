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

const MOST_REMEMBERED = 2000;

/** i18next works a text out afresh at every call, and a list asks for the same few in each row. */
export function remembering(t: TFunction): TFunction {
  const translate = t as unknown as (key: string, values?: object) => string;
  const texts = new Map<string, string>();
  return ((key: string, values?: object) => {
    const asked = values ? key + JSON.stringify(values) : key;
    let text = texts.get(asked);
    if (text === undefined) {
      if (texts.size >= MOST_REMEMBERED) texts.clear();
      texts.set(asked, (text = translate(key, values)));
    }
    return text;
  }) as unknown as TFunction;
}

/** Loads a language without switching the app to it. */
export async function loadTranslator(language: Language): Promise<TFunction> {
  const load = CATALOGUE_LOADERS[language];
  if (load && !i18n.hasResourceBundle(language, "translation")) {
    i18n.addResourceBundle(language, "translation", (await load()).default);
  }
  return i18n.getFixedT(language);
}
