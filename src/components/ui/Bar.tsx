import type { ReactElement } from "react";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { corner, type Tone } from "@/theme";
import { Stretch } from "./Motion";
import { View } from "./primitives";

export interface Slice {
  /** A share of the whole, from 0 to 1. */
  readonly share: number;
  readonly tone: Tone;
}

interface Props {
  readonly slices: readonly Slice[];
  /** Makes it a progress bar for a screen reader. Leave it out where the numbers stand beside it. */
  readonly label?: string;
  /** Moves in steps, for work that an animation in every frame would slow down. */
  readonly stepped?: boolean;
}

export function Bar({ slices, label, stepped }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const Fill = stepped ? View : Stretch;
  const percent = Math.round(100 * slices.reduce((sum, slice) => sum + slice.share, 0));
  const spoken = label
    ? ({
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": percent,
      } as const)
    : { "aria-hidden": true };
  return (
    <View style={styles.track} {...spoken}>
      {slices.map(({ share, tone }, place) => (
        <Fill
          key={place}
          style={{ width: `${share * 100}%`, backgroundColor: tones[tone].solid }}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  track: {
    flexDirection: "row",
    height: 8,
    borderRadius: corner.pill,
    overflow: "hidden",
    backgroundColor: theme.track,
  },
}));
