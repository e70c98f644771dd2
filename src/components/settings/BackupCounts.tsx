import type { ReactElement } from "react";
import { useStore } from "zustand";
import { View } from "@/components/ui/primitives";
import { HStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useSettings";
import { themedStyles } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { photoNames } from "@/lib/backup/photos";
import type { CheckedBackup } from "@/lib/backup/read";
import { recordsStore } from "@/store/records";
import { corner, space } from "@/theme";

const KINDS = [
  "staff",
  "photos",
  "shifts",
  "receipts",
  "checks",
  "packingOrders",
  "announcements",
] as const;

/** What the backup holds, beside what it would replace, so that an old file is noticed. */
export function BackupCounts({ backup }: { readonly backup: CheckedBackup }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { records, status } = useStore(recordsStore);
  // Records that could not be read must not be shown as none.
  const knowsNow = status === "ready";
  return (
    <View style={styles.table}>
      {knowsNow && (
        <HStack aria-hidden top>
          <View style={styles.kind} />
          <Text variant="tag" ink="second" style={styles.number} fixed>
            {t("restore.now")}
          </Text>
          <Text variant="tag" ink="second" style={styles.number} fixed>
            {t("restore.inBackup")}
          </Text>
        </HStack>
      )}
      {KINDS.map(kind => {
        const name = t(`restore.counts.${kind}`);
        const [now, inBackup] =
          kind === "photos"
            ? [photoNames(records.staff.all()).length, backup.photos.size]
            : [records[kind].size, backup.data[kind].length];
        if (now + inBackup === 0 && kind !== "staff") return null;
        const spoken = t("restore.countsSpoken", { kind: name, now, inBackup });
        return (
          <HStack key={kind} accessible role="group" aria-label={knowsNow ? spoken : undefined}>
            <Text variant="detail" style={styles.kind} fixed>
              {name}
            </Text>
            {knowsNow && (
              <Text variant="detail" ink="second" style={styles.number} fixed>
                {format.number(now)}
              </Text>
            )}
            <Text variant="label" style={styles.number} fixed>
              {format.number(inBackup)}
            </Text>
          </HStack>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  table: {
    gap: space.xs,
    padding: space.md,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.raised,
  },
  kind: { flex: 1 },
  number: { minWidth: "21%", textAlign: "right" },
}));
