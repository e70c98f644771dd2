import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import type { DayMark } from "@/components/ui/DayCell";
import { DayGrid } from "@/components/ui/DayGrid";
import { Dot } from "@/components/ui/Dot";
import { PeriodStepper } from "@/components/ui/PeriodStepper";
import { HStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { WeekCard } from "@/components/ui/WeekCard";
import { useToday } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { countShifts } from "@/lib/schedule/shifts";
import { calendarWeeks, type Day, daysIn, isWithin, monthOf, weekOf } from "@/lib/time/days";

interface Props {
  readonly period: "week" | "month";
  readonly date: Day;
  readonly chosen: Day | null;
  readonly onChoose: (day: Day) => void;
  readonly onStep: (step: -1 | 1) => void;
  readonly onToday: () => void;
}

const ShiftCount = memo(function ShiftCount({
  count,
  unstaffed,
}: {
  readonly count: number;
  readonly unstaffed: boolean;
}): ReactElement {
  return (
    <HStack gap="xs" style={styles.mark}>
      {count > 0 && <Dot tone={unstaffed ? "caution" : "accent"} />}
      {count > 0 && (
        <Text variant="tag" ink="second" fixed>
          {count}
        </Text>
      )}
    </HStack>
  );
});

/** The date strip or the month grid, with a dot and a count for each day's shifts. */
export function CalendarCard({
  period,
  date,
  chosen,
  onChoose,
  onStep,
  onToday,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords();
  const today = useToday();
  const isMonth = period === "month";
  const range = isMonth ? monthOf(date) : weekOf(date);
  const thisYear = range.to.slice(0, 4) === today.slice(0, 4);

  function markOf(day: Day): DayMark {
    const shifts = records.shifts.by("date", day);
    const unstaffed = shifts.some(
      shift => records.assignments.by("shiftId", shift.id).length === 0
    );
    const count = shifts.length;
    return {
      spoken: count > 0 ? t("schedule.shifts", { count }) : t("schedule.noShifts"),
      content: <ShiftCount count={count} unstaffed={unstaffed} />,
    };
  }

  return (
    <WeekCard>
      <PeriodStepper
        title={
          isMonth ? format.day(date, "month") : format.range(range, thisYear ? "dayMonth" : "date")
        }
        detail={t("schedule.shifts", { count: countShifts(records, range) })}
        previousLabel={t(isMonth ? "common.previousMonth" : "schedule.previousWeek")}
        nextLabel={t(isMonth ? "common.nextMonth" : "schedule.nextWeek")}
        onStep={onStep}
      >
        {!isWithin(today, range) && (
          <Button kind="quiet" small label={t("common.today")} onPress={onToday} />
        )}
      </PeriodStepper>
      <DayGrid
        weeks={isMonth ? calendarWeeks(date) : [daysIn(range)]}
        month={isMonth ? date : undefined}
        chosen={chosen}
        markOf={markOf}
        onChoose={onChoose}
      />
    </WeekCard>
  );
}

const styles = StyleSheet.create({ mark: { height: 16 } });
