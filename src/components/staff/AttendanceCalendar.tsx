import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { STATUS_LOOK } from "@/components/attendance/statusLook";
import { StatusPill } from "@/components/attendance/StatusPill";
import type { DayMark } from "@/components/ui/DayCell";
import { Icon } from "@/components/ui/Icon";
import { MonthCalendar } from "@/components/ui/MonthCalendar";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { HStack } from "@/components/ui/Stack";
import { WeekCard } from "@/components/ui/WeekCard";
import { useNow } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import type { PersonMonth } from "@/lib/attendance/personMonth";
import { shownStatus } from "@/lib/attendance/tally";
import type { Day } from "@/lib/time/days";
import { phaseOf } from "@/lib/time/span";
import { DutyRow } from "./DutyRow";

interface Props extends Pick<PersonMonth, "duties" | "counts"> {
  readonly month: Day;
  readonly onMonth: (month: Day) => void;
}

export function AttendanceCalendar({ duties, counts, month, onMonth }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const [chosen, setChosen] = useState<Day | null>(null);
  const statuses = duties.map(({ assignment, shift }) =>
    shownStatus(assignment.status, phaseOf(shift, now))
  );
  const unmarked = statuses.filter(status => status === "Unmarked").length;

  function markOf(day: Day): DayMark {
    const own = statuses.filter((_, place) => duties[place]?.shift.date === day);
    return {
      spoken: format.list(own.map(status => t(`statuses.${status}`))),
      content: (
        <HStack gap="none" style={styles.marks}>
          {own.slice(0, 3).map((status, place) => (
            <Icon
              key={place}
              name={STATUS_LOOK[status].icon}
              size={14}
              ink={STATUS_LOOK[status].tone}
            />
          ))}
        </HStack>
      ),
    };
  }

  return (
    <>
      <SectionLabel>{t("person.attendance")}</SectionLabel>
      <WeekCard>
        <MonthCalendar
          month={month}
          onMonth={onMonth}
          chosen={chosen}
          onChoose={setChosen}
          markOf={markOf}
        />
        <HStack wrap gap="xs">
          <StatusPill status="Confirmed" number={counts.Confirmed} />
          <StatusPill status="Absent" number={counts.Absent} />
          {unmarked > 0 && <StatusPill status="Unmarked" number={unmarked} />}
        </HStack>
        {duties
          .filter(duty => duty.shift.date === chosen)
          .map(duty => (
            <DutyRow key={duty.assignment.id} {...duty} />
          ))}
      </WeekCard>
    </>
  );
}

const styles = StyleSheet.create({ marks: { height: 14 } });
