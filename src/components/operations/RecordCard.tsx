import type { ReactElement, ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { HStack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";

interface Props {
  readonly name: string;
  readonly pill: ReactNode;
  readonly children: ReactNode;
}

/** The card at the top of a record's page. */
export function RecordCard({ name, pill, children }: Props): ReactElement {
  return (
    <Card>
      <HStack wrap spread>
        <Text role="heading" aria-level={2} variant="figure">
          {name}
        </Text>
        {pill}
      </HStack>
      {children}
    </Card>
  );
}
