import type { ReactElement } from "react";
import { COUNT_ORDER } from "@/components/attendance/Counts";
import { StatusRing } from "@/components/attendance/StatusRing";
import { Card } from "@/components/ui/Card";
import { HStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { goToTab } from "@/hooks/navigation";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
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
      <StatusRing
        counts={COUNT_ORDER.map(status => [status, totals[status]])}
        figure={format.number(totals.Confirmed)}
        caption={`/ ${format.number(totals.Confirmed + totals.Scheduled + totals.Absent)}`}
      />
      {samplesLeftOut && (
        <Text variant="detail" ink="second">
          {t("home.samplesLeftOut")}
        </Text>
      )}
    </Card>
  );
}
