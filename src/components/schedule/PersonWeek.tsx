import type { ReactElement } from "react";
import { STATUS_LOOK } from "@/components/attendance/statusLook";
import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { SampleTag } from "@/components/ui/SampleTag";
import { HStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { sevenAcross, WeekCard } from "@/components/ui/WeekCard";
import { useNow } from "@/hooks/useClock";
import { useNamer } from "@/hooks/useNamer";
import { useFormat } from "@/hooks/useSettings";
import { useShiftWording } from "@/hooks/useShiftWording";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { shownStatus } from "@/lib/attendance/tally";
import type { Staff } from "@/lib/records/model";
import type { Duty } from "@/lib/schedule/shifts";
import { cautionsAt, weekHours } from "@/lib/schedule/workload";
import { type Day, type DayRange, daysIn, isWithin } from "@/lib/time/days";
import { phaseOf } from "@/lib/time/span";
import { corner, measure, space } from "@/theme";
import { openCell } from "./cellMenu";
import { shiftIcon } from "./shiftIcon";

interface CellProps {
  readonly person: Staff;
  readonly name: string;
  readonly day: Day;
  readonly duties: readonly Duty[];
}

function Cell({ person, name, day, duties }: CellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const format = useFormat();
  const now = useNow();
  const statusOf = (duty: Duty): keyof typeof STATUS_LOOK =>
    shownStatus(duty.assignment.status, phaseOf(duty.shift, now));
  const spoken = duties.map(
    duty => `${format.times(duty.shift)} ${t(`statuses.${statusOf(duty)}`)}`
  );
  const [first] = duties;
  const status = first ? statusOf(first) : "Scheduled";
  const { tone, icon } = STATUS_LOOK[status];
  return (
    <Touchable
      aria-label={format.list([
        name,
        format.day(day, "short"),
        ...(first ? spoken : [t("schedule.off")]),
      ])}
      disabled={!first && !person.active}
      onPress={() => void openCell(person, day, duties)}
      style={[styles.cell, first ? { backgroundColor: tones[tone].tint } : styles.off]}
    >
      {first ? (
        <>
          <Text variant="tag" ink={tone} fixed numberOfLines={1}>
            {first.shift.start}
          </Text>
          <HStack gap="none">
            <Icon
              name={status === "Scheduled" ? shiftIcon(first.shift) : icon}
              size={14}
              ink={tone}
            />
            {duties.length > 1 && <Text variant="tag" ink={tone} fixed>{`×${duties.length}`}</Text>}
          </HStack>
        </>
      ) : (
        <Text variant="caption" ink="faint" fixed numberOfLines={1}>
          {format.day(day, "weekday")}
        </Text>
      )}
    </Touchable>
  );
}

interface Props {
  readonly person: Staff;
  readonly week: DayRange;
  /** Theirs in and around the week. */
  readonly duties: readonly Duty[];
}

export function PersonWeek({ person, week, duties }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const wording = useShiftWording();
  const name = useNamer()(person);
  const inWeek = duties.filter(duty => isWithin(duty.shift.date, week));
  const cautions = inWeek.flatMap(duty =>
    cautionsAt(duties, duty).map(
      caution => `${format.day(duty.shift.date, "weekday")} · ${wording.caution(caution)}`
    )
  );
  return (
    <WeekCard testID="person-week">
      <HStack style={styles.heading}>
        <Avatar person={person} size={28} />
        <HStack grow wrap gap="xs">
          <Text variant="row">{name}</Text>
          {person.isSample && <SampleTag />}
        </HStack>
        <Text variant="row" ink="accent">
          {t("common.hours", { hours: weekHours(duties, week.from) })}
        </Text>
      </HStack>
      <HStack gap="none" style={sevenAcross}>
        {daysIn(week).map((day, column) => (
          <Cell
            key={column}
            person={person}
            name={name}
            day={day}
            duties={inWeek.filter(duty => duty.shift.date === day)}
          />
        ))}
      </HStack>
      {cautions.map(text => (
        <HStack key={text} gap="xs" style={styles.heading}>
          <Icon name="alert-triangle" size={13} ink="caution" />
          <Text variant="label" ink="caution">
            {text}
          </Text>
        </HStack>
      ))}
    </WeekCard>
  );
}

const useStyles = themedStyles(theme => ({
  heading: { paddingHorizontal: space.xs },
  cell: {
    flex: 1,
    minHeight: measure.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.md,
    // In place of a gap, so that all of each seventh can be tapped.
    borderWidth: 1,
    borderColor: theme.card,
  },
  off: { borderStyle: "dashed", borderColor: theme.track },
}));
