import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RESULT_TONES } from "@/components/operations/looks";
import { HStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useTheme } from "@/hooks/useTheme";
import { COUNT_RESULTS, tallyResults } from "@/lib/operations/discrepancy";
import { corner, space } from "@/theme";

export function CountTotals({ checkId }: { readonly checkId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { tones } = useTheme();
  const tally = tallyResults(useRecords(records => records.checkItems.by("checkId", checkId)));
  return (
    <HStack gap="xs" wrap>
      {COUNT_RESULTS.map(result => {
        const tone = RESULT_TONES[result];
        const name = t(`inventory.results.${result}`);
        return (
          <View
            key={result}
            accessible
            role="group"
            aria-label={t("inventory.resultTotal", { result: name, total: tally[result] })}
            style={[styles.total, { backgroundColor: tones[tone].tint }]}
          >
            <Text variant="figure" ink={tone} fixed>
              {format.number(tally[result])}
            </Text>
            <Text variant="tag" ink={tone} fixed>
              {name}
            </Text>
          </View>
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  total: {
    flexGrow: 1,
    minWidth: "20%",
    alignItems: "center",
    padding: space.xs,
    paddingBottom: space.sm,
    borderRadius: corner.lg,
  },
});
