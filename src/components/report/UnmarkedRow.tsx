import type { ReactElement } from "react";
import { STATUS_LOOK } from "@/components/attendance/statusLook";
import { ActionRow } from "@/components/ui/ActionRow";
import { Card } from "@/components/ui/Card";
import { useTranslation } from "@/hooks/useTranslation";
import { type Report, unmarkedShifts } from "@/lib/report/report";
import { openUnmarked } from "./UnmarkedSheet";

export function UnmarkedRow({ report }: { readonly report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const shifts = unmarkedShifts(report);
  if (shifts.length === 0) return null;
  return (
    <Card compact>
      <ActionRow
        {...STATUS_LOOK.Unmarked}
        title={t("report.unmarked", { count: shifts.length })}
        detail={t("report.unmarkedBody")}
        onPress={() => openUnmarked(shifts)}
      />
    </Card>
  );
}
