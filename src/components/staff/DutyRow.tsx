import { router } from "expo-router";
import type { ReactElement } from "react";
import { StatusPill } from "@/components/attendance/StatusPill";
import { shiftIcon } from "@/components/schedule/shiftIcon";
import { ActionRow } from "@/components/ui/ActionRow";
import { usePhase } from "@/hooks/useClock";
import { useShiftWording } from "@/hooks/useShiftWording";
import { shownStatus } from "@/lib/attendance/tally";
import type { Duty } from "@/lib/schedule/shifts";

export function DutyRow({ assignment, shift }: Duty): ReactElement {
  const wording = useShiftWording();
  const status = shownStatus(assignment.status, usePhase(shift));
  return (
    <ActionRow
      icon={shiftIcon(shift)}
      title={wording.title(shift)}
      detail={wording.when(shift)}
      status={<StatusPill status={status} />}
      trailing={null}
      onPress={() => router.push(`/shift/${shift.id}`)}
    />
  );
}
