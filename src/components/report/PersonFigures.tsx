import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { STATUS_LOOK } from "@/components/attendance/statusLook";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { View } from "@/components/ui/primitives";
import { RowContent } from "@/components/ui/RowContent";
import { HStack } from "@/components/ui/Stack";
import { type Ink, Text } from "@/components/ui/Text";
import { useNamer } from "@/hooks/useNamer";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { FIGURES } from "@/lib/report/order";
import type { ReportRow } from "@/lib/report/report";
import { columnLabel } from "./columnLabel";

function inkOf(figure: (typeof FIGURES)[number], value: number): Ink {
  if (value === 0) return "faint";
  return figure === "Absent" || figure === "Unmarked" ? STATUS_LOOK[figure].tone : "main";
}

/** One person's line of the report. It opens their page. */
export function PersonFigures({ row }: { readonly row: ReportRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNamer();
  const { person, rate } = row;
  const role = t(`roles.${person.role}`);
  return (
    <Card compact testID="report-row" onPress={() => router.push(`/staff/${person.id}`)}>
      <RowContent
        leading={<Avatar person={person} size={40} />}
        title={nameOf(person)}
        detail={person.active ? role : t("report.inactiveRole", { role })}
        status={<Text variant="heading">{rate === null ? "–" : format.percent(rate)}</Text>}
      />
      <HStack gap="xs" wrap top>
        {FIGURES.map(figure => (
          <View key={figure} style={styles.figure}>
            <Text variant="row" ink={inkOf(figure, row[figure])}>
              {format.number(figure === "minutes" ? row.minutes / 60 : row[figure])}
            </Text>
            <Text variant="caption" ink="second">
              {columnLabel(t, figure)}
            </Text>
          </View>
        ))}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, alignItems: "center" } });
