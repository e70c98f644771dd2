import { router } from "expo-router";
import type { ReactElement } from "react";
import { CountFigures } from "@/components/attendance/Counts";
import { Faces } from "@/components/schedule/Faces";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { SampleTag } from "@/components/ui/SampleTag";
import { HStack, VStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { usePhase } from "@/hooks/useClock";
import { useRecords } from "@/hooks/useRecords";
import { useShiftWording } from "@/hooks/useShiftWording";
import { useTranslation } from "@/hooks/useTranslation";
import { tally } from "@/lib/attendance/tally";
import type { Shift } from "@/lib/records/model";
import { crewOf } from "@/lib/schedule/shifts";

export function CurrentShift({ shift }: { readonly shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const wording = useShiftWording();
  const isRunning = usePhase(shift) === "running";
  const crew = crewOf(useRecords(), shift.id);
  return (
    <Card testID="current-shift" onPress={() => router.navigate(`/shift/${shift.id}`)}>
      <HStack spread wrap>
        <Pill
          tone={isRunning ? "good" : "neutral"}
          label={t(isRunning ? "home.running" : "home.next")}
        />
        <HStack gap="hair">
          <Text variant="label" ink="accent">
            {t("home.rollCall")}
          </Text>
          <Icon name="chevron-right" size={16} ink="accent" />
        </HStack>
      </HStack>
      <HStack>
        <VStack gap="none" grow>
          <Text variant="figure">{wording.title(shift)}</Text>
          <HStack gap="xs" wrap>
            <Text variant="detail" ink="second">
              {wording.when(shift)}
            </Text>
            {shift.isSample && <SampleTag />}
          </HStack>
        </VStack>
        <Faces people={crew.map(member => member.person)} />
      </HStack>
      <CountFigures counts={tally(crew.map(member => member.assignment))} />
    </Card>
  );
}
