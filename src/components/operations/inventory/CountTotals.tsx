import type { ReactElement } from "react";
import { RESULT_TONES } from "@/components/operations/looks";
import { Figure } from "@/components/ui/Figure";
import { HStack } from "@/components/ui/Stack";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { COUNT_RESULTS, tallyResults } from "@/lib/operations/discrepancy";

export function CountTotals({ checkId }: { readonly checkId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const tally = tallyResults(useRecords(records => records.checkItems.by("checkId", checkId)));
  return (
    <HStack gap="xs" wrap>
      {COUNT_RESULTS.map(result => {
        const name = t(`inventory.results.${result}`);
        return (
          <Figure
            key={result}
            tone={RESULT_TONES[result]}
            value={format.number(tally[result])}
            label={name}
            spokenLabel={t("inventory.resultTotal", { result: name, total: tally[result] })}
            perRow={4}
          />
        );
      })}
    </HStack>
  );
}
