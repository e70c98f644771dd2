import { type ReactElement, useState } from "react";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { DateField } from "@/components/ui/DateField";
import { Field } from "@/components/ui/Field";
import { PeriodStepper } from "@/components/ui/PeriodStepper";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { type Day, plusDays, weekOf } from "@/lib/time/days";
import { present } from "@/store/overlays";
import { CopyPreview } from "./CopyPreview";

const WEEK_COUNTS = [1, 2, 3, 4, 8];

interface Props {
  readonly from: Day;
  readonly onCopied: () => void;
}

function CopyWeekSheet({ from, into, onCopied }: Props & { readonly into: Day }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [monday, setMonday] = useState(from);
  const [weeks, setWeeks] = useState(1);
  const source = weekOf(monday);
  return (
    <CopyPreview
      title={t("copy.weekTitle")}
      subtitle={t("copy.into", {
        period: format.range({ from: into, to: plusDays(into, 7 * weeks - 1) }),
      })}
      source={source}
      targets={Array.from({ length: weeks }, (_, week) => plusDays(into, 7 * week))}
      onCopied={onCopied}
    >
      <Field label={t("copy.source")}>
        <PeriodStepper
          title={format.range(source)}
          previousLabel={t("schedule.previousWeek")}
          nextLabel={t("schedule.nextWeek")}
          atEnd={plusDays(monday, 7) === into}
          onStep={step => setMonday(plusDays(monday, 7 * step))}
        />
      </Field>
      <Field label={t("copy.weeksToFill")}>
        <ChipGroup
          wrap
          label={t("copy.weeksToFill")}
          options={WEEK_COUNTS.map(value => ({ value, label: format.number(value) }))}
          value={weeks}
          onChange={setWeeks}
        />
      </Field>
    </CopyPreview>
  );
}

function CopyDaySheet({ from, onCopied }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [target, setTarget] = useState(plusDays(from, 1));
  return (
    <CopyPreview
      title={t("copy.day")}
      subtitle={format.day(from, "long")}
      source={{ from, to: from }}
      targets={[target]}
      onCopied={onCopied}
    >
      <DateField label={t("copy.target")} value={target} onChange={setTarget} />
    </CopyPreview>
  );
}

/** Both are Mondays. Resolves to true once copied. */
export function copyWeek(from: Day, into: Day): Promise<true | undefined> {
  return present<true>(close => (
    <CopyWeekSheet from={from} into={into} onCopied={() => close(true)} />
  ));
}

export async function copyDay(from: Day): Promise<void> {
  await present(close => <CopyDaySheet from={from} onCopied={close} />);
}
