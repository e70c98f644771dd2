import type { ReactElement } from "react";
import type { LiveEntries, Meaning } from "@/components/operations/liveEntries";
import { QuantityField, QuantityProblem } from "@/components/operations/QuantityField";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { RowContent } from "@/components/ui/RowContent";
import { HStack, VStack } from "@/components/ui/Stack";
import { useRecords } from "@/hooks/useRecords";
import { useTranslation } from "@/hooks/useTranslation";
import { stepPacked } from "@/lib/operations/packingOrders";
import { clampPacked, progressOf } from "@/lib/operations/packingProgress";
import { NOT_WHOLE, readWholeNumber } from "@/lib/operations/quantity";
import { commit } from "@/store/commit";
import { PackedBar } from "./PackedBar";

function readPacked(text: string, groupMark: string, required: number): Meaning {
  // Blank is a field on its way to another number, never 0.
  if (text.trim() === "") return {};
  const typed = readWholeNumber(text, groupMark);
  if (typed === null) return NOT_WHOLE;
  const quantity = clampPacked(typed, required);
  return quantity === typed ? { quantity } : { quantity, text: String(quantity) };
}

interface Props {
  readonly itemId: string;
  readonly entries: LiveEntries;
}

export function PackItemRow({ itemId, entries }: Props): ReactElement | null {
  const { t } = useTranslation();
  const item = useRecords(records => records.packingItems.get(itemId));
  if (!item) return null;
  const { sku, requiredQty } = item;
  const entry = { entries, itemId, stored: item.packedQty };
  // Returns no promise and is never disabled, or a tap made during the last one's write would be lost.
  const stepBy = (step: 1 | -1): void => {
    entries.forget(itemId);
    void commit(records => stepPacked(records, { itemId, step }));
  };
  return (
    <Card compact testID="pack-row">
      <RowContent title={sku} detail={item.name} />
      <PackedBar progress={progressOf([item])} label={t("packing.progressOf", { sku })} />
      <HStack gap="md">
        <IconButton
          icon="minus"
          label={t("packing.oneFewer", { sku })}
          onPress={() => stepBy(-1)}
        />
        <VStack grow>
          <QuantityField
            {...entry}
            label={t("packing.packedOf", { sku })}
            read={(text, groupMark) => readPacked(text, groupMark, requiredQty)}
          />
        </VStack>
        <IconButton
          kind="filled"
          icon="plus"
          label={t("packing.oneMore", { sku })}
          onPress={() => stepBy(1)}
        />
      </HStack>
      <QuantityProblem {...entry} />
    </Card>
  );
}
