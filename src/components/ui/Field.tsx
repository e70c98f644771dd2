import type { ReactElement, ReactNode } from "react";
import { useSpoken } from "@/hooks/useSpoken";
import { VStack } from "./Stack";
import { Text } from "./Text";

export interface FieldProps {
  readonly label: string;
  readonly error?: string;
  readonly hint?: string;
}

/** A label above a control, and its error or hint beneath. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { readonly children: ReactNode }): ReactElement {
  useSpoken(error);
  return (
    <VStack gap="xs">
      <Text variant="label" ink="second">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="label" ink="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" ink="second">
          {hint}
        </Text>
      ) : null}
    </VStack>
  );
}
