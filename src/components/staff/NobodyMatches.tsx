import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { useTranslation } from "@/hooks/useTranslation";

export function NobodyMatches({ onReset }: { readonly onReset: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView icon="search" title={t("staff.noMatchTitle")} body={t("staff.noMatchBody")}>
      <Button kind="secondary" label={t("staff.showEveryone")} onPress={onReset} />
    </EmptyView>
  );
}
