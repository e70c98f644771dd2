import type { ReactElement } from "react";
import { ActionRow } from "@/components/ui/ActionRow";
import { Card } from "@/components/ui/Card";
import { withProgress } from "@/components/ui/withProgress";
import { useTranslation } from "@/hooks/useTranslation";
import { i18n } from "@/i18n/setup";
import { deleteAllData } from "@/store/backup";
import { present } from "@/store/overlays";
import { showError, showToast } from "@/store/toast";
import { DeleteAllDialog } from "./DeleteAllDialog";

async function askAndDelete(): Promise<void> {
  if (!(await present<boolean>(close => <DeleteAllDialog onAnswer={close} />))) return;
  try {
    await withProgress(i18n.t("deleteAll.working"), deleteAllData, { cancellable: false });
    showToast(i18n.t("deleteAll.done"));
  } catch {
    showError(i18n.t("deleteAll.failed"));
  }
}

export function DeleteAllCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ActionRow
        icon="trash-2"
        tone="bad"
        title={t("deleteAll.action")}
        detail={t("deleteAll.detail")}
        onPress={askAndDelete}
      />
    </Card>
  );
}
