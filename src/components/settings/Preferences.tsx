import type { ReactElement } from "react";
import { ActionRow } from "@/components/ui/ActionRow";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { RowContent } from "@/components/ui/RowContent";
import { Segmented } from "@/components/ui/Segmented";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useSettings } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { LANGUAGE_NAMES } from "@/i18n/languages";
import { type Language, THEME_CHOICES } from "@/lib/records/model";
import { present } from "@/store/overlays";
import { changeSettings } from "@/store/settings";
import { LanguageSheet } from "./LanguageSheet";

async function chooseLanguage(): Promise<void> {
  const language = await present<Language>(close => <LanguageSheet onPick={close} />);
  if (language) await changeSettings({ language });
}

export function Preferences(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <Card>
      <ActionRow
        icon="globe"
        title={t("settings.language")}
        detail={LANGUAGE_NAMES[settings.language]}
        onPress={chooseLanguage}
      />
      <RowContent leading={<IconTile icon="moon" />} title={t("settings.theme")} />
      <Segmented
        label={t("settings.theme")}
        options={THEME_CHOICES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
        value={settings.theme}
        onChange={theme => void changeSettings({ theme })}
      />
      <SwitchRow
        leading={<IconTile icon="bar-chart-2" />}
        title={t("settings.analytics")}
        detail={t("settings.analyticsDetail")}
        value={settings.analyticsOptIn}
        onChange={analyticsOptIn => void changeSettings({ analyticsOptIn })}
      />
    </Card>
  );
}
