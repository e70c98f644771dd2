import type { ReactElement } from "react";
import { LanguageSheet } from "@/components/settings/LanguageSheet";
import { ActionRow } from "@/components/ui/ActionRow";
import { Text } from "@/components/ui/Text";
import { useTranslation } from "@/hooks/useTranslation";
import { LANGUAGE_NAMES } from "@/i18n/languages";
import type { Language } from "@/lib/records/model";
import { present } from "@/store/overlays";
import { chooseShareLanguage } from "@/store/shareChoices";
import { useWording } from "./useWording";

/** The crew may not read the supervisor's language. */
export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { language } = useWording();
  const title = t("sharing.language");
  const choose = async (): Promise<void> => {
    const chosen = await present<Language>(close => (
      <LanguageSheet title={title} value={language} onPick={close} />
    ));
    if (chosen) await chooseShareLanguage(chosen);
  };
  return (
    <ActionRow
      title={title}
      status={
        <Text variant="row" ink="accent">
          {LANGUAGE_NAMES[language]}
        </Text>
      }
      onPress={choose}
    />
  );
}
