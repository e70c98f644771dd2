import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { useTranslation } from "@/hooks/useTranslation";

export function NoStaffYet(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView icon="users" title={t("staff.emptyTitle")} body={t("staff.emptyBody")}>
      <Button
        icon="user-plus"
        label={t("staff.add")}
        onPress={() => router.navigate("/staff/new")}
      />
    </EmptyView>
  );
}
