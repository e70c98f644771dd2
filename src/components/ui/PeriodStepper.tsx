import type { ReactElement, ReactNode } from "react";
import { IconButton } from "./IconButton";
import { HStack, VStack } from "./Stack";
import { Text } from "./Text";

interface Props {
  readonly title: string;
  readonly detail?: string;
  readonly previousLabel: string;
  readonly nextLabel: string;
  readonly onStep: (step: -1 | 1) => void;
  /** There is no next period. */
  readonly atEnd?: boolean;
  /** A button before the "next" arrow. */
  readonly children?: ReactNode;
}

export function PeriodStepper({
  title,
  detail,
  previousLabel,
  nextLabel,
  onStep,
  atEnd,
  children,
}: Props): ReactElement {
  return (
    <HStack gap="xs">
      <IconButton icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <VStack gap="none" grow aria-live="polite">
        <Text variant="strong" center>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" ink="second" center>
            {detail}
          </Text>
        ) : null}
      </VStack>
      {children}
      <IconButton
        icon="chevron-right"
        label={nextLabel}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </HStack>
  );
}
