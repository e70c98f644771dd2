import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { COUNT_ORDER } from "@/components/attendance/Counts";
import { StatusPill } from "@/components/attendance/StatusPill";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Pill } from "@/components/ui/Pill";
import { View } from "@/components/ui/primitives";
import { RowContent } from "@/components/ui/RowContent";
import { HStack } from "@/components/ui/Stack";
import { usePhase } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { themedStyles } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { shiftTitle } from "@/i18n/shiftWording";
import { shownStatus, tally } from "@/lib/attendance/tally";
import type { Shift } from "@/lib/records/model";
import { isNight, minutesWorked } from "@/lib/time/span";
import { corner } from "@/theme";
import { Faces } from "./Faces";
import { shiftIcon } from "./shiftIcon";

interface Props {
  readonly shift: Shift;
  readonly cautions?: number;
  /** Shows all three counts, zeros included. */
  readonly allCounts?: boolean;
}

function ShiftTile({ shift }: Props): ReactElement {
  const styles = useStyles();
  if (!isNight(shift)) return <IconTile icon={shiftIcon(shift)} />;
  return (
    <View style={styles.night}>
      <Icon name="moon" ink="onPrimary" />
    </View>
  );
}

export const ShiftBlock = memo(function ShiftBlock({
  shift,
  cautions = 0,
  allCounts,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const phase = usePhase(shift);
  const staff = useRecords(records => records.staff);
  const crew = useRecords(records => records.assignments.by("shiftId", shift.id));
  const counts = tally(crew);
  const isEmpty = crew.length === 0;
  // An early absence matters to the plan. The other counts say little until the shift starts.
  const telling = COUNT_ORDER.filter(
    status => counts[status] > 0 && (phase !== "coming" || status === "Absent")
  );
  const shown = allCounts && !isEmpty ? COUNT_ORDER : telling;
  const unmarked = phase === "ended" && counts.Scheduled > 0;
  return (
    <Card
      compact
      testID="shift-block"
      style={isEmpty && styles.empty}
      onPress={() => router.navigate(`/shift/${shift.id}`)}
    >
      <RowContent
        leading={<ShiftTile shift={shift} />}
        title={shiftTitle(t, shift)}
        detail={`${format.times(shift)} · ${t("common.hours", { hours: minutesWorked(shift) / 60 })}`}
        sample={shift.isSample}
        status={!isEmpty && <Faces people={crew.flatMap(one => staff.get(one.staffId) ?? [])} />}
      />
      {(shown.length > 0 || isEmpty || cautions > 0) && (
        <HStack gap="xs" wrap>
          {shown.map(status => (
            <StatusPill
              key={status}
              status={allCounts ? status : shownStatus(status, phase)}
              number={counts[status]}
            />
          ))}
          {allCounts && unmarked && <StatusPill status="Unmarked" />}
          {isEmpty && <Pill tone="caution" icon="user-x" label={t("shift.nobody")} />}
          {cautions > 0 && (
            <Pill
              tone="caution"
              icon="alert-triangle"
              label={t("shift.cautions", { count: cautions })}
            />
          )}
        </HStack>
      )}
    </Card>
  );
});

const useStyles = themedStyles(theme => ({
  empty: { borderStyle: "dashed", borderColor: theme.tones.caution.text },
  night: {
    width: 40,
    height: 40,
    borderRadius: corner.md,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.main,
  },
}));
