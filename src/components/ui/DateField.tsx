import { type ReactElement, useState } from "react";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import type { Day } from "@/lib/time/days";
import { present } from "@/store/overlays";
import { Button } from "./Button";
import type { FieldProps } from "./Field";
import { MonthCalendar } from "./MonthCalendar";
import { PickerField } from "./PickerField";
import { Sheet } from "./Sheet";
import { HStack } from "./Stack";

interface SheetProps {
  readonly title: string;
  readonly value: Day | null;
  readonly clearable?: boolean;
  readonly onPick: (day: Day | null) => void;
}

function DateSheet({ title, value, clearable, onPick }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(value ?? today);
  return (
    <Sheet title={title}>
      <MonthCalendar month={month} onMonth={setMonth} chosen={value} onChoose={onPick} />
      <HStack wrap>
        <Button kind="secondary" grow label={t("common.today")} onPress={() => onPick(today)} />
        {clearable && (
          <Button kind="secondary" grow label={t("common.noDate")} onPress={() => onPick(null)} />
        )}
      </HStack>
    </Sheet>
  );
}

/** Resolves to the day, null for "No date", or undefined if dismissed. */
function pickDay(options: Omit<SheetProps, "onPick">): Promise<Day | null | undefined> {
  return present<Day | null>(close => <DateSheet {...options} onPick={close} />);
}

interface Props extends FieldProps {
  readonly value: Day | null;
  readonly onChange: (day: Day) => void;
  /** Makes the date optional. */
  readonly onClear?: () => void;
}

export function DateField({ value, onChange, onClear, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pick = async (): Promise<void> => {
    const day = await pickDay({ title: field.label, value, clearable: Boolean(onClear) });
    if (day) onChange(day);
    if (day === null) onClear?.();
  };
  const text = value ? format.day(value, "full") : t("common.noDate");
  return <PickerField {...field} icon="calendar" text={text} empty={!value} onPress={pick} />;
}
