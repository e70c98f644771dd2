import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/Avatar";
import { View } from "@/components/ui/primitives";
import { Text } from "@/components/ui/Text";
import { useNarrow } from "@/hooks/useCramped";
import { themedStyles } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import type { Staff } from "@/lib/records/model";
import { corner, space } from "@/theme";

const FACE = 30;

/** A few overlapping faces and the head count. */
export function Faces({ people }: { readonly people: readonly Staff[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const most = useNarrow() ? 1 : 3;
  return (
    <View role="img" aria-label={t("staff.count", { count: people.length })} style={styles.row}>
      {people.slice(0, most).map((person, place) => (
        <Avatar key={place} person={person} size={FACE} style={styles.face} />
      ))}
      <View style={styles.count}>
        <Text variant="label" ink="onPrimary" fixed>
          {people.length}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(theme => {
  const rim = { borderRadius: corner.pill, borderWidth: 2, borderColor: theme.card };
  return {
    row: { flexDirection: "row", alignItems: "center" },
    face: { ...rim, marginRight: -space.sm, backgroundColor: theme.border },
    count: {
      ...rim,
      minWidth: FACE,
      height: FACE,
      paddingHorizontal: space.xs,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: theme.primary[0],
    },
  };
});
