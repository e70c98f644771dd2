import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { deleteShift } from "@/components/schedule/removalActions";
import { shiftIcon } from "@/components/schedule/shiftIcon";
import { NobodyMatches } from "@/components/staff/NobodyMatches";
import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { List } from "@/components/ui/List";
import { showMenu } from "@/components/ui/menu";
import { Notice } from "@/components/ui/Notice";
import { SampleTag } from "@/components/ui/SampleTag";
import { Screen } from "@/components/ui/Screen";
import { SearchBox } from "@/components/ui/SearchBox";
import { HStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { goBack } from "@/hooks/navigation";
import { usePhase } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import { useShiftWording } from "@/hooks/useShiftWording";
import { useStaffByName } from "@/hooks/useStaffByName";
import { useTranslation } from "@/hooks/useTranslation";
import type { Shift } from "@/lib/records/model";
import { searchStaff } from "@/lib/staff/search";
import { ConfirmTheRest, LiveCounts, ShiftCautions } from "./RollCallParts";
import { RollCallRow } from "./RollCallRow";

const SEARCH_FROM = 9;

export function RollCall({ shift }: { readonly shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const wording = useShiftWording();
  const phase = usePhase(shift);
  const [query, setQuery] = useState("");
  // As text, which stays the same while people are marked, so the list does not redraw.
  const crewIds = useRecords(records =>
    JSON.stringify(records.assignments.by("shiftId", shift.id).map(one => one.staffId))
  );
  const onIt = new Set<string>(JSON.parse(crewIds));
  const crew = useStaffByName().filter(person => onIt.has(person.id));
  const back = `/schedule?date=${shift.date}` as const;
  const edit = (): void => router.navigate(`/shift/${shift.id}/edit`);

  const openMenu = (): unknown =>
    showMenu({ title: wording.title(shift), subtitle: wording.when(shift) }, [
      {
        icon: "copy",
        title: t("shift.duplicate"),
        onPress: () => router.push(`/shift/new?like=${shift.id}`),
      },
      {
        icon: "trash-2",
        tone: "bad",
        title: t("common.delete"),
        onPress: async () => (await deleteShift(shift)) && goBack(back),
      },
    ]);

  return (
    <Screen
      back={back}
      title={wording.title(shift)}
      actions={
        <>
          <IconButton icon="more-horizontal" label={t("common.moreActions")} onPress={openMenu} />
          <IconButton kind="filled" icon="edit-2" label={t("common.edit")} onPress={edit} />
        </>
      }
      toolbar={
        <>
          <HStack gap="xs" wrap>
            <Icon name={shiftIcon(shift)} size={16} />
            <Text variant="label" ink="second" fixed>
              {wording.when(shift)}
            </Text>
            {shift.isSample && <SampleTag />}
          </HStack>
          {crew.length > 0 && <LiveCounts shift={shift} />}
        </>
      }
      footer={crew.length > 0 && <ConfirmTheRest shift={shift} />}
    >
      <List
        items={searchStaff(crew, query)}
        keyOf={person => person.id}
        renderRow={person => <RollCallRow shiftId={shift.id} person={person} />}
        header={
          <>
            {shift.notes ? <Notice tone="accent" icon="file-text" text={shift.notes} /> : null}
            {phase === "coming" && crew.length > 0 && (
              <Text variant="detail" ink="second">
                {t("rollCall.notStarted")}
              </Text>
            )}
            {(crew.length >= SEARCH_FROM || query !== "") && (
              <SearchBox label={t("staff.search")} value={query} onChange={setQuery} />
            )}
          </>
        }
        footer={phase === "coming" && <ShiftCautions shift={shift} />}
        empty={
          crew.length > 0 ? (
            <NobodyMatches onReset={() => setQuery("")} />
          ) : (
            <EmptyView
              icon="users"
              tone="caution"
              title={t("shift.nobody")}
              body={t("rollCall.emptyBody")}
            >
              <Button icon="user-plus" label={t("shift.choosePeople")} onPress={edit} />
            </EmptyView>
          )
        }
      />
    </Screen>
  );
}
