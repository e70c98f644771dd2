import type { ReactElement } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useProblemText } from "@/hooks/useProblemText";
import { Field } from "./Field";
import { Input, type InputProps } from "./Input";

interface Props<Typed extends FieldValues, Valid> extends InputProps {
  readonly control: Control<Typed, unknown, Valid>;
  readonly name: FieldPathByValue<Typed, string>;
  readonly hint?: string;
}

/** A labelled text input of a react-hook-form form, with its error beside it. */
export function FormInput<Typed extends FieldValues, Valid>({
  control,
  name,
  hint,
  onBlur,
  ...input
}: Props<Typed, Valid>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  const error = useProblemText(fieldState.error?.message);
  return (
    <Field label={input.label} error={error} hint={hint}>
      <Input
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={event => {
          markTouched();
          onBlur?.(event);
        }}
        invalid={Boolean(error)}
        {...input}
      />
    </Field>
  );
}
