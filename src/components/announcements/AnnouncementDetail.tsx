import type { ReactElement } from "react";
import { RecordActions } from "@/components/operations/RecordActions";
import { RecordCard } from "@/components/operations/RecordCard";
import { Button } from "@/components/ui/Button";
import { Pill } from "@/components/ui/Pill";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { announcementText, deleteAnnouncement } from "@/lib/operations/announcements";
import type { Announcement } from "@/lib/records/model";
import { shareText } from "@/store/share";
import { TYPE_LOOKS } from "./AnnouncementRow";

export function AnnouncementDetail({
  announcement,
}: {
  readonly announcement: Announcement;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, title, body, type } = announcement;
  const typeName = t(`announcements.types.${type}`);
  return (
    <Screen
      title={t("announcements.one")}
      sample={announcement.isSample}
      back="/announcements"
      actions={
        <RecordActions
          name={title}
          editPage={`/announcement/${id}/edit`}
          listPage="/announcements"
          remove={records => deleteAnnouncement(records, id)}
        />
      }
      footer={
        <Button
          icon="share-2"
          label={t("common.share")}
          onPress={() => shareText(announcementText(announcement, typeName))}
        />
      }
    >
      <ScrollBody>
        <RecordCard name={title} pill={<Pill {...TYPE_LOOKS[type]} label={typeName} />}>
          {body !== "" && <Text selectable>{body}</Text>}
          <Text variant="detail" ink="second">
            {format.moment(announcement.createdAt)}
          </Text>
        </RecordCard>
      </ScrollBody>
    </Screen>
  );
}
