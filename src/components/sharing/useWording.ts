import { useMemo } from "react";
import { useStore } from "zustand";
import { useSettings } from "@/hooks/useSettings";
import type { Wording } from "@/lib/sharing/wording";
import { shareChoices, wordingFor } from "@/store/shareChoices";

/** The language that schedules are shared in. */
export function useWording(): Wording {
  const own = useSettings().language;
  const language = useStore(shareChoices, choices => choices.language) ?? own;
  return useMemo(() => wordingFor(language), [language]);
}
