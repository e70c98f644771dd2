import type { ReactElement } from "react";
import { View } from "@/components/ui/primitives";
import { Text } from "@/components/ui/Text";
import { useCramped } from "@/hooks/useCramped";
import { useFormat } from "@/hooks/useSettings";
import { themedStyles } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { COUNTED, type SampleCounts } from "@/lib/samples/plan";
import { corner, space } from "@/theme";

/** How many there are of each kind of record. Kinds with none are left out. */
export function CountGrid({ counts }: { readonly counts: SampleCounts }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const cramped = useCramped();
  return (
    <View role="list" style={styles.grid}>
      {COUNTED.filter(name => counts[name] > 0).map(name => (
        <View key={name} role="listitem" accessible style={[styles.cell, cramped && styles.wide]}>
          <Text variant="heading">{format.number(counts[name])}</Text>
          <Text variant="caption" ink="second">
            {t(`samples.counts.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.sm,
    padding: space.md,
    borderRadius: corner.lg,
    backgroundColor: theme.tones.accent.tint,
  },
  cell: { flexBasis: 92, flexGrow: 1 },
  wide: { flexBasis: "100%" },
}));
