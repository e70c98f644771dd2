import { type ReactElement, useState } from "react";
import { ActionRow } from "@/components/ui/ActionRow";
import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { List } from "@/components/ui/List";
import { Notice } from "@/components/ui/Notice";
import { SearchBox } from "@/components/ui/SearchBox";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useNamer } from "@/hooks/useNamer";
import { useStaffByName } from "@/hooks/useStaffByName";
import { useTranslation } from "@/hooks/useTranslation";
import type { Staff } from "@/lib/records/model";
import { searchStaff } from "@/lib/staff/search";

interface Props {
  readonly title: string;
  readonly chosen: Staff | undefined;
  /** Of a saved record, whose kind is settled. */
  readonly isSample: boolean | undefined;
  readonly onPick: (staffId: string | null) => void;
}

export function PersonSheet({ title, chosen, isSample, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useNamer();
  const [query, setQuery] = useState("");
  const active = useStaffByName().filter(person => person.active);
  const sampleKind = isSample ?? chosen?.isSample;
  const offered = active.filter(person => person.isSample === (sampleKind ?? person.isSample));
  const tick = (ticked: boolean): ReactElement | null =>
    ticked ? <Icon name="check" ink="accent" /> : null;
  return (
    <Sheet
      tall
      title={title}
      toolbar={<SearchBox label={t("operations.findPerson")} value={query} onChange={setQuery} />}
    >
      <List
        items={searchStaff(offered, query)}
        keyOf={person => person.id}
        header={
          <>
            {offered.length < active.length && (
              <Notice text={t(sampleKind ? "common.onlySamplePeople" : "common.onlyRealPeople")}>
                {isSample === undefined && (
                  <Text variant="detail" ink="second">
                    {t("operations.switchKind")}
                  </Text>
                )}
              </Notice>
            )}
            <ActionRow
              icon="user-x"
              tone="muted"
              title={t("operations.nobody")}
              trailing={tick(!chosen)}
              onPress={() => onPick(null)}
            />
          </>
        }
        empty={
          <Text ink="second" center>
            {t("operations.noPeople")}
          </Text>
        }
        renderRow={person => (
          <ActionRow
            leading={<Avatar person={person} size={40} />}
            title={nameOf(person)}
            detail={t(`roles.${person.role}`)}
            sample={person.isSample}
            trailing={tick(person.id === chosen?.id)}
            onPress={() => onPick(person.id)}
          />
        )}
      />
    </Sheet>
  );
}
