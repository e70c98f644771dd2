import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { DateField } from "@/components/ui/DateField";
import { PeriodStepper } from "@/components/ui/PeriodStepper";
import { View } from "@/components/ui/primitives";
import { Segmented } from "@/components/ui/Segmented";
import { HStack, VStack } from "@/components/ui/Stack";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { type Period, periodOf, stepped, switched, withEnd } from "@/lib/report/period";
import type { DayRange } from "@/lib/time/days";

interface Props {
  readonly range: DayRange;
  readonly onChange: (range: DayRange) => void;
}

const PERIODS: readonly Period[] = ["week", "month", "range"];
const ENDS = ["from", "to"] as const;

export function PeriodPicker({ range, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  // The date fields stay, even when the dates happen to make a whole week or month.
  const [freely, setFreely] = useState(periodOf(range) === "range");
  const period = freely ? "range" : periodOf(range);
  const choose = (chosen: Period): void => {
    setFreely(chosen === "range");
    if (chosen !== "range") onChange(switched(range, chosen, today));
  };
  const weekly = period === "week";
  return (
    <VStack>
      <Segmented
        label={t("report.period")}
        options={PERIODS.map(value => ({ value, label: t(`report.periods.${value}`) }))}
        value={period}
        onChange={choose}
      />
      {period === "range" ? (
        <HStack wrap top>
          {ENDS.map(end => (
            <View key={end} style={styles.end}>
              <DateField
                label={t(`report.${end}`)}
                value={range[end]}
                onChange={day => onChange(withEnd(range, end, day))}
              />
            </View>
          ))}
        </HStack>
      ) : (
        <PeriodStepper
          title={weekly ? format.range(range) : format.day(range.from, "month")}
          previousLabel={t(weekly ? "report.previousWeek" : "common.previousMonth")}
          nextLabel={t(weekly ? "report.nextWeek" : "common.nextMonth")}
          onStep={step => onChange(stepped(range, period, step))}
        />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ end: { flexGrow: 1, flexBasis: 200 } });
