import { type ReactElement, useDeferredValue } from "react";
import { LatestAnnouncements } from "@/components/announcements/LatestAnnouncements";
import { OperationsSummary } from "@/components/operations/OperationsSummary";
import { SampleBanner } from "@/components/samples/SampleBanner";
import { ShiftBlock } from "@/components/schedule/ShiftBlock";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { RowContent } from "@/components/ui/RowContent";
import { goToTab } from "@/hooks/navigation";
import { useNow, useToday } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import { useTranslation } from "@/hooks/useTranslation";
import { overviewAt } from "@/lib/attendance/overview";
import { ActionTiles } from "./ActionTiles";
import { CurrentShift } from "./CurrentShift";
import { NeedsAttention } from "./NeedsAttention";
import { TodayTotals } from "./TodayTotals";

export function Dashboard(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  // Deferred, so that redrawing it all after a restore or a year of samples never blocks a tap.
  const overview = overviewAt(useDeferredValue(useRecords()), useNow());
  // What lies below the first screenful is drawn just after it.
  const showsAll = useDeferredValue(true, false);
  const blocksInView = Math.max(3 - overview.current.length, 0);
  return (
    <>
      <SampleBanner />
      {overview.current.map(shift => (
        <CurrentShift key={shift.id} shift={shift} />
      ))}
      {overview.today.length > 0 ? (
        <TodayTotals overview={overview} />
      ) : (
        <Card onPress={() => goToTab(`/schedule?date=${today}&view=week`)}>
          <RowContent
            leading={<IconTile icon="calendar" size={48} />}
            title={t("home.noShiftsTitle")}
            detail={t("home.noShiftsBody")}
          />
        </Card>
      )}
      {overview.today.slice(0, showsAll ? undefined : blocksInView).map(shift => (
        <ShiftBlock key={shift.id} shift={shift} allCounts />
      ))}
      {showsAll && (
        <>
          <NeedsAttention overview={overview} />
          <ActionTiles />
          <OperationsSummary />
          <LatestAnnouncements />
        </>
      )}
    </>
  );
}
