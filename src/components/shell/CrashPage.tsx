import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { MessagePage } from "@/components/ui/MessagePage";
import { goToTab } from "@/hooks/navigation";
import { useTranslation } from "@/hooks/useTranslation";
import { Frame } from "./Frame";

/** Takes the place of one screen. The tabs and the other screens go on working around it. */
export function CrashPage({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const goHome = async (): Promise<void> => {
    await retry();
    goToTab("/");
  };
  return (
    <MessagePage
      icon="alert-triangle"
      tone="caution"
      title={t("problems.crashTitle")}
      body={t("problems.crashBody")}
    >
      <Button icon="home" label={t("problems.goHome")} onPress={goHome} />
      <Button kind="secondary" icon="refresh-cw" label={t("problems.tryAgain")} onPress={retry} />
    </MessagePage>
  );
}

/** For a crash outside every screen, which takes the frame down with it. */
export function FramedCrashPage(props: ErrorBoundaryProps): ReactElement {
  return (
    <Frame>
      <CrashPage {...props} />
    </Frame>
  );
}
