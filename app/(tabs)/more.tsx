import { router } from "expo-router";
import type { ReactElement } from "react";
import { SampleSettings } from "@/components/samples/SampleSettings";
import { BackupCard } from "@/components/settings/BackupCard";
import { DeleteAllCard } from "@/components/settings/DeleteAllCard";
import { Preferences } from "@/components/settings/Preferences";
import { ActionRow } from "@/components/ui/ActionRow";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useTranslation } from "@/hooks/useTranslation";
import app from "../../app.json";

export default function MoreTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.more")}>
      <ScrollBody>
        <Card>
          <ActionRow
            icon="bell"
            title={t("settings.announcements")}
            detail={t("settings.announcementsDetail")}
            onPress={() => router.push("/announcements")}
          />
        </Card>
        <SectionLabel>{t("settings.title")}</SectionLabel>
        <Preferences />
        <SectionLabel>{t("settings.data")}</SectionLabel>
        <BackupCard />
        <Card>
          <SampleSettings />
        </Card>
        <DeleteAllCard />
        <Text variant="detail" ink="second" center>
          {t("settings.version", { version: app.expo.version })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
