import type { ReactElement } from "react";
import { STATUS_LOOK } from "@/components/attendance/statusLook";
import { Card } from "@/components/ui/Card";
import { View } from "@/components/ui/primitives";
import { HStack, VStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useSettings";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { COUNTED, type Report } from "@/lib/report/report";
import { trendOf, worstBar } from "@/lib/report/trend";
import { corner, space } from "@/theme";

const HEIGHT = 84;
/** The percentage of the width that the bars take, between their gaps. */
const BAR_SHARE = 68;
/** Up to so many bars are each wide enough for a label. */
const FEW = 7;

export function TrendChart({ report }: { readonly report: Report }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { tones } = useTheme();
  const styles = useStyles();
  const trend = trendOf(report);
  const { unit, bars } = trend;
  const tallest = Math.max(...bars.map(bar => bar.total));
  const worst = worstBar(trend);
  const insight = worst
    ? t("report.mostAbsences", {
        when: format.range(worst.range, unit === "day" ? "short" : "date"),
        absent: worst.Absent,
      })
    : t("report.noAbsences");
  const width = `${BAR_SHARE / bars.length}%` as const;
  const few = bars.length <= FEW;
  const { from, to } = report.range;
  const middle = bars[Math.floor(bars.length / 2)]?.range.from ?? from;
  const ticks = few
    ? bars.map(bar => format.day(bar.range.from, "weekday"))
    : [from, middle, to].map(day => format.day(day, unit === "day" ? "dayMonth" : "date"));
  return (
    <Card>
      <VStack gap="none">
        <Text role="heading" aria-level={2} variant="strong">
          {t(`report.trend.${unit}`)}
        </Text>
        <Text variant="detail" ink="second">
          {insight}
        </Text>
      </VStack>
      <HStack aria-hidden top gap="xs">
        <View style={styles.scale}>
          {[tallest, 0].map(value => (
            <Text key={value} variant="caption" ink="faint" fixed>
              {format.number(value)}
            </Text>
          ))}
        </View>
        <VStack gap="xs" grow>
          <View style={styles.plot}>
            {bars.map(bar => (
              <View
                key={bar.range.from}
                style={[styles.bar, bar.total === 0 && styles.none, { width }]}
              >
                {COUNTED.filter(status => bar[status] > 0).map(status => (
                  <View
                    key={status}
                    style={{
                      height: (HEIGHT * bar[status]) / tallest,
                      backgroundColor: tones[STATUS_LOOK[status].tone].solid,
                    }}
                  />
                ))}
              </View>
            ))}
          </View>
          <HStack gap="none" spread>
            {ticks.map((tick, place) => (
              <Text
                key={place}
                variant="caption"
                ink="faint"
                center
                fixed
                style={few && styles.slot}
              >
                {tick}
              </Text>
            ))}
          </HStack>
        </VStack>
      </HStack>
    </Card>
  );
}

const useStyles = themedStyles(theme => ({
  scale: { height: HEIGHT, justifyContent: "space-between", alignItems: "flex-end" },
  plot: {
    height: HEIGHT,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-around",
  },
  slot: { flex: 1 },
  bar: {
    maxWidth: space.xxl,
    flexDirection: "column-reverse",
    borderRadius: corner.xs,
    overflow: "hidden",
  },
  none: { height: 3, backgroundColor: theme.track },
}));
