import type { ReactElement } from "react";
import { themedStyles } from "@/hooks/useTheme";
import { corner, measure } from "@/theme";
import { View } from "./primitives";
import { RowContent, type RowContentProps } from "./RowContent";
import { Touchable } from "./Touchable";

interface Props extends Pick<RowContentProps, "leading" | "title" | "detail"> {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the switch, which a gloved thumb hits more easily than the knob. */
export function SwitchRow({ value, onChange, ...content }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      haptic="selection"
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent
        {...content}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={[styles.knob, value && styles.knobOn]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = themedStyles(theme => ({
  row: { minHeight: measure.control, justifyContent: "center" },
  track: {
    width: 50,
    padding: 3,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: theme.outline,
  },
  trackOn: {
    alignItems: "flex-end",
    backgroundColor: theme.primary[0],
    borderColor: theme.primary[0],
  },
  knob: { width: 22, height: 22, borderRadius: corner.pill, backgroundColor: theme.outline },
  knobOn: { backgroundColor: theme.onPrimary },
}));
