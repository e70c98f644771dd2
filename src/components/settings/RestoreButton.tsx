import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { restore } from "./restore";

export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  return <Button kind="quiet" icon="download" label={t("restore.button")} onPress={restore} />;
}
