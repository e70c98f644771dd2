import type { ReactElement } from "react";
import { useStore } from "zustand";
import { VStack } from "@/components/ui/Stack";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useTranslation } from "@/hooks/useTranslation";
import { shareChoices } from "@/store/shareChoices";
import { LanguageRow } from "./LanguageRow";

export function PdfChoices(): ReactElement {
  const { t } = useTranslation();
  return (
    <VStack gap="none">
      <LanguageRow />
      <SwitchRow
        title={t("sharing.statuses")}
        detail={t("sharing.statusesDetail")}
        value={useStore(shareChoices, choices => choices.statuses)}
        onChange={statuses => shareChoices.setState({ statuses })}
      />
    </VStack>
  );
}
