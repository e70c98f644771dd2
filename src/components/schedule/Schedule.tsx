import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { shareWeek } from "@/components/sharing/shareSchedule";
import { Button } from "@/components/ui/Button";
import { Fab } from "@/components/ui/Fab";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Segmented } from "@/components/ui/Segmented";
import { Swipe } from "@/components/ui/Swipe";
import { useToday } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import { useTranslation } from "@/hooks/useTranslation";
import { countShifts } from "@/lib/schedule/shifts";
import { type Day, monthOf, plusDays, plusMonths, weekOf } from "@/lib/time/days";
import { Agenda } from "./Agenda";
import { CalendarCard } from "./CalendarCard";
import { EmptyWeek } from "./EmptyWeek";
import { PeopleGrid } from "./PeopleGrid";
import { showWeekMenu } from "./weekMenu";

export const VIEWS = ["week", "people", "month"] as const;
export type ScheduleView = (typeof VIEWS)[number];

interface Props {
  readonly date: Day;
  readonly view: ScheduleView;
  readonly onChange: (next: { date?: Day; view?: ScheduleView }) => void;
}

export function Schedule({ date, view, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  // A tap on the date strip narrows the week to that day.
  const [narrowedTo, setNarrowedTo] = useState<Day | null>(null);
  const week = weekOf(date);
  const isMonth = view === "month";
  const oneDay = isMonth || (view === "week" && narrowedTo === date);
  const isEmpty = useRecords(records => countShifts(records, week) === 0);
  const goTo = (day: Day): void => onChange({ date: day });

  function step(by: -1 | 1): void {
    setNarrowedTo(null);
    goTo(isMonth ? plusMonths(date, by) : plusDays(date, 7 * by));
  }

  function choose(day: Day): void {
    if (!isMonth) setNarrowedTo(oneDay && day === date ? null : day);
    onChange({ date: day, view: isMonth ? "month" : "week" });
  }

  const calendar = (
    <CalendarCard
      period={isMonth ? "month" : "week"}
      date={date}
      chosen={oneDay ? date : null}
      onChoose={choose}
      onStep={step}
      onToday={() => goTo(today)}
    />
  );
  const offersCopy = isEmpty && !oneDay;

  return (
    <Screen
      title={t("tabs.schedule")}
      actions={
        <>
          <IconButton
            icon="more-horizontal"
            label={t("schedule.weekActions")}
            onPress={() => showWeekMenu({ week, shown: isMonth ? monthOf(date) : week, goTo })}
          />
          <IconButton
            icon="file-text"
            label={t("schedule.exportPdf")}
            onPress={() => router.navigate(`/schedule-pdf?date=${date}`)}
          />
          <IconButton
            kind="filled"
            icon="share-2"
            label={t("common.share")}
            onPress={() => shareWeek(date)}
          />
        </>
      }
      toolbar={
        <Segmented
          label={t("schedule.view")}
          options={VIEWS.map(value => ({ value, label: t(`schedule.${value}`) }))}
          value={view}
          onChange={next => onChange({ view: next })}
        />
      }
    >
      <Swipe onStep={step}>
        {offersCopy ? (
          <ScrollBody>
            {calendar}
            <EmptyWeek date={date} />
          </ScrollBody>
        ) : view === "people" ? (
          <PeopleGrid week={week} header={calendar} />
        ) : (
          <Agenda
            range={oneDay ? { from: date, to: date } : week}
            header={calendar}
            footer={
              oneDay &&
              !isMonth && (
                <Button
                  kind="quiet"
                  label={t("schedule.wholeWeek")}
                  onPress={() => setNarrowedTo(null)}
                />
              )
            }
          />
        )}
      </Swipe>
      {!offersCopy && (
        <Fab label={t("shift.add")} onPress={() => router.navigate(`/shift/new?date=${date}`)} />
      )}
    </Screen>
  );
}
