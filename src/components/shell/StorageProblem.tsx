import type { ReactElement } from "react";
import { RestoreButton } from "@/components/settings/RestoreButton";
import { Button } from "@/components/ui/Button";
import { MessagePage } from "@/components/ui/MessagePage";
import { useTranslation } from "@/hooks/useTranslation";
import { openRecords } from "@/store/lifecycle";

export function StorageProblem({
  status,
}: {
  readonly status: "otherTab" | "damaged" | "newer";
}): ReactElement {
  const { t } = useTranslation();
  return (
    <MessagePage
      icon={status === "otherTab" ? "copy" : "alert-triangle"}
      tone="caution"
      title={t(`problems.${status}Title`)}
      body={t(`problems.${status}Body`)}
    >
      {status === "damaged" && (
        <>
          <Button icon="refresh-cw" label={t("problems.tryAgain")} onPress={openRecords} />
          <RestoreButton />
        </>
      )}
    </MessagePage>
  );
}
