import type { ReactElement } from "react";
import { goToTab } from "@/hooks/navigation";
import { useTranslation } from "@/hooks/useTranslation";
import { Button } from "./Button";
import { MessagePage } from "./MessagePage";

/** For an unknown id, a bad date or a wrong link. */
export function MissingPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessagePage icon="compass" title={t("problems.missingTitle")} body={t("problems.missingBody")}>
      <Button icon="home" label={t("problems.goHome")} onPress={() => goToTab("/")} />
    </MessagePage>
  );
}
