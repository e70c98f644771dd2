import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { COUNT_ORDER, headCount, slicesOf } from "@/components/attendance/Counts";
import { STATUS_LOOK } from "@/components/attendance/statusLook";
import { Card } from "@/components/ui/Card";
import { Dot } from "@/components/ui/Dot";
import { Ring } from "@/components/ui/Ring";
import { HStack, VStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { goToTab } from "@/hooks/navigation";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useSettings";
import type { Overview } from "@/lib/attendance/overview";

export function TodayTotals({ overview }: { readonly overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const day = useToday();
  const { totals, today, samplesLeftOut } = overview;
  return (
    <Card testID="today-totals" onPress={() => goToTab(`/schedule?date=${day}&view=week`)}>
      <HStack spread wrap>
        <Text variant="strong">{t("home.todayTotals")}</Text>
        <Text variant="label" ink="second">
          {t("schedule.shifts", { count: today.length })}
        </Text>
      </HStack>
      <HStack gap="xl" wrap>
        <Ring slices={slicesOf(totals)}>
          <Text variant="title" fixed>
            {format.number(totals.Confirmed)}
          </Text>
          <Text variant="tag" ink="second" fixed>
            {`/ ${format.number(headCount(totals))}`}
          </Text>
        </Ring>
        <VStack style={styles.legend}>
          {COUNT_ORDER.map(status => (
            <HStack
              key={status}
              accessible
              role="group"
              aria-label={t("rollCall.count", {
                number: totals[status],
                status: t(`statuses.${status}`),
              })}
            >
              <Dot tone={STATUS_LOOK[status].tone} size={10} />
              <Text ink="second" style={styles.legend}>
                {t(`statuses.${status}`)}
              </Text>
              <Text variant="heading">{format.number(totals[status])}</Text>
            </HStack>
          ))}
        </VStack>
      </HStack>
      {samplesLeftOut && (
        <Text variant="detail" ink="second">
          {t("home.samplesLeftOut")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ legend: { flexGrow: 1 } });
