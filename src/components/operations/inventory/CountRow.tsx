import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import type { LiveEntries, Meaning } from "@/components/operations/liveEntries";
import { RESULT_TONES } from "@/components/operations/looks";
import { QuantityField, QuantityProblem } from "@/components/operations/QuantityField";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { View } from "@/components/ui/primitives";
import { RowContent } from "@/components/ui/RowContent";
import { HStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useCramped } from "@/hooks/useCramped";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { differenceOf, resultOf } from "@/lib/operations/discrepancy";
import { readQuantity } from "@/lib/operations/quantity";

function readCount(text: string, groupMark: string): Meaning {
  return text.trim() === "" ? { quantity: null } : readQuantity(text, groupMark, 0);
}

interface Props {
  readonly itemId: string;
  readonly entries: LiveEntries;
  readonly closed: boolean;
}

export function CountRow({ itemId, entries, closed }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const cramped = useCramped();
  const item = useRecords(records => records.checkItems.get(itemId));
  const typed = useStore(entries.store, all => all[itemId]?.quantity);
  if (!item) return null;
  const { sku, actualQty } = item;
  // The badge speaks of what is in the field, so it does not wait for the write.
  const shown = typed === undefined || closed ? item : { ...item, actualQty: typed };
  const result = resultOf(shown);
  const name = t(`inventory.results.${result}`);
  const difference = differenceOf(shown);
  const badge = difference
    ? t("inventory.resultBy", { result: name, difference: format.signed(difference) })
    : name;
  const entry = { entries, itemId, stored: actualQty };
  const actual = closed ? (
    actualQty != null && <Text variant="heading">{format.number(actualQty)}</Text>
  ) : (
    <View style={cramped ? styles.wide : styles.narrow}>
      <QuantityField
        {...entry}
        label={t("inventory.actualOf", { sku })}
        placeholder={t("inventory.actual")}
        read={readCount}
      />
    </View>
  );
  return (
    <Card compact testID="count-row">
      <RowContent title={sku} detail={item.name} status={actual}>
        <HStack gap="xs" wrap style={styles.outcome}>
          <Text variant="label" ink="second">
            {t("inventory.expectedQuantity", { quantity: item.expectedQty })}
          </Text>
          <Pill tone={RESULT_TONES[result]} label={badge} />
        </HStack>
      </RowContent>
      {!closed && <QuantityProblem {...entry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  narrow: { width: 96 },
  wide: { flex: 1 },
  outcome: { paddingVertical: 2 },
});
