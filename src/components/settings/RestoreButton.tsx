import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { useTranslation } from "@/hooks/useTranslation";
import { restore } from "./restore";

export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  return <Button kind="quiet" icon="download" label={t("restore.button")} onPress={restore} />;
}
