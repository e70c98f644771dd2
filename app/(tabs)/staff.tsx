import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { NobodyMatches } from "@/components/staff/NobodyMatches";
import { NoStaffYet } from "@/components/staff/NoStaffYet";
import { RoleChips } from "@/components/staff/RoleChips";
import { StaffRow } from "@/components/staff/StaffRow";
import { Fab } from "@/components/ui/Fab";
import { List } from "@/components/ui/List";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SearchBox } from "@/components/ui/SearchBox";
import { Segmented } from "@/components/ui/Segmented";
import { Text } from "@/components/ui/Text";
import { useNamer } from "@/hooks/useNamer";
import { useStaffByName } from "@/hooks/useStaffByName";
import { useTranslation } from "@/hooks/useTranslation";
import { filterStaff, type StaffFilter } from "@/lib/staff/search";

const EVERYONE: StaffFilter = { query: "", role: null, activity: "all" };

export default function StaffTab(): ReactElement {
  const { t } = useTranslation();
  const nameOf = useNamer();
  const everyone = useStaffByName();
  const [filter, setFilter] = useState<StaffFilter>({ ...EVERYONE, activity: "active" });
  const people = filterStaff(everyone, filter);
  const activities = [
    { value: "active", label: t("staff.active") },
    { value: "inactive", label: t("staff.inactive") },
    { value: "all", label: t("common.all") },
  ] as const;

  if (everyone.length === 0) {
    return (
      <Screen title={t("tabs.staff")}>
        <ScrollBody>
          <NoStaffYet />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      title={t("tabs.staff")}
      actions={
        <Text variant="label" ink="second" fixed aria-live="polite">
          {t("staff.count", { count: people.length })}
        </Text>
      }
      toolbar={
        <>
          <SearchBox
            label={t("staff.search")}
            value={filter.query}
            onChange={query => setFilter({ ...filter, query })}
          />
          <RoleChips value={filter.role} onChange={role => setFilter({ ...filter, role })} />
          <Segmented
            label={t("staff.status")}
            options={activities}
            value={filter.activity}
            onChange={activity => setFilter({ ...filter, activity })}
          />
        </>
      }
    >
      <List
        fab
        topOn={filter}
        items={people}
        renderRow={person => <StaffRow person={person} name={nameOf(person)} />}
        empty={<NobodyMatches onReset={() => setFilter(EVERYONE)} />}
      />
      <Fab label={t("staff.add")} onPress={() => router.navigate("/staff/new")} />
    </Screen>
  );
}
