import { router } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { Button } from "@/components/ui/Button";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { VStack } from "@/components/ui/Stack";
import { useRecords } from "@/hooks/useRecords";
import { useTranslation } from "@/hooks/useTranslation";
import { latestFirst } from "@/lib/operations/announcements";
import { AnnouncementRow } from "./AnnouncementRow";

const SHOWN = 3;

export function LatestAnnouncements(): ReactElement {
  const { t } = useTranslation();
  const all = useRecords(records => records.announcements.all());
  const latest = useMemo(() => latestFirst(all).slice(0, SHOWN), [all]);
  return (
    <VStack>
      <SectionLabel>{t("announcements.title")}</SectionLabel>
      {latest.map(announcement => (
        <AnnouncementRow key={announcement.id} announcement={announcement} />
      ))}
      {latest.length > 0 ? (
        <Button
          kind="quiet"
          small
          label={t("announcements.seeAll")}
          onPress={() => router.navigate("/announcements")}
        />
      ) : (
        <Button
          kind="secondary"
          icon="plus"
          label={t("announcements.add")}
          onPress={() => router.navigate("/announcement/new")}
        />
      )}
    </VStack>
  );
}
