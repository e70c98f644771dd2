import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AnnouncementForm } from "@/components/announcements/AnnouncementForm";
import { MissingPage } from "@/components/ui/MissingPage";
import { useRecords } from "@/hooks/useRecords";

export default function EditAnnouncementPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const announcement = useRecords(records => records.announcements.get(id));
  return announcement ? <AnnouncementForm key={id} saved={announcement} /> : <MissingPage />;
}
