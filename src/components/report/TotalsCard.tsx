import type { ReactElement } from "react";
import { StatusRing } from "@/components/attendance/StatusRing";
import { Card } from "@/components/ui/Card";
import { View } from "@/components/ui/primitives";
import { HStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useSettings";
import { themedStyles } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { COUNTED, type Figures } from "@/lib/report/report";
import { space } from "@/theme";

export function TotalsCard({ totals }: { readonly totals: Figures }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const shown = COUNTED.filter(status => status !== "Scheduled" || totals[status] > 0);
  const sums = [
    [t("report.columns.shifts"), totals.shifts],
    [t("report.daysWorked"), totals.days],
    [t("report.confirmedHours"), totals.minutes / 60],
  ] as const;
  return (
    <Card testID="report-totals">
      <StatusRing
        counts={shown.map(status => [status, totals[status]])}
        figure={totals.rate === null ? "–" : format.percent(totals.rate)}
        caption={t("report.columns.rate")}
      />
      <HStack wrap spread top style={styles.sums}>
        {sums.map(([label, value]) => (
          <View key={label} accessible>
            <Text variant="heading">{format.number(value)}</Text>
            <Text variant="caption" ink="second">
              {label}
            </Text>
          </View>
        ))}
      </HStack>
    </Card>
  );
}

const useStyles = themedStyles(theme => ({
  sums: { paddingTop: space.md, borderTopWidth: 1, borderColor: theme.border },
}));
