import { getLocales } from "expo-localization";
import { type Language, LANGUAGES } from "@/lib/records/model";

// Older Android calls Indonesian "in".
const modernCode = (code: string | null): string | null => (code === "in" ? "id" : code);

/** The first of the device's languages that the app speaks. */
export function deviceLanguage(): Language {
  const codes = getLocales().map(locale => modernCode(locale.languageCode));
  return codes.flatMap(code => LANGUAGES.filter(language => language === code))[0] ?? "en";
}

/** The tag to format a language with: the device's own region for it, such as en-GB, if it has one. */
export function localeTag(language: Language): string {
  const own = getLocales().find(locale => modernCode(locale.languageCode) === language);
  // Chinese here is Simplified, whatever the region.
  const region = language === "zh" ? null : own?.regionCode;
  return region && /^([A-Z]{2}|\d{3})$/.test(region) ? `${language}-${region}` : language;
}

/** Follows the phone's region, as its owner's spreadsheet does, whatever the app's language. */
export function usesDecimalComma(): boolean {
  return getLocales()[0].decimalSeparator === ",";
}
