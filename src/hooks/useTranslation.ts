import type { TFunction } from "i18next";
import { use } from "react";
import { SurroundingsContext } from "./surroundings";

export function useTranslation(): { readonly t: TFunction } {
  return use(SurroundingsContext);
}
