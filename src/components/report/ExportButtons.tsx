import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { HStack } from "@/components/ui/Stack";
import { useBusy } from "@/hooks/useBusy";
import { useTranslation } from "@/hooks/useTranslation";
import type { Report, ReportRow } from "@/lib/report/report";
import { exportReport } from "./exportReport";

interface Props {
  readonly report: Report;
  readonly rows: readonly ReportRow[];
}

export function ExportButtons({ report, rows }: Props): ReactElement {
  const { t } = useTranslation();
  // One for both, because Android refuses a second share during the first.
  const [busy, run] = useBusy();
  return (
    <HStack wrap>
      <Button
        kind="secondary"
        grow
        disabled={busy}
        label={t("report.exportDetails")}
        onPress={() => run(() => exportReport("details", report, rows))}
      />
      <Button
        grow
        icon="share-2"
        disabled={busy}
        label={t("report.exportSummary")}
        onPress={() => run(() => exportReport("summary", report, rows))}
      />
    </HStack>
  );
}
