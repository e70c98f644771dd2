import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { RowContent } from "@/components/ui/RowContent";
import { useTranslation } from "@/hooks/useTranslation";
import type { Staff } from "@/lib/records/model";

export function ActivePill({ active }: { readonly active: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill tone={active ? "good" : "muted"} label={t(active ? "staff.active" : "staff.inactive")} />
  );
}

export const StaffRow = memo(function StaffRow({
  person,
  name,
}: {
  readonly person: Staff;
  readonly name: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card compact testID="staff-row" onPress={() => router.navigate(`/staff/${person.id}`)}>
      <RowContent
        leading={<Avatar person={person} size={48} />}
        title={name}
        detail={t(`roles.${person.role}`)}
        sample={person.isSample}
        status={<ActivePill active={person.active} />}
      />
    </Card>
  );
});
