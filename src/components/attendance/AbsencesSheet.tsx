import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { List } from "@/components/ui/List";
import { RowContent } from "@/components/ui/RowContent";
import { Sheet } from "@/components/ui/Sheet";
import { useNamer } from "@/hooks/useNamer";
import { useRecords } from "@/hooks/useRecords";
import { useShiftWording } from "@/hooks/useShiftWording";
import { useTranslation } from "@/hooks/useTranslation";
import type { Duty } from "@/lib/schedule/shifts";
import { present } from "@/store/overlays";
import { CoverStatus } from "./CoverStatus";

function AbsenceRow({ assignment, shift }: Duty): ReactElement | null {
  const wording = useShiftWording();
  const nameOf = useNamer();
  // Read again, because Undo can take the absence back while the list is open.
  const person = useRecords(({ staff, assignments }) =>
    assignments.get(assignment.id)?.status === "Absent" ? staff.get(assignment.staffId) : undefined
  );
  if (!person) return null;
  return (
    <Card compact testID="absence">
      <RowContent
        leading={<Avatar person={person} size={40} />}
        title={wording.full(shift)}
        detail={nameOf(person)}
        sample={shift.isSample}
      />
      <CoverStatus assignment={assignment} person={person} />
    </Card>
  );
}

function AbsencesSheet({ absences }: { readonly absences: readonly Duty[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet tall title={t("person.needCover")}>
      <List
        items={absences}
        keyOf={duty => duty.assignment.id}
        renderRow={duty => <AbsenceRow {...duty} />}
      />
    </Sheet>
  );
}

/** Stays open while cover is found for one shift after another. */
export async function listAbsences(absences: readonly Duty[]): Promise<void> {
  await present(() => <AbsencesSheet absences={absences} />);
}
