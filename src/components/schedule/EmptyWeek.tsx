import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { lastPlannedWeek } from "@/lib/schedule/copy";
import { type Day, mondayOf, plusDays } from "@/lib/time/days";
import { copyWeek } from "./CopySheets";

export function EmptyWeek({ date }: { readonly date: Day }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const source = lastPlannedWeek(useRecords(), date);
  const monday = mondayOf(date);
  return (
    <EmptyView
      icon="calendar"
      title={t("schedule.emptyWeekTitle")}
      body={t(source ? "schedule.emptyWeekCopy" : "schedule.emptyWeekAdd")}
    >
      {source && (
        <Button
          icon="copy"
          label={
            source.from === plusDays(monday, -7)
              ? t("copy.lastWeek")
              : t("copy.ofWeek", { week: format.range(source) })
          }
          onPress={() => copyWeek(source.from, monday)}
        />
      )}
      <Button
        kind={source ? "secondary" : "primary"}
        icon="plus"
        label={t("shift.add")}
        onPress={() => router.navigate(`/shift/new?date=${date}`)}
      />
    </EmptyView>
  );
}
