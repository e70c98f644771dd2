import type { ReactElement } from "react";
import { FitPills } from "@/components/schedule/FitPills";
import { usePlacement } from "@/components/schedule/usePlacement";
import { CallButton } from "@/components/staff/CallButton";
import { ActionRow } from "@/components/ui/ActionRow";
import { Avatar } from "@/components/ui/Avatar";
import { EmptyView } from "@/components/ui/EmptyView";
import { Icon } from "@/components/ui/Icon";
import { List } from "@/components/ui/List";
import { Pill } from "@/components/ui/Pill";
import { Sheet } from "@/components/ui/Sheet";
import { HStack, VStack } from "@/components/ui/Stack";
import { useBusy } from "@/hooks/useBusy";
import { useNamer } from "@/hooks/useNamer";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useShiftWording } from "@/hooks/useShiftWording";
import { useStaffByName } from "@/hooks/useStaffByName";
import { useTranslation } from "@/hooks/useTranslation";
import { type Candidate, type CoverSearch, findCover } from "@/lib/attendance/cover";
import type { Staff } from "@/lib/records/model";
import type { Duty } from "@/lib/schedule/shifts";
import { present } from "@/store/overlays";
import { currentRecords } from "@/store/records";

function CandidateRow({
  candidate,
  onPick,
}: {
  readonly candidate: Candidate;
  readonly onPick: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { person, hours, rested, alsoWorks, sameRole, absentThatDay, absentLastShift } = candidate;
  return (
    <HStack gap="md" testID="candidate">
      <VStack grow>
        <ActionRow
          leading={<Avatar person={person} />}
          title={useNamer()(person)}
          detail={`${t(`roles.${person.role}`)} · ${t("picker.weekHours", { hours })}`}
          sample={person.isSample}
          trailing={<Icon name="plus-circle" size={22} ink="accent" />}
          onPress={onPick}
        >
          <FitPills fit={candidate}>
            {absentThatDay && <Pill tone="bad" label={t("cover.absentThatDay")} />}
            {absentLastShift && !absentThatDay && (
              <Pill tone="bad" label={t("cover.absentLastShift")} />
            )}
            {rested && <Pill tone="good" label={t("cover.rested")} />}
            {alsoWorks && (
              <Pill
                tone="caution"
                label={t("cover.alsoWorks", { times: format.times(alsoWorks) })}
              />
            )}
            {sameRole && <Pill tone="neutral" label={t("cover.sameRole")} />}
          </FitPills>
        </ActionRow>
      </VStack>
      <CallButton person={person} />
    </HStack>
  );
}

function NobodyFree({ unavailable }: Pick<CoverSearch, "unavailable">): ReactElement {
  const { t } = useTranslation();
  const reasons = (["onThisShift", "overlap", "inactive"] as const)
    .filter(reason => unavailable[reason] > 0)
    .map(reason => t(`cover.${reason}`, { count: unavailable[reason] }));
  return (
    <EmptyView
      icon="user-x"
      tone="caution"
      title={t("cover.nobodyFree")}
      body={reasons.join("\n") || t("cover.nobodyElse")}
    />
  );
}

interface Props {
  readonly absence: Duty;
  readonly absentee: Staff;
  readonly onDone: () => void;
}

function CoverSheet({ absence, absentee, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = useShiftWording();
  const nameOf = useNamer();
  const place = usePlacement();
  const [, run] = useBusy();
  const { free, unavailable } = findCover(useRecords(), absence, useStaffByName());

  async function pick(person: Staff): Promise<void> {
    const placement = {
      shiftId: absence.shift.id,
      staffId: person.id,
      coversAssignmentId: absence.assignment.id,
    };
    if (await place(placement, t("cover.added", { name: nameOf(person) }))) onDone();
  }

  return (
    <Sheet
      tall={free.length > 0}
      title={t("cover.title", { name: nameOf(absentee) })}
      subtitle={wording.full(absence.shift)}
    >
      {free.length === 0 ? (
        <NobodyFree unavailable={unavailable} />
      ) : (
        <List
          items={free}
          keyOf={({ person }) => person.id}
          renderRow={one => (
            <CandidateRow candidate={one} onPick={() => run(() => pick(one.person))} />
          )}
        />
      )}
    </Sheet>
  );
}

export async function openCoverSheet(assignmentId: string): Promise<void> {
  const { assignments, shifts, staff } = currentRecords();
  const assignment = assignments.get(assignmentId);
  const shift = shifts.get(assignment?.shiftId);
  const absentee = staff.get(assignment?.staffId);
  if (assignment?.status !== "Absent" || !shift || !absentee) return;
  await present(close => (
    <CoverSheet absence={{ assignment, shift }} absentee={absentee} onDone={close} />
  ));
}
