import { type Href, router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { useTranslation } from "@/hooks/useTranslation";

export function NoItems({ editPage }: { readonly editPage: Href | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView icon="list" title={t("operations.noItems")}>
      {editPage && (
        <Button
          kind="secondary"
          icon="plus"
          label={t("operations.addItem")}
          onPress={() => router.navigate(editPage)}
        />
      )}
    </EmptyView>
  );
}
