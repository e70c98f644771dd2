import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Schedule, VIEWS } from "@/components/schedule/Schedule";
import { Button } from "@/components/ui/Button";
import { MessagePage } from "@/components/ui/MessagePage";
import { useTranslation } from "react-i18next";
import { useToday } from "@/hooks/useClock";
import { isDay } from "@/lib/time/days";

export default function ScheduleTab(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { date = today, view } = useLocalSearchParams<{ date?: string; view?: string }>();
  if (!isDay(date)) {
    return (
      <MessagePage icon="compass" title={t("problems.missingTitle")} body={t("schedule.badDate")}>
        <Button
          icon="calendar"
          label={t("common.today")}
          onPress={() => router.setParams({ date: today })}
        />
      </MessagePage>
    );
  }
  return (
    <Schedule
      date={date}
      view={VIEWS.find(one => one === view) ?? "week"}
      onChange={next => router.setParams(next)}
    />
  );
}
