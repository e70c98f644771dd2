import type { ReactElement } from "react";
import { useBusy } from "@/hooks/useBusy";
import { themedStyles } from "@/hooks/useTheme";
import { corner, measure, space } from "@/theme";
import { type Glyph, Icon } from "./Icon";
import { PrimaryFill } from "./PrimaryFill";
import { View } from "./primitives";
import { type Ink, Text } from "./Text";
import { Touchable } from "./Touchable";

export type ButtonKind = "primary" | "secondary" | "danger" | "quiet";

interface Props {
  readonly label: string;
  /** If it returns a promise, further taps are ignored until that settles. */
  readonly onPress: () => unknown;
  readonly kind?: ButtonKind;
  readonly icon?: Glyph;
  readonly small?: boolean;
  /** Shares a row's width with its neighbours, and wraps below them when it does not fit. */
  readonly grow?: boolean;
  readonly disabled?: boolean;
  /** For a screen reader, where the label alone does not say what it acts on. */
  readonly spokenLabel?: string;
}

const INKS: Record<ButtonKind, Ink> = {
  primary: "onPrimary",
  secondary: "main",
  danger: "bad",
  quiet: "accent",
};

export function Button({
  label,
  onPress,
  kind = "primary",
  icon,
  small,
  grow,
  disabled,
  spokenLabel,
}: Props): ReactElement {
  const styles = useStyles();
  const [busy, run] = useBusy();
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => run(onPress)}
      style={[styles.button, styles[kind], small && styles.small, grow && styles.grow]}
    >
      {kind === "primary" && <PrimaryFill radius={corner.md} />}
      <View style={styles.content}>
        {icon && <Icon name={icon} size={small ? 16 : 18} ink={INKS[kind]} />}
        <Text variant={small ? "label" : "strong"} ink={INKS[kind]} center>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(theme => ({
  button: {
    minHeight: measure.control,
    minWidth: measure.target,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.sm },
  small: { minHeight: measure.target, paddingHorizontal: space.md },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: theme.primary[0], boxShadow: theme.shadows.row },
  secondary: { backgroundColor: theme.raised, borderWidth: 1, borderColor: theme.track },
  danger: { backgroundColor: theme.tones.bad.tint },
  quiet: {},
}));
