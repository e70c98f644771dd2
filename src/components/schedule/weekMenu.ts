import { router } from "expo-router";
import { showMenu } from "@/components/ui/menu";
import { i18n } from "@/i18n/setup";
import { countShifts } from "@/lib/schedule/shifts";
import { type Day, type DayRange, plusDays } from "@/lib/time/days";
import { undo } from "@/store/commit";
import { recordsStore } from "@/store/records";
import { settingsStore } from "@/store/settings";
import { copyWeek } from "./CopySheets";
import { clearDays } from "./removalActions";

interface Options {
  readonly week: DayRange;
  /** What the report opens on: the week, or the month on show. */
  readonly shown: DayRange;
  readonly goTo: (day: Day) => void;
}

export function showWeekMenu({ week, shown, goTo }: Options): Promise<void> {
  const { t } = i18n;
  const { records, undoable } = recordsStore.getState();
  const hasShifts = countShifts(records, week) > 0;
  const nextMonday = plusDays(week.from, 7);
  return showMenu({ title: settingsStore.getState().format.range(week) }, [
    undoable && {
      icon: "rotate-ccw",
      title: t("common.undo"),
      detail: undoable.label,
      onPress: () => undo(undoable),
    },
    hasShifts && {
      icon: "arrow-right",
      title: t("copy.toNext"),
      onPress: async () => (await copyWeek(week.from, nextMonday)) && goTo(nextMonday),
    },
    {
      icon: "copy",
      title: t("copy.fromEarlier"),
      onPress: () => copyWeek(plusDays(week.from, -7), week.from),
    },
    {
      icon: "bar-chart-2",
      title: t("schedule.report"),
      onPress: () => router.push(`/attendance?from=${shown.from}&to=${shown.to}`),
    },
    hasShifts && {
      icon: "trash-2",
      tone: "bad",
      title: t("schedule.clearWeek"),
      onPress: () => clearDays(week),
    },
  ]);
}
