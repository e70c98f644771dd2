import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { goToTab } from "@/hooks/navigation";
import { useTranslation } from "@/hooks/useTranslation";
import type { Report } from "@/lib/report/report";

interface Props {
  readonly report: Report;
  readonly onAllRoles: () => void;
}

export function NothingToCount({ report, onAllRoles }: Props): ReactElement {
  const { t } = useTranslation();
  const filtered = report.role !== null && report.shifts.length > 0;
  return (
    <EmptyView
      icon="bar-chart-2"
      title={t("report.emptyTitle")}
      body={t(filtered ? "report.emptyRole" : "report.emptyBody")}
    >
      <Button
        kind="secondary"
        label={t(filtered ? "common.allRoles" : "report.openSchedule")}
        onPress={filtered ? onAllRoles : () => goToTab(`/schedule?date=${report.range.from}`)}
      />
    </EmptyView>
  );
}
