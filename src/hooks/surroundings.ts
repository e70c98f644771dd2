import type { TFunction } from "i18next";
import { createContext, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { browserTextScale } from "@/device/appearance";
import { type Format, formatFor } from "@/i18n/format";
import { i18n, remembering } from "@/i18n/setup";
import { settingsStore } from "@/store/settings";

/** What nearly every row reads. A subscription in each would cost more than drawing the row. */
interface Surroundings {
  readonly t: TFunction;
  readonly format: Format;
  /** The window's width as if text were at its usual size. */
  readonly room: number;
}

export const SurroundingsContext = createContext<Surroundings>({
  t: i18n.t,
  format: formatFor("en"),
  room: Infinity,
});

/** Called once, by the Frame, to fill the context. */
export function useLiveSurroundings(): Surroundings {
  const { t: translate } = useTranslation();
  const t = useMemo(() => remembering(translate), [translate]);
  const format = useStore(settingsStore, state => state.format);
  const { width, fontScale } = useWindowDimensions();
  const room = width / (fontScale * browserTextScale);
  return useMemo(() => ({ t, format, room }), [t, format, room]);
}
