import { type ReactElement, type ReactNode, useState } from "react";
import { Button } from "@/components/ui/Button";
import { FewLines } from "@/components/ui/FewLines";
import { Figure } from "@/components/ui/Figure";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { HStack } from "@/components/ui/Stack";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useNamer } from "@/hooks/useNamer";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useShiftWording } from "@/hooks/useShiftWording";
import { useTranslation } from "@/hooks/useTranslation";
import { type CopyPlan, type CopyRequest, copyShifts, previewCopy } from "@/lib/schedule/copy";
import { commit } from "@/store/commit";

function Skipped({ plan }: { readonly plan: CopyPlan }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useShiftWording();
  const nameOf = useNamer();
  const groups = [
    { key: "alreadyThere", tone: "neutral", lines: plan.alreadyThere.map(wording.full) },
    { key: "inactive", tone: "caution", lines: plan.inactive.map(nameOf) },
    {
      key: "overlapping",
      tone: "caution",
      lines: plan.overlapping.map(({ person, clash }) =>
        wording.refusal({ refused: "overlap", person, clash })
      ),
    },
    {
      key: "cautions",
      tone: "caution",
      lines: plan.cautions.map(
        ({ person, shift, caution }) =>
          `${wording.caution(caution, person)} · ${format.day(shift.date, "short")}`
      ),
    },
  ] as const;
  const found = groups.filter(group => group.lines.length > 0);
  if (found.length === 0) {
    return plan.shifts.length > 0 ? (
      <Notice tone="good" text={t("copy.nothingSkipped")} />
    ) : (
      <Notice text={t("copy.emptySource")} />
    );
  }
  return (
    <>
      {found.map(({ key, tone, lines }) => (
        <Notice key={key} tone={tone} text={t(`copy.${key}`, { count: lines.length })}>
          <FewLines lines={lines} />
        </Notice>
      ))}
    </>
  );
}

interface Props extends Omit<CopyRequest, "withPeople"> {
  readonly title: string;
  readonly subtitle: string;
  readonly onCopied: () => void;
  /** The controls that choose the source and the targets. */
  readonly children: ReactNode;
}

/** Says what a copy will create and skip, and makes it. */
export function CopyPreview({
  source,
  targets,
  title,
  subtitle,
  onCopied,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [withPeople, setWithPeople] = useState(true);
  const request = { source, targets, withPeople };
  const plan = previewCopy(useRecords(), request);
  const [shifts, places] = [plan.shifts.length, plan.assignments.length];

  async function copy(): Promise<void> {
    const undoLabel = shifts > 0 ? t("copy.copied", { count: shifts }) : t("copy.peopleCopied");
    const { saved } = await commit((records, context) => copyShifts(records, request, context), {
      undoLabel,
    });
    if (saved) onCopied();
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={
        <Button
          icon="copy"
          label={t("copy.action")}
          disabled={shifts + places === 0}
          onPress={copy}
        />
      }
    >
      {children}
      <SwitchRow title={t("copy.withPeople")} value={withPeople} onChange={setWithPeople} />
      <HStack wrap>
        <Figure value={format.number(shifts)} label={t("copy.newShifts", { count: shifts })} />
        <Figure value={format.number(places)} label={t("copy.newPlaces", { count: places })} />
      </HStack>
      <Skipped plan={plan} />
      {plan.shifts.some(shift => shift.isSample) && <Notice text={t("copy.samples")} />}
    </Sheet>
  );
}
