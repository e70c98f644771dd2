import type { ReactElement } from "react";
import { Icon } from "@/components/ui/Icon";
import { Sheet } from "@/components/ui/Sheet";
import { VStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useSettings } from "@/hooks/useSettings";
import { ThemeContext, themedStyles, useTheme } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { LANGUAGE_NAMES } from "@/i18n/languages";
import { type Language, LANGUAGES } from "@/lib/records/model";
import { corner, measure, space } from "@/theme";

interface Props {
  readonly title?: string;
  /** The app's language, unless another is being chosen. */
  readonly value?: Language;
  readonly onPick: (language: Language) => void;
}

export function LanguageSheet({ title, value, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const own = useSettings().language;
  const current = value ?? own;
  const heading = title ?? t("settings.language");
  // Only the system's typeface has the letters of all ten names.
  const anyScript = { ...useTheme(), typeface: "system" } as const;
  return (
    <Sheet title={heading}>
      <ThemeContext value={anyScript}>
        <VStack gap="none" role="radiogroup" aria-label={heading}>
          {LANGUAGES.map(language => (
            <Touchable
              key={language}
              role="radio"
              aria-checked={language === current}
              accessibilityLanguage={language}
              haptic="selection"
              onPress={() => onPick(language)}
              style={[styles.row, language === current && styles.chosen]}
            >
              <Text variant={language === current ? "strong" : "body"}>
                {LANGUAGE_NAMES[language]}
              </Text>
              {language === current && <Icon name="check" ink="accent" />}
            </Touchable>
          ))}
        </VStack>
      </ThemeContext>
    </Sheet>
  );
}

const useStyles = themedStyles(theme => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: measure.control,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
  },
  chosen: { backgroundColor: theme.tones.accent.tint },
}));
