import type { ReactElement } from "react";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { corner, measure, space, type Tone } from "@/theme";
import type { Option } from "./ChipGroup";
import { View } from "./primitives";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Segment<T> extends Option<T> {
  readonly tone?: Tone;
  /** Outlined instead of filled when chosen, for a value that means "nothing yet". */
  readonly soft?: boolean;
}

interface Props<T> {
  /** Names the control for a screen reader. */
  readonly label: string;
  readonly options: readonly Segment<T>[];
  readonly value: T;
  readonly onChange: (value: T) => void;
}

/** Segments that do not fit side by side wrap, so that no word is ever cut. */
export function Segmented<T>({ label, options, value, onChange }: Props<T>): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        const { text, tint } = theme.tones[option.tone ?? "accent"];
        const look = option.soft
          ? { backgroundColor: tint, borderColor: text }
          : { backgroundColor: option.tone ? text : theme.primary[0] };
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && look]}
          >
            <Text
              variant="label"
              ink={!chosen ? "second" : option.soft ? option.tone : "onPrimary"}
              center
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: corner.md + 1,
    borderWidth: 1,
    borderColor: theme.track,
    backgroundColor: theme.raised,
  },
  segment: {
    flexGrow: 1,
    minWidth: "28%",
    maxWidth: "100%",
    minHeight: measure.target,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: "transparent",
  },
}));
