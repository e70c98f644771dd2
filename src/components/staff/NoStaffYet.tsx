import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";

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
