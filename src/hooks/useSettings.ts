import { use } from "react";
import { useStore } from "zustand";
import type { Format } from "@/i18n/format";
import type { Settings } from "@/lib/records/model";
import { settingsStore } from "@/store/settings";
import { SurroundingsContext } from "./surroundings";

export function useSettings(): Settings {
  return useStore(settingsStore, state => state.settings);
}

export function useFormat(): Format {
  return use(SurroundingsContext).format;
}
