import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "@/components/ui/ActionRow";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { LANGUAGE_NAMES } from "@/i18n/languages";
import { type Language, LANGUAGES } from "@/lib/records/model";
import { present } from "@/store/overlays";
import { chooseShareLanguage } from "@/store/shareChoices";
import { useWording } from "./useWording";

const OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

/** The crew may not read the supervisor's language. */
export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { language } = useWording();
  const title = t("sharing.language");
  const choose = async (): Promise<void> => {
    const chosen = await present<Language>(close => (
      <Sheet title={title}>
        <ChipGroup wrap label={title} options={OPTIONS} value={language} onChange={close} />
      </Sheet>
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
