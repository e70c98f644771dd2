import type { ReactElement } from "react";
import { AnnouncementForm } from "@/components/announcements/AnnouncementForm";

export default function NewAnnouncementPage(): ReactElement {
  return <AnnouncementForm />;
}
