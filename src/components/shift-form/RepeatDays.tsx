import type { ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { ChipStrip } from "@/components/ui/ChipGroup";
import { Field } from "@/components/ui/Field";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { type Day, daysIn, weekOf } from "@/lib/time/days";

interface Props {
  readonly date: Day;
  readonly weekdays: readonly number[];
  readonly onChange: (weekdays: number[]) => void;
}

export function RepeatDays({ date, weekdays, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Field label={t("shift.repeatOn")} hint={t("shift.repeatHint")}>
      <ChipStrip wrap label={t("shift.repeatOn")}>
        {daysIn(weekOf(date)).map((day, weekday) => {
          const chosen = weekdays.includes(weekday);
          if (day === date) return null;
          return (
            <Chip
              key={day}
              role="checkbox"
              label={format.day(day, "weekday")}
              spokenLabel={format.day(day, "weekdayLong")}
              chosen={chosen}
              onPress={() =>
                onChange(
                  chosen ? weekdays.filter(other => other !== weekday) : [...weekdays, weekday]
                )
              }
            />
          );
        })}
      </ChipStrip>
    </Field>
  );
}
