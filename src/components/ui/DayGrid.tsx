import type { ReactElement } from "react";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useSettings";
import { themedStyles } from "@/hooks/useTheme";
import type { Day } from "@/lib/time/days";
import { DayCell, type DayMark } from "./DayCell";
import { View } from "./primitives";
import { Text } from "./Text";
import { sevenAcross } from "./WeekCard";

interface Props {
  /** Monday-first rows: one for a date strip, or `calendarWeeks` for a month. */
  readonly weeks: readonly (readonly Day[])[];
  /** Any day of the month on show. Days of other months are dimmed. */
  readonly month?: Day;
  readonly chosen: Day | null;
  readonly markOf?: (day: Day) => DayMark;
  readonly onChoose: (day: Day) => void;
}

export function DayGrid({ weeks, month, chosen, markOf, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  // Keyed by position, so that stepping to another week reuses the cells.
  return (
    <View
      role="radiogroup"
      aria-label={format.day(month ?? weeks[0]?.[0] ?? "", "month")}
      style={sevenAcross}
    >
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day, column) => (
          <Text
            key={column}
            variant="tag"
            ink="faint"
            center
            fixed
            numberOfLines={1}
            style={styles.weekday}
          >
            {format.day(day, "weekday")}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={[styles.week, markOf && row > 0 && styles.ruled]}>
          {week.map((day, column) => (
            <DayCell
              key={column}
              day={day}
              chosen={day === chosen}
              isToday={day === today}
              dim={month !== undefined && day.slice(0, 7) !== month.slice(0, 7)}
              mark={markOf?.(day)}
              onPress={onChoose}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  week: { flexDirection: "row" },
  // Without a line, a day's mark could be read as belonging to the day beneath it.
  ruled: { borderTopWidth: 1, borderColor: theme.border },
  weekday: { flex: 1 },
}));
