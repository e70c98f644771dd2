import type { ReactElement, ReactNode } from "react";
import { useCramped } from "@/hooks/useCramped";
import { SampleTag } from "./SampleTag";
import { HStack, VStack } from "./Stack";
import { Text } from "./Text";

export interface RowContentProps {
  /** An Avatar or an IconTile. */
  readonly leading?: ReactNode;
  readonly title: string;
  readonly detail?: string | null;
  readonly sample?: boolean;
  /** At the right, or under the text when that is very large. */
  readonly status?: ReactNode;
  /** Always at the right. */
  readonly trailing?: ReactNode;
  /** Further lines under the detail. */
  readonly children?: ReactNode;
}

/** The inside of a list row. Put it in a compact Card, or in a Touchable within a card or sheet. */
export function RowContent({
  leading,
  title,
  detail,
  sample,
  status,
  trailing,
  children,
}: RowContentProps): ReactElement {
  const cramped = useCramped();
  return (
    <HStack gap="md">
      {leading}
      <VStack gap="none" grow>
        <Text variant="row">{title}</Text>
        {(Boolean(detail) || sample) && (
          <HStack gap="xs" wrap>
            {detail ? (
              <Text variant="detail" ink="second">
                {detail}
              </Text>
            ) : null}
            {sample && <SampleTag />}
          </HStack>
        )}
        {children}
        {cramped && status ? <HStack wrap>{status}</HStack> : null}
      </VStack>
      {!cramped && status}
      {trailing}
    </HStack>
  );
}
