import type { ReactElement } from "react";
import { ActionRow } from "@/components/ui/ActionRow";
import { Card } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/Sheet";
import { VStack } from "@/components/ui/Stack";
import { useRecords } from "@/hooks/useRecords";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { realFirst, shiftsIn } from "@/lib/schedule/shifts";
import { type Day, weekOf } from "@/lib/time/days";
import { PdfChoices } from "./PdfChoices";
import { SamplesNotice } from "./SamplesNotice";

export type WeekForm = "pdf" | "text";

interface Props {
  readonly day: Day;
  readonly onChoose: (form: WeekForm) => void;
}

export function WeekSheet({ day, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const week = weekOf(day);
  const { samples } = realFirst(shiftsIn(useRecords(), week));
  return (
    <Sheet title={t("sharing.shareWeek")} subtitle={format.range(week)}>
      <VStack gap="xs">
        <ActionRow
          icon="file-text"
          title={t("sharing.asPdf")}
          detail={t("sharing.asPdfDetail")}
          onPress={() => onChoose("pdf")}
        />
        <ActionRow
          icon="message-circle"
          title={t("sharing.asText")}
          detail={t("sharing.asTextDetail")}
          onPress={() => onChoose("text")}
        />
      </VStack>
      <Card compact>
        <PdfChoices />
      </Card>
      <SamplesNotice samples={samples} />
    </Sheet>
  );
}
