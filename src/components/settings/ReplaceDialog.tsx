import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Notice } from "@/components/ui/Notice";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import type { CheckedBackup } from "@/lib/backup/read";
import { BackupCounts } from "./BackupCounts";
import { someNames } from "./wording";

interface Props {
  readonly backup: CheckedBackup;
  readonly onAnswer: (replace: boolean) => void;
}

export function ReplaceDialog({ backup, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { withoutPhoto } = backup;
  return (
    <Dialog
      title={t("restore.question")}
      body={t("restore.madeAt", { when: format.moment(backup.exportedAt) })}
      buttons={
        <>
          <Button kind="danger" label={t("restore.replace")} onPress={() => onAnswer(true)} />
          <Button kind="secondary" label={t("common.cancel")} onPress={() => onAnswer(false)} />
        </>
      }
    >
      <BackupCounts backup={backup} />
      {withoutPhoto.length > 0 && (
        <Notice
          tone="caution"
          text={t("restore.photosLost", {
            count: withoutPhoto.length,
            names: someNames(withoutPhoto, t, format),
          })}
        />
      )}
    </Dialog>
  );
}
