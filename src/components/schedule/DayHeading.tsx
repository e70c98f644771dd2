import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { shareDay } from "@/components/sharing/shareSchedule";
import { IconButton } from "@/components/ui/IconButton";
import { showMenu } from "@/components/ui/menu";
import { Pill } from "@/components/ui/Pill";
import { HStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import type { Day } from "@/lib/time/days";
import { space } from "@/theme";
import { copyDay } from "./CopySheets";
import { clearDays } from "./removalActions";

export function DayHeading({
  day,
  isEmpty,
}: {
  readonly day: Day;
  readonly isEmpty: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const name = useFormat().day(day, "long");
  const isToday = useToday() === day;
  const addShift = (): void => router.navigate(`/shift/new?date=${day}`);
  const openMenu = (): unknown =>
    showMenu({ title: name }, [
      { icon: "plus", title: t("shift.add"), onPress: addShift },
      { icon: "copy", title: t("copy.day"), onPress: () => copyDay(day) },
      { icon: "share-2", title: t("schedule.shareDay"), onPress: () => shareDay(day) },
      {
        icon: "trash-2",
        tone: "bad",
        title: t("schedule.clearDay"),
        onPress: () => clearDays({ from: day, to: day }),
      },
    ]);
  return (
    <HStack style={styles.heading}>
      <HStack grow wrap>
        <Text role="heading" aria-level={2} variant="strong" ink={isToday ? "accent" : "main"}>
          {name}
        </Text>
        {isToday && <Pill tone="accent" label={t("common.today")} />}
        {isEmpty && (
          <Text variant="detail" ink="second">
            {t("schedule.noShifts")}
          </Text>
        )}
      </HStack>
      {isEmpty ? (
        <IconButton
          kind="plain"
          icon="plus"
          label={t("shift.addOn", { day: name })}
          onPress={addShift}
        />
      ) : (
        <IconButton
          kind="plain"
          icon="more-horizontal"
          label={t("schedule.dayActions", { day: name })}
          onPress={openMenu}
        />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({ heading: { paddingLeft: space.xs, marginBottom: -space.xs } });
