import { router } from "expo-router";
import type { ReactElement } from "react";
import { Card } from "@/components/ui/Card";
import type { Glyph } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Pill } from "@/components/ui/Pill";
import { RowContent } from "@/components/ui/RowContent";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import type { Announcement, AnnouncementType } from "@/lib/records/model";
import { dayOf } from "@/lib/time/days";
import type { Tone } from "@/theme";

export const TYPE_LOOKS: Record<AnnouncementType, { icon: Glyph; tone: Tone }> = {
  General: { icon: "message-square", tone: "accent" },
  Info: { icon: "info", tone: "neutral" },
  Reminder: { icon: "bell", tone: "caution" },
  Urgent: { icon: "alert-triangle", tone: "bad" },
};

export function AnnouncementRow({
  announcement,
}: {
  readonly announcement: Announcement;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, title, type, createdAt, isSample } = announcement;
  const typeName = t(`announcements.types.${type}`);
  const date = format.day(dayOf(new Date(createdAt)), "date");
  const urgent = type === "Urgent";
  return (
    <Card compact onPress={() => router.navigate(`/announcement/${id}`)}>
      <RowContent
        leading={<IconTile {...TYPE_LOOKS[type]} />}
        title={title}
        detail={urgent ? date : `${typeName} · ${date}`}
        sample={isSample}
        status={urgent && <Pill label={typeName} tone="bad" />}
      />
    </Card>
  );
}
