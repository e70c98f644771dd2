import type { ReactElement } from "react";
import type { Glyph } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { HStack, VStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";

interface Props {
  readonly icon: Glyph;
  readonly label: string;
  /** Without one, nothing is drawn. */
  readonly value: string | null | undefined;
}

export function Fact({ icon, label, value }: Props): ReactElement | null {
  if (!value) return null;
  return (
    <HStack gap="md" top>
      <IconTile icon={icon} size={36} />
      <VStack gap="none" grow>
        <Text variant="caption" ink="second">
          {label}
        </Text>
        <Text variant="row" selectable>
          {value}
        </Text>
      </VStack>
    </HStack>
  );
}
