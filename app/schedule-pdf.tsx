import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PdfChoices } from "@/components/sharing/PdfChoices";
import { shareWeekPdf } from "@/components/sharing/weekPdf";
import { WeekPreview } from "@/components/sharing/WeekPreview";
import { Button } from "@/components/ui/Button";
import { MissingPage } from "@/components/ui/MissingPage";
import { Screen } from "@/components/ui/Screen";
import { useToday } from "@/hooks/useClock";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import { isDay, weekOf } from "@/lib/time/days";

export default function SchedulePdfRoute(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const day = useLocalSearchParams<{ date?: string }>().date ?? today;
  if (!isDay(day)) return <MissingPage />;
  return (
    <Screen
      title={t("sharing.preview")}
      subtitle={format.range(weekOf(day))}
      back={`/schedule?date=${day}`}
      footer={
        <>
          <PdfChoices />
          <Button icon="share-2" label={t("common.share")} onPress={() => shareWeekPdf(day)} />
        </>
      }
    >
      <WeekPreview day={day} />
    </Screen>
  );
}
