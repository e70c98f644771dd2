import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useNow } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import { useTranslation } from "@/hooks/useTranslation";
import { futureDuties } from "@/lib/staff/rules";
import { DutyRow } from "./DutyRow";

const AT_FIRST = 4;

export function ComingShifts({ staffId }: { readonly staffId: string }): ReactElement {
  const { t } = useTranslation();
  const duties = futureDuties(useRecords(), staffId, useNow());
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? duties : duties.slice(0, AT_FIRST);
  return (
    <>
      <SectionLabel>{t("person.coming")}</SectionLabel>
      <Card compact>
        {shown.map(duty => (
          <DutyRow key={duty.assignment.id} {...duty} />
        ))}
        {duties.length === 0 && (
          <Text ink="second" center>
            {t("person.noneComing")}
          </Text>
        )}
        {shown.length < duties.length && (
          <Button
            kind="quiet"
            small
            label={t("person.showAll", { count: duties.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Card>
    </>
  );
}
