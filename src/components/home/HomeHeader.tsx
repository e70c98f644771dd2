import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { VStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useNow, useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { MINUTES_A_DAY } from "@/lib/time/clockTime";
import { space } from "@/theme";

function greetingAt(hour: number): "morning" | "afternoon" | "evening" {
  if (hour < 4 || hour >= 18) return "evening";
  return hour < 12 ? "morning" : "afternoon";
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const hour = (useNow() % MINUTES_A_DAY) / 60;
  return (
    <VStack gap="none" style={styles.header}>
      <Text variant="label" ink="accent">
        {t(`home.${greetingAt(hour)}`)}
      </Text>
      <Text role="heading" aria-level={1} variant="display" fixed>
        {t("common.today")}
      </Text>
      <Text variant="detail" ink="second">
        {useFormat().day(useToday(), "long")}
      </Text>
    </VStack>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.xs, paddingTop: space.md } });
