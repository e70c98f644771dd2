import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Dot } from "@/components/ui/Dot";
import { Ring } from "@/components/ui/Ring";
import { HStack, VStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useSettings";
import { useTranslation } from "@/hooks/useTranslation";
import type { ShownStatus } from "@/lib/attendance/tally";
import { STATUS_LOOK } from "./statusLook";

interface Props {
  readonly counts: readonly (readonly [ShownStatus, number])[];
  /** The two lines in the middle of the ring. */
  readonly figure: string;
  readonly caption: string;
}

/** A ring of statuses, with each one's count beside it. */
export function StatusRing({ counts, figure, caption }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const total = counts.reduce((sum, [, number]) => sum + number, 0) || 1;
  return (
    <HStack gap="xl" wrap style={styles.centred}>
      <Ring
        slices={counts.map(([status, number]) => ({
          share: number / total,
          tone: STATUS_LOOK[status].tone,
        }))}
      >
        <Text variant="figure" fixed>
          {figure}
        </Text>
        <Text variant="tag" ink="second" fixed>
          {caption}
        </Text>
      </Ring>
      <VStack style={styles.fills}>
        {counts.map(([status, number]) => (
          <HStack
            key={status}
            accessible
            role="group"
            aria-label={t("rollCall.count", { number, status: t(`statuses.${status}`) })}
          >
            <Dot tone={STATUS_LOOK[status].tone} size={8} />
            <Text variant="detail" ink="second" style={styles.fills}>
              {t(`statuses.${status}`)}
            </Text>
            <Text variant="strong">{format.number(number)}</Text>
          </HStack>
        ))}
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: "center" },
  fills: { flexGrow: 1, maxWidth: "100%" },
});
