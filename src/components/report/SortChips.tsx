import type { ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { ChipStrip } from "@/components/ui/ChipGroup";
import { useTranslation } from "@/hooks/useTranslation";
import { COLUMNS, nextOrder, type Order } from "@/lib/report/order";
import { columnLabel } from "./columnLabel";

interface Props {
  readonly order: Order;
  readonly onChange: (order: Order) => void;
}

export function SortChips({ order, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const direction = order.falling ? "falling" : "rising";
  return (
    <ChipStrip role="radiogroup" label={t("report.sortBy")}>
      {COLUMNS.map(column => {
        const label = columnLabel(t, column);
        const chosen = column === order.column;
        return (
          <Chip
            key={column}
            chosen={chosen}
            label={chosen ? `${label} ${order.falling ? "↓" : "↑"}` : label}
            spokenLabel={chosen ? t(`report.${direction}`, { column: label }) : undefined}
            onPress={() => onChange(nextOrder(order, column))}
          />
        );
      })}
    </ChipStrip>
  );
}
