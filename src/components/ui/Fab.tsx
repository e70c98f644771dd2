import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/hooks/useTheme";
import { corner, measure, space } from "@/theme";
import { Icon } from "./Icon";
import { useBottomRoom } from "./ScrollBody";
import { Touchable } from "./Touchable";

/** A list's "add" button. Give the list `fab` so that its last row scrolls clear. */
export function Fab({
  label,
  onPress,
}: {
  readonly label: string;
  readonly onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const bottom = useBottomRoom();
  const { right } = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.fab, { bottom, right: right + space.xl }]}
    >
      <Icon name="plus" size={26} ink="onPrimary" />
    </Touchable>
  );
}

const useStyles = themedStyles(theme => ({
  fab: {
    position: "absolute",
    width: measure.fab,
    height: measure.fab,
    borderRadius: corner.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.primary[0],
    boxShadow: theme.shadows.floating,
  },
}));
