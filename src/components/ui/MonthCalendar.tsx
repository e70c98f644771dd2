import type { ComponentProps, ReactElement } from "react";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { calendarWeeks, type Day, plusMonths } from "@/lib/time/days";
import { DayGrid } from "./DayGrid";
import { PeriodStepper } from "./PeriodStepper";

interface Props extends Omit<ComponentProps<typeof DayGrid>, "weeks"> {
  readonly month: Day;
  readonly onMonth: (month: Day) => void;
}

export function MonthCalendar({ month, onMonth, ...grid }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <PeriodStepper
        title={format.day(month, "month")}
        previousLabel={t("common.previousMonth")}
        nextLabel={t("common.nextMonth")}
        onStep={step => onMonth(plusMonths(month, step))}
      />
      <DayGrid weeks={calendarWeeks(month)} month={month} {...grid} />
    </>
  );
}
