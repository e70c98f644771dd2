import { router } from "expo-router";
import { sharePersonWeek } from "@/components/sharing/shareSchedule";
import { askYes } from "@/components/ui/ask";
import { type MenuItem, showMenu } from "@/components/ui/menu";
import { i18n } from "@/i18n/setup";
import { shiftTitle } from "@/i18n/shiftWording";
import type { Assignment, Staff } from "@/lib/records/model";
import { isMarked, takeOffShift } from "@/lib/schedule/assignments";
import type { Duty } from "@/lib/schedule/shifts";
import type { Day } from "@/lib/time/days";
import { commit } from "@/store/commit";
import { settingsStore } from "@/store/settings";
import { chooseShiftFor } from "./PlacementSheet";

export function askToTakeOffMarked(names: string): Promise<boolean> {
  const { t } = i18n;
  return askYes(
    { title: t("shift.markedOffTitle"), body: t("shift.markedOffBody", { names }) },
    t("shift.markedOff"),
    "danger"
  );
}

async function takeOff({ name }: Staff, assignment: Assignment): Promise<void> {
  if (isMarked(assignment) && !(await askToTakeOffMarked(name))) return;
  await commit((records, context) => takeOffShift(records, assignment.id, context), {
    undoLabel: i18n.t("schedule.takenOff", { name }),
  });
}

/** What a tap on one person's day offers. */
export function openCell(person: Staff, day: Day, duties: readonly Duty[]): Promise<void> {
  if (duties.length === 0) return chooseShiftFor({ person, day });
  const { t } = i18n;
  const { format } = settingsStore.getState();
  const items = duties.flatMap(({ assignment, shift }): (MenuItem | false)[] => {
    const detail = `${shiftTitle(t, shift)} · ${format.times(shift)}`;
    return [
      {
        icon: "clipboard",
        title: t("schedule.openShift"),
        detail,
        onPress: () => router.push(`/shift/${shift.id}`),
      },
      person.active && {
        icon: "shuffle",
        title: t("schedule.moveTo"),
        onPress: () => chooseShiftFor({ person, day, from: assignment }),
      },
      {
        icon: "user-minus",
        tone: "bad",
        title: t("schedule.takeOff"),
        onPress: () => takeOff(person, assignment),
      },
    ];
  });
  return showMenu({ title: person.name, subtitle: format.day(day, "long") }, [
    ...items,
    {
      icon: "share-2",
      title: t("person.shareWeek"),
      onPress: () => sharePersonWeek(person.id, day),
    },
    person.active && {
      icon: "plus",
      title: t("schedule.addAnother"),
      onPress: () => chooseShiftFor({ person, day }),
    },
  ]);
}
