import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { CallButton } from "@/components/staff/CallButton";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { View } from "@/components/ui/primitives";
import { Segmented } from "@/components/ui/Segmented";
import { HStack, VStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useNarrow } from "@/hooks/useCramped";
import { useNamer } from "@/hooks/useNamer";
import { useRecords } from "@/hooks/useRecords";
import { themedStyles } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { absenceCoveredBy, needsCover, standInFor } from "@/lib/attendance/cover";
import { mark } from "@/lib/attendance/marks";
import { ATTENDANCE, type Staff } from "@/lib/records/model";
import { commit } from "@/store/commit";
import { corner, measure, space } from "@/theme";
import { openCoverSheet } from "./CoverSheet";
import { STATUS_LOOK } from "./statusLook";

interface Props {
  readonly shiftId: string;
  readonly person: Staff;
}

/** Reads its own assignment, so that a mark redraws this row alone. */
export const RollCallRow = memo(function RollCallRow({
  shiftId,
  person,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const narrow = useNarrow();
  const nameOf = useNamer();
  const assignment = useRecords(records =>
    records.assignments.by("shiftId", shiftId).find(one => one.staffId === person.id)
  );
  const cover = useRecords(records =>
    records.staff.get(assignment && standInFor(records, assignment)?.staffId)
  );
  const covered = useRecords(records =>
    records.staff.get(assignment && absenceCoveredBy(records, assignment)?.staffId)
  );
  const isUncovered = useRecords(records => Boolean(assignment && needsCover(records, assignment)));
  if (!assignment) return null;
  const name = nameOf(person);
  const { id } = assignment;
  const role = t(`roles.${person.role}`);
  return (
    <Card compact testID="roll-call-row">
      <HStack gap="md" top>
        <View>
          <Avatar person={person} size={56} />
          <Touchable
            aria-label={name}
            onPress={() => router.push(`/staff/${person.id}`)}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <VStack gap="none" grow>
          <Text variant="strong">{name}</Text>
          {covered && (
            <Text variant="label" ink="accent">
              {t("cover.covering", { name: nameOf(covered) })}
            </Text>
          )}
          {cover && (
            <Text variant="label" ink="good">
              {t("cover.coveredBy", { name: nameOf(cover) })}
            </Text>
          )}
          <HStack gap="xs" top style={styles.actionLine}>
            <Text variant="detail" ink="second" fixed numberOfLines={2} style={styles.role}>
              {isUncovered && narrow
                ? ""
                : person.active
                  ? role
                  : `${role} · ${t("staff.inactive")}`}
            </Text>
            {isUncovered && (
              <Touchable
                aria-label={t("cover.findFor", { name })}
                onPress={() => void openCoverSheet(id)}
                style={styles.findCover}
              >
                <Text variant="label" ink="onPrimary" center fixed numberOfLines={2}>
                  {t("cover.find")}
                </Text>
              </Touchable>
            )}
            <CallButton person={person} />
          </HStack>
        </VStack>
      </HStack>
      <Segmented
        label={name}
        options={ATTENDANCE.map(value => ({
          value,
          label: t(`statuses.${value}`),
          tone: STATUS_LOOK[value].tone,
          soft: value === "Scheduled",
        }))}
        value={assignment.status}
        onChange={status =>
          void commit((records, context) => mark(records, { id, status }, context))
        }
      />
    </Card>
  );
});

const useStyles = themedStyles(theme => ({
  // The same height on every row, so that marking someone Absent never moves the rows below.
  actionLine: { height: measure.target },
  role: { flex: 1 },
  findCover: {
    height: measure.target,
    maxWidth: "72%",
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderRadius: corner.md,
    backgroundColor: theme.primary[0],
  },
}));
