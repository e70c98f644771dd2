import { router } from "expo-router";
import type { ReactElement } from "react";
import { GenerateSamplesButton } from "@/components/samples/GenerateSamplesButton";
import { RestoreButton } from "@/components/settings/RestoreButton";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyView } from "@/components/ui/EmptyView";
import { useTranslation } from "@/hooks/useTranslation";

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyView icon="users" title={t("home.welcomeTitle")} body={t("home.welcomeBody")}>
        <Button
          icon="user-plus"
          label={t("staff.add")}
          onPress={() => router.navigate("/staff/new")}
        />
        <GenerateSamplesButton />
        <RestoreButton />
      </EmptyView>
    </Card>
  );
}
