import { router } from "expo-router";
import type { ReactElement } from "react";
import { listAbsences } from "@/components/attendance/AbsencesSheet";
import { shiftIcon } from "@/components/schedule/shiftIcon";
import { ActionRow } from "@/components/ui/ActionRow";
import { Card } from "@/components/ui/Card";
import type { Glyph } from "@/components/ui/Icon";
import { showMenu } from "@/components/ui/menu";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { goToTab } from "@/hooks/navigation";
import { useFormat } from "@/hooks/useSettings";
import { useShiftWording } from "@/hooks/useShiftWording";
import { useTranslation } from "@/hooks/useTranslation";
import type { Overview } from "@/lib/attendance/overview";
import type { Shift } from "@/lib/records/model";
import { weekOf } from "@/lib/time/days";

interface ShiftsProps {
  readonly kind: "unmarked" | "unstaffed";
  readonly icon: Glyph;
  readonly shifts: readonly Shift[];
}

function ShiftsToFix({ kind, icon, shifts }: ShiftsProps): ReactElement | null {
  const { t } = useTranslation();
  const wording = useShiftWording();
  const [first] = shifts;
  if (!first) return null;
  const title = t(`home.${kind}`, { count: shifts.length });
  const open = ({ id }: Shift): void =>
    router.navigate(kind === "unstaffed" ? `/shift/${id}/edit` : `/shift/${id}`);
  const items = shifts.map(shift => ({
    icon: shiftIcon(shift),
    title: wording.title(shift),
    detail: wording.when(shift),
    onPress: () => open(shift),
  }));
  if (shifts.length === 1)
    return (
      <ActionRow
        icon={icon}
        tone="caution"
        title={title}
        detail={wording.full(first)}
        onPress={() => open(first)}
      />
    );
  return (
    <ActionRow
      icon={icon}
      tone="caution"
      title={title}
      onPress={() => showMenu({ title }, items)}
    />
  );
}

export function NeedsAttention({ overview }: { readonly overview: Overview }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { uncovered, unmarked, unstaffed, emptyNextWeek } = overview;
  if (uncovered.length + unmarked.length + unstaffed.length === 0 && !emptyNextWeek) return null;
  return (
    <>
      <SectionLabel>{t("home.toDo")}</SectionLabel>
      <Card compact>
        {uncovered.length > 0 && (
          <ActionRow
            icon="repeat"
            tone="bad"
            title={t("home.uncovered", { count: uncovered.length })}
            onPress={() => listAbsences(uncovered)}
          />
        )}
        <ShiftsToFix kind="unmarked" icon="help-circle" shifts={unmarked} />
        <ShiftsToFix kind="unstaffed" icon="user-x" shifts={unstaffed} />
        {emptyNextWeek && (
          <ActionRow
            icon="calendar"
            title={t("home.emptyNextWeek")}
            detail={format.range(weekOf(emptyNextWeek))}
            onPress={() => goToTab(`/schedule?date=${emptyNextWeek}&view=week`)}
          />
        )}
      </Card>
    </>
  );
}
