import { type ErrorBoundaryProps, router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { MessagePage } from "@/components/ui/MessagePage";
import { Frame } from "./Frame";

export function CrashPage({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const goHome = async (): Promise<void> => {
    await retry();
    router.replace("/");
  };
  return (
    <Frame>
      <MessagePage
        icon="alert-triangle"
        tone="caution"
        title={t("problems.crashTitle")}
        body={t("problems.crashBody")}
      >
        <Button icon="home" label={t("problems.goHome")} onPress={goHome} />
      </MessagePage>
    </Frame>
  );
}
