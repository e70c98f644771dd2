import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ReportScreen } from "@/components/report/ReportScreen";
import { MissingPage } from "@/components/ui/MissingPage";
import { useToday } from "@/hooks/useClock";
import { isDay, monthOf } from "@/lib/time/days";

export default function AttendanceRoute(): ReactElement {
  const params = useLocalSearchParams<{ from?: string; to?: string }>();
  const thisMonth = monthOf(useToday());
  const { from = thisMonth.from, to = thisMonth.to } = params;
  if (!isDay(from) || !isDay(to)) return <MissingPage />;
  return <ReportScreen range={{ from, to }} onRange={range => router.setParams({ ...range })} />;
}
