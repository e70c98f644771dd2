import type { ReactElement } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { ChipGroup, type Option } from "./ChipGroup";
import { Field } from "./Field";

interface Props<Typed extends FieldValues, Valid> {
  readonly control: Control<Typed, unknown, Valid>;
  readonly name: FieldPathByValue<Typed, string>;
  readonly label: string;
  readonly options: readonly Option<string>[];
}

/** A labelled choice of one, in a react-hook-form form. */
export function FormChips<Typed extends FieldValues, Valid>({
  control,
  name,
  label,
  options,
}: Props<Typed, Valid>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Field label={label}>
      <ChipGroup wrap label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
