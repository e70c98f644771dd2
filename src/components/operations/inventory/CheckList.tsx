import { router } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { FilteredList } from "@/components/operations/FilteredList";
import { CHECK_TONES, SEGMENT_ICONS } from "@/components/operations/looks";
import { checkPage } from "@/components/operations/pages";
import { useListFilter } from "@/components/operations/useListFilter";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Pill } from "@/components/ui/Pill";
import { RowContent } from "@/components/ui/RowContent";
import { Text } from "@/components/ui/Text";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { tallyResults } from "@/lib/operations/discrepancy";
import { newestFirst } from "@/lib/operations/newestFirst";
import { CHECK_STATUSES, type InventoryCheck } from "@/lib/records/model";

function CheckRow({ check }: { readonly check: InventoryCheck }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const items = useRecords(records => records.checkItems.by("checkId", check.id));
  const counted = items.length - tallyResults(items).Uncounted;
  const tone = CHECK_TONES[check.status];
  return (
    <Card compact onPress={() => router.navigate(checkPage(check.id))}>
      <RowContent
        leading={<IconTile icon={SEGMENT_ICONS.inventory} tone={tone} />}
        title={check.zone}
        detail={format.day(check.date, "date")}
        sample={check.isSample}
        status={<Pill tone={tone} label={t(`inventory.statuses.${check.status}`)} />}
      >
        <Text variant="detail" ink="second">
          {t("inventory.counted", { counted, total: items.length })}
        </Text>
      </RowContent>
    </Card>
  );
}

export function CheckList(): ReactElement {
  const { t } = useTranslation();
  const { chosen: status, ...filtering } = useListFilter(CHECK_STATUSES, one =>
    t(`inventory.statuses.${one}`)
  );
  const table = useRecords(records => records.checks);
  const checks = useMemo(
    () => newestFirst(status ? table.by("status", status) : table.all(), one => one.date),
    [table, status]
  );
  return (
    <FilteredList
      {...filtering}
      subject="inventory"
      icon={SEGMENT_ICONS.inventory}
      addPage="/check/new"
      filterLabel={t("operations.status")}
      blank={table.size === 0}
      items={checks}
      renderRow={check => <CheckRow check={check} />}
    />
  );
}
