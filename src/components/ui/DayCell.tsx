import type { ReactElement, ReactNode } from "react";
import { useFormat } from "@/hooks/useSettings";
import { themedStyles } from "@/hooks/useTheme";
import type { Day } from "@/lib/time/days";
import { corner, measure } from "@/theme";
import { View } from "./primitives";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface DayMark {
  /** Drawn under the number. */
  readonly content: ReactNode;
  readonly spoken: string;
}

interface Props {
  readonly day: Day;
  readonly chosen: boolean;
  readonly isToday: boolean;
  readonly dim?: boolean;
  readonly mark?: DayMark;
  readonly onPress: (day: Day) => void;
}

export function DayCell({ day, chosen, isToday, dim, mark, onPress }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const name = format.day(day, "long");
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={mark?.spoken ? `${name}, ${mark.spoken}` : name}
      haptic="selection"
      onPress={() => onPress(day)}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, chosen && styles.chosen]}>
        <Text
          variant={dim ? "detail" : "row"}
          ink={chosen ? "onPrimary" : dim ? "faint" : "main"}
          fixed
        >
          {Number(day.slice(8))}
        </Text>
      </View>
      {mark?.content}
    </Touchable>
  );
}

const useStyles = themedStyles(theme => ({
  cell: {
    flex: 1,
    minHeight: measure.target,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 3,
  },
  circle: {
    width: 32,
    height: 32,
    borderRadius: corner.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  today: { borderWidth: 1.5, borderColor: theme.activeTab },
  chosen: { backgroundColor: theme.primary[0], borderColor: theme.primary[0] },
}));
