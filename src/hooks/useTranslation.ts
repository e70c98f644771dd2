import type { TFunction } from "i18next";
import { createContext, use } from "react";
import { i18n } from "@/i18n/setup";

/** Filled by the Frame, which alone calls react-i18next's hook: it is too heavy for every row. */
export const TranslationContext = createContext<{ readonly t: TFunction }>({ t: i18n.t });

export function useTranslation(): { readonly t: TFunction } {
  return use(TranslationContext);
}
