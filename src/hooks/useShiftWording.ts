import { useTranslation } from "react-i18next";
import { type ShiftWording, shiftWording } from "@/i18n/shiftWording";
import { useNamer } from "./useNamer";
import { useFormat } from "./useSettings";

export function useShiftWording(): ShiftWording {
  const { t } = useTranslation();
  return shiftWording(t, useFormat(), useNamer());
}
