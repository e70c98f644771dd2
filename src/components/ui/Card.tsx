import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { themedStyles } from "@/hooks/useTheme";
import { corner, space } from "@/theme";
import { View } from "./primitives";
import { Touchable } from "./Touchable";

interface Props {
  readonly children: ReactNode;
  /** A card that can be tapped must hold no other control. */
  readonly onPress?: () => void;
  /** The smaller, lighter card of a list row. */
  readonly compact?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly testID?: string;
}

export function Card({ onPress, compact, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const look = [styles.card, compact && styles.compact, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}

const useStyles = themedStyles(theme => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.xxl,
    backgroundColor: theme.card,
    borderWidth: 1,
    borderColor: theme.highlight,
    boxShadow: theme.shadows.card,
  },
  compact: {
    gap: space.sm,
    padding: space.md,
    borderRadius: corner.xl,
    boxShadow: theme.shadows.row,
  },
}));
