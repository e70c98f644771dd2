import type { ReactElement } from "react";
import { Schedule, VIEWS } from "@/components/schedule/Schedule";
import { Button } from "@/components/ui/Button";
import { MessagePage } from "@/components/ui/MessagePage";
import { useToday } from "@/hooks/useClock";
import { useRouteState } from "@/hooks/useRouteState";
import { useTranslation } from "@/hooks/useTranslation";
import { isDay } from "@/lib/time/days";

export default function ScheduleTab(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [{ date = today, view }, change] = useRouteState();
  if (!isDay(date)) {
    return (
      <MessagePage icon="compass" title={t("problems.missingTitle")} body={t("schedule.badDate")}>
        <Button icon="calendar" label={t("common.today")} onPress={() => change({ date: today })} />
      </MessagePage>
    );
  }
  return (
    <Schedule date={date} view={VIEWS.find(one => one === view) ?? "week"} onChange={change} />
  );
}
