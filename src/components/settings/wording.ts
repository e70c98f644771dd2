import type { TFunction } from "i18next";
import type { Format } from "@/i18n/format";
import { BACKUP_LIMITS, MEGABYTE } from "@/lib/backup/format";
import type { Settings, Staff } from "@/lib/records/model";

const NAMES_SHOWN = 5;

/** The limits, as the messages name them. */
export const LIMIT_VALUES = {
  megabytes: BACKUP_LIMITS.bytes / MEGABYTE,
  files: BACKUP_LIMITS.entries,
};

export function someNames(people: readonly Staff[], t: TFunction, format: Format): string {
  const names = people.slice(0, NAMES_SHOWN).map(person => person.name);
  const count = people.length - names.length;
  return format.list(count > 0 ? [...names, t("common.andMore", { count })] : names);
}

/** Says "made", because a share sheet does not tell whether the file arrived anywhere. */
export function lastBackupText({ lastBackupAt }: Settings, t: TFunction, format: Format): string {
  return lastBackupAt
    ? t("backup.lastMade", { when: format.moment(lastBackupAt) })
    : t("backup.never");
}
