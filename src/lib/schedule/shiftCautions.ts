import type { Shift, Staff } from "@/lib/records/model";
import type { Records } from "@/lib/records/records";
import type { Roster } from "./roster";
import { crewOf } from "./shifts";
import { type Caution, cautionsAt } from "./workload";

export interface PersonCaution {
  readonly person: Staff;
  readonly caution: Caution;
}

export function cautionsOn(records: Records, roster: Roster, shift: Shift): PersonCaution[] {
  return crewOf(records, shift.id).flatMap(({ assignment, person }) =>
    cautionsAt(roster.of(person.id), { assignment, shift }).map(caution => ({ person, caution }))
  );
}
