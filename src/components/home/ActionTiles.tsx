import { router } from "expo-router";
import type { ReactElement } from "react";
import { type Glyph, Icon } from "@/components/ui/Icon";
import { PrimaryFill } from "@/components/ui/PrimaryFill";
import { View } from "@/components/ui/primitives";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useCramped } from "@/hooks/useCramped";
import { themedStyles } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { corner, space } from "@/theme";

interface TileProps {
  readonly icon: Glyph;
  readonly label: string;
  readonly primary?: boolean;
  readonly onPress: () => void;
}

function Tile({ icon, label, primary, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  const ink = primary ? "onPrimary" : "accent";
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, primary && styles.primary, !useCramped() && styles.half]}
    >
      {primary && <PrimaryFill radius={corner.xl} />}
      <View style={styles.content}>
        <Icon name={icon} size={22} ink={ink} />
        <Text variant="label" ink={primary ? ink : "main"} center>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ActionTiles(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.tiles, !useCramped() && styles.sideBySide]}>
      <Tile
        primary
        icon="plus-circle"
        label={t("shift.add")}
        onPress={() => router.navigate("/shift/new")}
      />
      <Tile
        icon="bar-chart-2"
        label={t("schedule.report")}
        onPress={() => router.navigate("/attendance")}
      />
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  tiles: { gap: space.md },
  sideBySide: { flexDirection: "row" },
  tile: {
    justifyContent: "center",
    padding: space.lg,
    borderRadius: corner.xl,
    backgroundColor: theme.card,
    boxShadow: theme.shadows.card,
  },
  half: { flex: 1 },
  primary: { backgroundColor: theme.primary[0] },
  content: { alignItems: "center", gap: space.sm },
}));
