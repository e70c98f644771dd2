import type { ReactElement } from "react";
import { ActionRow } from "@/components/ui/ActionRow";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useFormat, useSettings } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { backUp } from "./backUp";
import { restore } from "./restore";
import { lastBackupText } from "./wording";

export function BackupCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const settings = useSettings();
  return (
    <Card>
      <Text variant="detail" ink="second">
        {t("backup.advice")}
      </Text>
      <ActionRow
        icon="upload"
        title={t("backup.action")}
        detail={lastBackupText(settings, t, format)}
        onPress={backUp}
      />
      <ActionRow
        icon="download"
        title={t("restore.action")}
        detail={t("restore.detail")}
        onPress={restore}
      />
    </Card>
  );
}
