import { type ReactElement, useDeferredValue, useState } from "react";
import { SamplesNotice } from "@/components/sharing/SamplesNotice";
import { RoleChips } from "@/components/staff/RoleChips";
import { List } from "@/components/ui/List";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useNow } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useStaffByName } from "@/hooks/useStaffByName";
import { useTranslation } from "@/hooks/useTranslation";
import type { Role } from "@/lib/records/model";
import { BY_NAME, sortedRows } from "@/lib/report/order";
import { MOST_DAYS, rangeFault } from "@/lib/report/period";
import { buildReport } from "@/lib/report/report";
import type { DayRange } from "@/lib/time/days";
import { ExportButtons } from "./ExportButtons";
import { NothingToCount } from "./NothingToCount";
import { PeriodPicker } from "./PeriodPicker";
import { PersonFigures } from "./PersonFigures";
import { SortChips } from "./SortChips";
import { TotalsCard } from "./TotalsCard";
import { TrendChart } from "./TrendChart";
import { UnmarkedRow } from "./UnmarkedRow";

interface Props {
  readonly range: DayRange;
  readonly onRange: (range: DayRange) => void;
}

export function ReportScreen({ range, onRange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords();
  const staff = useStaffByName();
  const now = useNow();
  const [role, setRole] = useState<Role | null>(null);
  const [order, setOrder] = useState(BY_NAME);
  const fault = rangeFault(range);
  const report = fault ? null : buildReport(records, { range, role, now });
  const rows = report ? sortedRows(report.rows, staff, order) : [];
  const filled = rows.length > 0 ? report : null;
  // The people start below the fold, so the totals do not wait for them to be drawn.
  const showsPeople = useDeferredValue(true, false);
  return (
    <Screen
      title={t("report.title")}
      subtitle={format.range(range, "date")}
      back="/"
      footer={filled && <ExportButtons report={filled} rows={rows} />}
    >
      <List
        items={showsPeople ? rows : []}
        keyOf={row => row.person.id}
        renderRow={row => <PersonFigures row={row} />}
        header={
          <>
            <PeriodPicker range={range} onChange={onRange} />
            <RoleChips value={role} onChange={setRole} />
            {fault && (
              <Notice tone="bad" text={t(`report.faults.${fault}`, { limit: MOST_DAYS })} />
            )}
            {report && <SamplesNotice samples={report.samples} />}
            {filled && (
              <>
                <TotalsCard totals={filled.totals} />
                <UnmarkedRow report={filled} />
                <TrendChart report={filled} />
                <SectionLabel>{t("report.people", { count: rows.length })}</SectionLabel>
                {showsPeople && <SortChips order={order} onChange={setOrder} />}
              </>
            )}
          </>
        }
        empty={
          report && !filled && <NothingToCount report={report} onAllRoles={() => setRole(null)} />
        }
      />
    </Screen>
  );
}
