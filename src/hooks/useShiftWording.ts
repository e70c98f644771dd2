import { type ShiftWording, shiftWording } from "@/i18n/shiftWording";
import { useNamer } from "./useNamer";
import { useFormat } from "./useSettings";
import { useTranslation } from "./useTranslation";

export function useShiftWording(): ShiftWording {
  const { t } = useTranslation();
  return shiftWording(t, useFormat(), useNamer());
}
