import type { ReactElement } from "react";
import { Pill } from "@/components/ui/Pill";
import { useTranslation } from "@/hooks/useTranslation";
import type { ShownStatus } from "@/lib/attendance/tally";
import { STATUS_LOOK } from "./statusLook";

interface Props {
  readonly status: ShownStatus;
  /** How many people have this status. */
  readonly number?: number;
}

export function StatusPill({ status, number }: Props): ReactElement {
  const { t } = useTranslation();
  const word = t(`statuses.${status}`);
  const { tone, icon } = STATUS_LOOK[status];
  if (number === undefined) return <Pill tone={tone} icon={icon} label={word} />;
  return (
    <Pill
      tone={number === 0 ? "muted" : tone}
      icon={icon}
      label={t("rollCall.count", { number, status: word })}
    />
  );
}
