import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CheckList } from "@/components/operations/inventory/CheckList";
import { SEGMENTS } from "@/components/operations/looks";
import { PackingList } from "@/components/operations/packing/PackingList";
import { ReceiptList } from "@/components/operations/receiving/ReceiptList";
import { Screen } from "@/components/ui/Screen";
import { Segmented } from "@/components/ui/Segmented";
import { useTranslation } from "@/hooks/useTranslation";

export default function OperationsTab(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const segment = SEGMENTS.find(one => one === params.segment) ?? "receiving";
  return (
    <Screen
      title={t("tabs.operations")}
      toolbar={
        <Segmented
          label={t("tabs.operations")}
          options={SEGMENTS.map(value => ({ value, label: t(`operations.segments.${value}`) }))}
          value={segment}
          onChange={chosen => router.setParams({ segment: chosen, filter: undefined })}
        />
      }
    >
      {segment === "receiving" && <ReceiptList />}
      {segment === "inventory" && <CheckList />}
      {segment === "packing" && <PackingList />}
    </Screen>
  );
}
