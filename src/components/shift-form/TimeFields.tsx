import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Chip } from "@/components/ui/Chip";
import { ChipStrip } from "@/components/ui/ChipGroup";
import { FormInput } from "@/components/ui/FormInput";
import { IconButton } from "@/components/ui/IconButton";
import { HStack, VStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useCramped } from "@/hooks/useCramped";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { recentPatterns } from "@/lib/schedule/recentPatterns";
import { readTime } from "@/lib/time/clockTime";
import { isOvernight, minutesWorked, type ShiftTimes } from "@/lib/time/span";
import { fill, type ShiftFormState } from "./shiftFields";
import { pickTime } from "./TimeSheet";

interface Props {
  readonly form: ShiftFormState;
}

function TimeField({ form, edge }: Props & { readonly edge: "start" | "end" }): ReactElement {
  const { t } = useTranslation();
  const label = t(`shift.${edge}`);
  const set = (time: string | null | undefined): void => {
    if (time) fill(form, { [edge]: time });
  };
  return (
    <FormInput
      control={form.control}
      name={edge}
      label={label}
      placeholder="--:--"
      inputMode="decimal"
      selectTextOnFocus
      onBlur={() => set(readTime(form.getValues(edge), edge))}
      trailing={
        <IconButton
          kind="plain"
          icon="clock"
          label={t(edge === "start" ? "shift.pickStart" : "shift.pickEnd")}
          onPress={async () => set(await pickTime(label))}
        />
      }
    />
  );
}

export function RecentPatterns({ form }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [date, label, start, end] = useWatch({
    control: form.control,
    name: ["date", "label", "start", "end"],
  });
  const patterns = recentPatterns(useRecords(), date);
  if (patterns.length === 0) return null;
  return (
    <ChipStrip role="radiogroup" label={t("shift.recent")}>
      {patterns.map((pattern, place) => (
        <Chip
          key={place}
          label={`${pattern.label} ${format.times(pattern)}`.trim()}
          chosen={pattern.label === label && pattern.start === start && pattern.end === end}
          onPress={() => fill(form, pattern)}
        />
      ))}
    </ChipStrip>
  );
}

export function TimeFields({
  form,
  times,
}: Props & { readonly times: ShiftTimes | null }): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  const Row = cramped ? VStack : HStack;
  return (
    <VStack gap="xs">
      <Row gap="md" style={!cramped && TOP}>
        <VStack grow={!cramped}>
          <TimeField form={form} edge="start" />
        </VStack>
        <VStack grow={!cramped}>
          <TimeField form={form} edge="end" />
        </VStack>
      </Row>
      {times && (
        <Text variant="label" ink="accent">
          {t(isOvernight(times) ? "shift.overnight" : "shift.length", {
            hours: minutesWorked(times) / 60,
          })}
        </Text>
      )}
    </VStack>
  );
}

const TOP = { alignItems: "flex-start" } as const;
