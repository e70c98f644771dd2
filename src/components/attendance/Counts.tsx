import type { ReactElement } from "react";
import { Figure } from "@/components/ui/Figure";
import { HStack } from "@/components/ui/Stack";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import type { Tally } from "@/lib/attendance/tally";
import { STATUS_LOOK } from "./statusLook";

export const COUNT_ORDER = ["Confirmed", "Scheduled", "Absent"] as const;

export function CountFigures({ counts }: { readonly counts: Tally }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <HStack wrap testID="counts">
      {COUNT_ORDER.map(status => (
        <Figure
          key={status}
          tone={STATUS_LOOK[status].tone}
          value={format.number(counts[status])}
          label={t(`statuses.${status}`)}
        />
      ))}
    </HStack>
  );
}
