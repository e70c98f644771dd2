import type { ReactElement } from "react";
import { themedStyles } from "@/hooks/useTheme";
import { corner, measure, space } from "@/theme";
import { View } from "./primitives";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  readonly label: string;
  readonly chosen?: boolean;
  readonly onPress: () => void;
  readonly role?: "radio" | "checkbox" | "button";
  readonly spokenLabel?: string;
}

export function Chip({
  label,
  chosen = false,
  onPress,
  role = "radio",
  spokenLabel,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === "button" ? undefined : chosen}
      haptic="selection"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, chosen && styles.chosen]}>
        <Text variant="label" ink={chosen ? "onPrimary" : "second"} center>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(theme => ({
  target: {
    minHeight: measure.target,
    minWidth: measure.target,
    maxWidth: "100%",
    paddingVertical: space.xs,
  },
  chip: {
    minHeight: measure.chip,
    justifyContent: "center",
    paddingHorizontal: space.gutter,
    borderRadius: corner.xl,
    borderWidth: 1,
    borderColor: theme.track,
    backgroundColor: theme.raised,
  },
  chosen: { backgroundColor: theme.primary[0], borderColor: theme.primary[0] },
}));
