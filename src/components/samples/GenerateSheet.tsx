import { type ReactElement, useState } from "react";
import { askYes } from "@/components/ui/ask";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Field } from "@/components/ui/Field";
import { Segmented } from "@/components/ui/Segmented";
import { Sheet } from "@/components/ui/Sheet";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { hasSamples } from "@/lib/samples/changes";
import {
  CREW_CHOICES,
  DEFAULT_OPTIONS,
  HISTORY_CHOICES,
  PATTERNS,
  plannedCounts,
  type SampleOptions,
} from "@/lib/samples/plan";
import { currentRecords } from "@/store/records";
import { CountGrid } from "./CountGrid";

interface Props {
  readonly onChosen: (options: SampleOptions) => void;
}

export function GenerateSheet({ onChosen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);

  async function start(): Promise<void> {
    const question = { title: t("samples.replaceTitle"), body: t("samples.replaceBody") };
    if (hasSamples(currentRecords()) && !(await askYes(question, t("samples.replace")))) return;
    onChosen(options);
  }

  return (
    <Sheet
      title={t("samples.generate")}
      subtitle={t("samples.generateHint")}
      footer={<Button label={t("samples.start")} onPress={start} />}
    >
      <Field label={t("samples.crew")}>
        <Segmented<number>
          label={t("samples.crew")}
          options={CREW_CHOICES.map(value => ({ value, label: format.number(value) }))}
          value={options.crew}
          onChange={crew => setOptions({ ...options, crew })}
        />
      </Field>
      <Field label={t("samples.history")}>
        <Segmented<number>
          label={t("samples.history")}
          options={HISTORY_CHOICES.map(({ name, weeks }) => ({
            value: weeks,
            label: t(`samples.histories.${name}`),
          }))}
          value={options.history}
          onChange={history => setOptions({ ...options, history })}
        />
      </Field>
      <Field label={t("samples.pattern")}>
        <ChipGroup
          wrap
          label={t("samples.pattern")}
          options={PATTERNS.map(value => ({ value, label: t(`samples.patterns.${value}`) }))}
          value={options.pattern}
          onChange={pattern => setOptions({ ...options, pattern })}
        />
      </Field>
      <Field label={t("samples.youGet")}>
        <CountGrid counts={plannedCounts(options)} />
      </Field>
    </Sheet>
  );
}
