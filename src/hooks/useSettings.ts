import { useStore } from "zustand";
import type { Format } from "@/i18n/format";
import type { Settings } from "@/lib/records/model";
import { settingsStore } from "@/store/settings";

export function useSettings(): Settings {
  return useStore(settingsStore, state => state.settings);
}

export function useFormat(): Format {
  return useStore(settingsStore, state => state.format);
}
