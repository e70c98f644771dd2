import { type ReactElement, useState } from "react";
import { useTranslation } from "@/hooks/useTranslation";
import { Button } from "./Button";
import { VStack } from "./Stack";
import { Text } from "./Text";

const AT_FIRST = 4;

/** The first lines of a list, and the rest a tap away. */
export function FewLines({ lines }: { readonly lines: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = open || lines.length <= AT_FIRST + 1 ? lines : lines.slice(0, AT_FIRST);
  return (
    <VStack gap="xs">
      {shown.map((line, place) => (
        <Text key={place} variant="detail">
          {line}
        </Text>
      ))}
      {shown !== lines && (
        <Button
          kind="quiet"
          small
          label={t("common.andMore", { count: lines.length - AT_FIRST })}
          onPress={() => setOpen(true)}
        />
      )}
    </VStack>
  );
}
