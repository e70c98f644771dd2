import { type ReactElement, useMemo } from "react";
import { AnnouncementRow } from "@/components/announcements/AnnouncementRow";
import { FilteredList } from "@/components/operations/FilteredList";
import { useListFilter } from "@/components/operations/useListFilter";
import { Screen } from "@/components/ui/Screen";
import { useRecords } from "@/hooks/useRecords";
import { useTranslation } from "@/hooks/useTranslation";
import { latestFirst } from "@/lib/operations/announcements";
import { ANNOUNCEMENT_TYPES } from "@/lib/records/model";

export default function AnnouncementsPage(): ReactElement {
  const { t } = useTranslation();
  const { chosen: type, ...filtering } = useListFilter(ANNOUNCEMENT_TYPES, one =>
    t(`announcements.types.${one}`)
  );
  const table = useRecords(records => records.announcements);
  const shown = useMemo(
    () => latestFirst(type ? table.by("type", type) : table.all()),
    [table, type]
  );
  return (
    <Screen title={t("announcements.title")} back="/more">
      <FilteredList
        {...filtering}
        subject="announcements"
        icon="message-square"
        addPage="/announcement/new"
        filterLabel={t("announcements.type")}
        blank={table.size === 0}
        items={shown}
        renderRow={announcement => <AnnouncementRow announcement={announcement} />}
      />
    </Screen>
  );
}
