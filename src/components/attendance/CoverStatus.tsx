import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Pill } from "@/components/ui/Pill";
import { HStack } from "@/components/ui/Stack";
import { useNamer } from "@/hooks/useNamer";
import { useRecords } from "@/hooks/useRecords";
import { useTranslation } from "@/hooks/useTranslation";
import { coverOf } from "@/lib/attendance/cover";
import type { CrewMember } from "@/lib/schedule/shifts";
import { openCoverSheet } from "./CoverSheet";

/** For an absence: who covers it, or the way to find someone. */
export function CoverStatus({ assignment, person }: CrewMember): ReactElement {
  const { t } = useTranslation();
  const nameOf = useNamer();
  const cover = useRecords(records => records.staff.get(coverOf(records, assignment)?.staffId));
  if (cover) {
    return (
      <HStack>
        <Pill tone="good" icon="repeat" label={t("cover.coveredBy", { name: nameOf(cover) })} />
      </HStack>
    );
  }
  return (
    <Button
      kind="secondary"
      small
      icon="repeat"
      label={t("cover.find")}
      spokenLabel={t("cover.findFor", { name: nameOf(person) })}
      onPress={() => openCoverSheet(assignment.id)}
    />
  );
}
