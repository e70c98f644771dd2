import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import type { Staff } from "@/lib/records/model";
import { createNamer } from "@/lib/staff/namesakes";
import { useRecords } from "./useRecords";

type Namer = (person: Staff) => string;

// Every row asks, and the answer is the same for all of them.
let latest: { staff: readonly Staff[]; language: string; namer: Namer } | undefined;

function namerFor(staff: readonly Staff[], language: string, t: TFunction): Namer {
  if (latest?.staff !== staff || latest.language !== language) {
    latest = { staff, language, namer: createNamer(staff, role => t(`roles.${role}`)) };
  }
  return latest.namer;
}

/** Gives a person's name, with a hint if someone else has it too. */
export function useNamer(): Namer {
  const { t, i18n } = useTranslation();
  return namerFor(
    useRecords(records => records.staff.all()),
    i18n.language,
    t
  );
}
