import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { STATUS_LOOK } from "@/components/attendance/statusLook";
import { Card } from "@/components/ui/Card";
import { Dot } from "@/components/ui/Dot";
import { Ring } from "@/components/ui/Ring";
import { HStack, VStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useSettings";
import { themedStyles } from "@/hooks/useTheme";
import { COUNTED, type Figures } from "@/lib/report/report";
import { space } from "@/theme";

export function TotalsCard({ totals }: { readonly totals: Figures }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const slices = COUNTED.map(status => ({
    share: totals[status] / totals.shifts,
    tone: STATUS_LOOK[status].tone,
  }));
  const sums = [
    [t("report.columns.shifts"), totals.shifts],
    [t("report.daysWorked"), totals.days],
    [t("report.confirmedHours"), totals.minutes / 60],
  ] as const;
  return (
    <Card testID="report-totals">
      <HStack gap="xl" wrap style={styles.top}>
        <Ring slices={slices}>
          <Text variant="figure" fixed>
            {totals.rate === null ? "–" : format.percent(totals.rate)}
          </Text>
          <Text variant="caption" ink="second" fixed>
            {t("report.columns.rate")}
          </Text>
        </Ring>
        <VStack style={styles.legend}>
          {COUNTED.filter(status => status !== "Scheduled" || totals[status] > 0).map(status => (
            <HStack key={status} accessible>
              <Dot tone={STATUS_LOOK[status].tone} size={8} />
              <Text variant="detail" ink="second" style={styles.status}>
                {t(`statuses.${status}`)}
              </Text>
              <Text variant="row">{format.number(totals[status])}</Text>
            </HStack>
          ))}
        </VStack>
      </HStack>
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
  top: { justifyContent: "center" },
  legend: { flexGrow: 1, maxWidth: "100%" },
  status: { flexGrow: 1 },
  sums: { paddingTop: space.md, borderTopWidth: 1, borderColor: theme.border },
}));
