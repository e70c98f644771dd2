import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AnnouncementDetail } from "@/components/announcements/AnnouncementDetail";
import { MissingPage } from "@/components/ui/MissingPage";
import { useRecords } from "@/hooks/useRecords";

export default function AnnouncementPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const announcement = useRecords(records => records.announcements.get(id));
  return announcement ? (
    <AnnouncementDetail key={id} announcement={announcement} />
  ) : (
    <MissingPage />
  );
}
