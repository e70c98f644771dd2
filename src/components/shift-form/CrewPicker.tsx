import { type ReactElement, useState } from "react";
import { NobodyMatches } from "@/components/staff/NobodyMatches";
import { RoleChips } from "@/components/staff/RoleChips";
import { Button } from "@/components/ui/Button";
import { List } from "@/components/ui/List";
import { Notice } from "@/components/ui/Notice";
import { SearchBox } from "@/components/ui/SearchBox";
import { Sheet } from "@/components/ui/Sheet";
import { HStack } from "@/components/ui/Stack";
import { useStaffByName } from "@/hooks/useStaffByName";
import { useTranslation } from "@/hooks/useTranslation";
import { idsOf } from "@/lib/records/change";
import type { Role, Staff } from "@/lib/records/model";
import { filterStaff } from "@/lib/staff/search";
import { PickerRow } from "./PickerRow";
import { type CrewTarget, useChosenPeople, useFits, useRoleCounts } from "./useCrewChoice";

interface Props {
  readonly target: CrewTarget;
  readonly initial: readonly string[];
  /** Called at each tap, so that closing the sheet any way keeps the choice. */
  readonly onChange: (staffIds: string[]) => void;
  readonly onDone: () => void;
}

const NO_FILTER: { query: string; role: Role | null } = { query: "", role: null };

export function CrewPicker({ target, initial, onChange, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const [ids, setIds] = useState(initial);
  const [filter, setFilter] = useState(NO_FILTER);
  const fitOf = useFits(target);
  const chosen = useChosenPeople(ids);
  const eligible = useStaffByName().filter(person => person.active || initial.includes(person.id));
  const isSample = target.isSample ?? chosen[0]?.isSample;
  const offered = eligible.filter(person => isSample === undefined || person.isSample === isSample);
  const shown = filterStaff(offered, { ...filter, activity: "all" });

  // "Select all" passes over anyone who would block the save, and takes real people over samples.
  const takesSamples = shown.every(person => person.isSample);
  const isAddable = (person: Staff): boolean =>
    person.isSample === takesSamples && !ids.includes(person.id) && !fitOf(person).clash;
  const canAdd = shown.some(isAddable);
  const clears = !canAdd && shown.some(person => ids.includes(person.id));

  function choose(next: string[]): void {
    setIds(next);
    onChange(next);
  }

  return (
    <Sheet
      tall
      title={t("shift.choosePeople")}
      subtitle={useRoleCounts(chosen)}
      toolbar={
        <>
          <SearchBox
            label={t("staff.search")}
            value={filter.query}
            onChange={query => setFilter({ ...filter, query })}
          />
          <RoleChips value={filter.role} onChange={role => setFilter({ ...filter, role })} />
        </>
      }
      footer={
        <HStack wrap>
          <Button
            kind="secondary"
            grow
            label={t(clears ? "picker.selectNone" : "picker.selectAll")}
            disabled={!clears && !canAdd}
            onPress={() =>
              choose(
                clears
                  ? ids.filter(id => !idsOf(shown).includes(id))
                  : [...ids, ...idsOf(shown.filter(isAddable))]
              )
            }
          />
          <Button grow label={t("picker.done", { number: chosen.length })} onPress={onDone} />
        </HStack>
      }
    >
      <List
        topOn={filter}
        items={shown}
        keyOf={person => person.id}
        renderRow={person => (
          <PickerRow
            person={person}
            fit={fitOf(person)}
            chosen={ids.includes(person.id)}
            onToggle={() =>
              choose(
                ids.includes(person.id) ? ids.filter(id => id !== person.id) : [...ids, person.id]
              )
            }
          />
        )}
        header={
          offered.length < eligible.length && (
            <Notice text={t(isSample ? "common.onlySamplePeople" : "common.onlyRealPeople")} />
          )
        }
        empty={
          offered.length > 0 ? (
            <NobodyMatches onReset={() => setFilter(NO_FILTER)} />
          ) : (
            <Notice text={t("picker.noStaff")} />
          )
        }
      />
    </Sheet>
  );
}
