import { type ReactElement, type ReactNode, useState } from "react";
import { NobodyMatches } from "@/components/staff/NobodyMatches";
import { NoStaffYet } from "@/components/staff/NoStaffYet";
import { RoleChips } from "@/components/staff/RoleChips";
import { List } from "@/components/ui/List";
import { useRecords } from "@/hooks/useRecords";
import { useStaffByName } from "@/hooks/useStaffByName";
import type { Role } from "@/lib/records/model";
import { rosterAround } from "@/lib/schedule/roster";
import { type DayRange, isWithin } from "@/lib/time/days";
import { PersonWeek } from "./PersonWeek";

/** People down, days across: everyone active, and anyone else who is on the week. */
export function PeopleGrid({
  week,
  header,
}: {
  readonly week: DayRange;
  readonly header: ReactNode;
}): ReactElement {
  const roster = rosterAround(useRecords(), week);
  const [role, setRole] = useState<Role | null>(null);
  const people = useStaffByName().filter(
    person => person.active || roster.of(person.id).some(duty => isWithin(duty.shift.date, week))
  );
  return (
    <List
      fab
      items={people.filter(person => !role || person.role === role)}
      renderRow={person => <PersonWeek person={person} week={week} duties={roster.of(person.id)} />}
      header={
        <>
          {header}
          <RoleChips value={role} onChange={setRole} />
        </>
      }
      empty={people.length > 0 ? <NobodyMatches onReset={() => setRole(null)} /> : <NoStaffYet />}
    />
  );
}
