import type { ReactElement } from "react";
import { useBusy } from "@/hooks/useBusy";
import { themedStyles } from "@/hooks/useTheme";
import { corner, measure } from "@/theme";
import { type Glyph, Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  readonly icon: Glyph;
  readonly label: string;
  /** If it returns a promise, further taps are ignored until that settles. */
  readonly onPress: () => unknown;
  readonly kind?: "filled" | "raised" | "plain";
  readonly disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  kind = "raised",
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const [, run] = useBusy();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => run(onPress)}
      style={[styles.round, styles[kind]]}
    >
      <Icon name={icon} size={20} ink={kind === "filled" ? "onPrimary" : "main"} />
    </Touchable>
  );
}

const useStyles = themedStyles(theme => ({
  round: {
    width: measure.target,
    height: measure.target,
    borderRadius: corner.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  filled: { backgroundColor: theme.primary[0], boxShadow: theme.shadows.row },
  raised: { backgroundColor: theme.raised, borderWidth: 1, borderColor: theme.border },
  plain: {},
}));
