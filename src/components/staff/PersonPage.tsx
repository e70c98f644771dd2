import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { markAbsentOverDays } from "@/components/attendance/TimeOffSheet";
import { sharePersonWeek } from "@/components/sharing/shareSchedule";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Figure } from "@/components/ui/Figure";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { HStack, VStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useNow, useToday } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { personMonth } from "@/lib/attendance/personMonth";
import type { Staff } from "@/lib/records/model";
import { dutiesIn } from "@/lib/schedule/shifts";
import { weekHours } from "@/lib/schedule/workload";
import { weekOf } from "@/lib/time/days";
import { AttendanceCalendar } from "./AttendanceCalendar";
import { CallButton } from "./CallButton";
import { ComingShifts } from "./ComingShifts";
import { ActivePill } from "./StaffRow";

export function PersonPage({ person }: { readonly person: Staff }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords();
  const today = useToday();
  const [month, setMonth] = useState(today);
  const { duties, counts, rate } = personMonth(records, person.id, month, useNow());
  const hours = weekHours(dutiesIn(records, person.id, weekOf(today)), today);
  return (
    <Screen
      back="/staff"
      title={person.name}
      sample={person.isSample}
      actions={
        <IconButton
          kind="filled"
          icon="edit-2"
          label={t("common.edit")}
          onPress={() => router.navigate(`/staff/${person.id}/edit`)}
        />
      }
    >
      <ScrollBody>
        <Card>
          <HStack gap="md">
            <Avatar person={person} size={76} />
            <VStack gap="xs" grow>
              <Text variant="heading">{t(`roles.${person.role}`)}</Text>
              {person.phone ? (
                <Text selectable ink="second">
                  {person.phone}
                </Text>
              ) : null}
              <HStack>
                <ActivePill active={person.active} />
              </HStack>
            </VStack>
            <CallButton person={person} />
          </HStack>
          <HStack wrap>
            <Figure value={format.number(hours)} label={t("person.thisWeek")} />
            <Figure
              tone="good"
              value={rate === null ? "–" : format.percent(rate)}
              label={t("person.rate", { month: format.day(month, "month") })}
            />
          </HStack>
          <HStack wrap>
            <Button
              kind="secondary"
              small
              grow
              icon="share-2"
              label={t("person.shareWeek")}
              onPress={() => sharePersonWeek(person.id, today)}
            />
            <Button
              kind="secondary"
              small
              grow
              icon="user-x"
              label={t("person.markAbsent")}
              onPress={() => markAbsentOverDays(person)}
            />
          </HStack>
        </Card>
        <ComingShifts staffId={person.id} />
        <AttendanceCalendar duties={duties} counts={counts} month={month} onMonth={setMonth} />
      </ScrollBody>
    </Screen>
  );
}
