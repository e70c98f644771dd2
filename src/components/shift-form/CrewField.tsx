import type { ReactElement } from "react";
import { FitPills } from "@/components/schedule/FitPills";
import { Avatar } from "@/components/ui/Avatar";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { PickerField } from "@/components/ui/PickerField";
import { RowContent } from "@/components/ui/RowContent";
import { VStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useNamer } from "@/hooks/useNamer";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { present } from "@/store/overlays";
import { CrewPicker } from "./CrewPicker";
import { type CrewTarget, useChosenPeople, useFits, useRoleCounts } from "./useCrewChoice";

interface Props {
  readonly target: CrewTarget;
  readonly staffIds: readonly string[];
  readonly onChange: (staffIds: string[]) => void;
}

/** Who is chosen. Anyone with a clash or a caution gets a row, and a way off the shift. */
export function CrewField({ target, staffIds, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNamer();
  const fitOf = useFits(target);
  const people = useChosenPeople(staffIds);
  const roleCounts = useRoleCounts(people);
  const fits = people.map(person => ({ person, fit: fitOf(person) }));
  const flagged = fits.filter(({ fit }) => fit.clash || fit.cautions.length > 0);
  const clear = fits.filter(one => !flagged.includes(one));
  return (
    <VStack>
      <PickerField
        icon="users"
        label={t("shift.crew")}
        text={people.length > 0 ? roleCounts : t("shift.choosePeople")}
        empty={people.length === 0}
        onPress={() =>
          present(close => (
            <CrewPicker target={target} initial={staffIds} onChange={onChange} onDone={close} />
          ))
        }
      />
      {flagged.map(({ person, fit }) => (
        <RowContent
          key={person.id}
          leading={<Avatar person={person} size={40} />}
          title={nameOf(person)}
          trailing={
            <IconButton
              icon="x"
              label={t("shift.remove", { name: nameOf(person) })}
              onPress={() => onChange(staffIds.filter(id => id !== person.id))}
            />
          }
        >
          <FitPills fit={fit} />
        </RowContent>
      ))}
      {clear.length > 0 && (
        <Text variant="detail" ink="second">
          {format.list(clear.map(({ person }) => nameOf(person)))}
        </Text>
      )}
      {target.isSample === undefined && people[0]?.isSample && (
        <Notice text={t("common.becomesSample")} />
      )}
    </VStack>
  );
}
