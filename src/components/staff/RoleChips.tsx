import type { ReactElement } from "react";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { useTranslation } from "@/hooks/useTranslation";
import { type Role, ROLES } from "@/lib/records/model";

interface Props {
  readonly value: Role | null;
  readonly onChange: (role: Role | null) => void;
}

export function RoleChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const options = [null, ...ROLES].map(role => ({
    value: role,
    label: role ? t(`roles.${role}`) : t("common.allRoles"),
  }));
  return (
    <ChipGroup
      label={t("common.role")}
      options={options}
      value={value}
      onChange={role => onChange(role === value ? null : role)}
    />
  );
}
