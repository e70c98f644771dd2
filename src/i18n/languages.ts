import type { Language } from "@/lib/records/model";

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  vi: "Tiếng Việt",
  zh: "简体中文",
  fr: "Français",
  hi: "हिन्दी",
  id: "Bahasa Indonesia",
  ja: "日本語",
  ko: "한국어",
  ms: "Bahasa Melayu",
  es: "Español",
};

/** Each catalogue but English loads only when it is needed. */
export const CATALOGUE_LOADERS: Partial<Record<Language, () => Promise<{ default: object }>>> = {
  vi: () => import("./catalogues/vi.json"),
  zh: () => import("./catalogues/zh.json"),
  fr: () => import("./catalogues/fr.json"),
  hi: () => import("./catalogues/hi.json"),
  id: () => import("./catalogues/id.json"),
  ja: () => import("./catalogues/ja.json"),
  ko: () => import("./catalogues/ko.json"),
  ms: () => import("./catalogues/ms.json"),
  es: () => import("./catalogues/es.json"),
};
