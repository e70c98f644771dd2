import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold";
import { DMSans_800ExtraBold } from "@expo-google-fonts/dm-sans/800ExtraBold";
import { NotoSansDevanagari_400Regular } from "@expo-google-fonts/noto-sans-devanagari/400Regular";
import { NotoSansDevanagari_600SemiBold } from "@expo-google-fonts/noto-sans-devanagari/600SemiBold";
import { NotoSansDevanagari_700Bold } from "@expo-google-fonts/noto-sans-devanagari/700Bold";
import { PlusJakartaSans_400Regular } from "@expo-google-fonts/plus-jakarta-sans/400Regular";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { PlusJakartaSans_800ExtraBold } from "@expo-google-fonts/plus-jakarta-sans/800ExtraBold";
import Feather from "@react-native-vector-icons/feather/fonts/Feather.ttf";
import type { Language } from "@/lib/records/model";
import { fontName, ICON_FONT, type Typeface, type Weight } from "@/theme";
import { loadFontFiles } from "./fontLoader";

const FILES: Record<Exclude<Typeface, "system">, Record<Weight, number>> = {
  DMSans: { regular: DMSans_400Regular, semibold: DMSans_600SemiBold, heavy: DMSans_800ExtraBold },
  Jakarta: {
    regular: PlusJakartaSans_400Regular,
    semibold: PlusJakartaSans_600SemiBold,
    heavy: PlusJakartaSans_800ExtraBold,
  },
  Devanagari: {
    regular: NotoSansDevanagari_400Regular,
    semibold: NotoSansDevanagari_600SemiBold,
    heavy: NotoSansDevanagari_700Bold,
  },
};

// DM Sans lacks most Vietnamese letters and these four scripts. A CJK font is 5 to 10 MB a weight.
const TYPEFACES: Partial<Record<Language, Typeface>> = {
  vi: "Jakarta",
  hi: "Devanagari",
  zh: "system",
  ja: "system",
  ko: "system",
};

/** Resolves even if it fails: the app still works with its icons missing. */
export function loadIcons(): Promise<void> {
  return loadFontFiles({ [ICON_FONT]: Feather }).catch(() => undefined);
}

/** Loads a language's typeface and names it. The system's stands in if that fails. */
export async function loadTypeface(language: Language): Promise<Typeface> {
  const typeface = TYPEFACES[language] ?? "DMSans";
  if (typeface === "system") return typeface;
  const weights = Object.entries(FILES[typeface]) as [Weight, number][];
  const files = Object.fromEntries(
    weights.map(([weight, file]) => [fontName(typeface, weight), file])
  );
  return loadFontFiles(files).then(
    () => typeface,
    () => "system"
  );
}
