import type { ReactElement } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { Notice } from "@/components/ui/Notice";
import { PickerField } from "@/components/ui/PickerField";
import { useNamer } from "@/hooks/useNamer";
import { useRecords } from "@/hooks/useRecords";
import { useTranslation } from "@/hooks/useTranslation";
import { present } from "@/store/overlays";
import { PersonSheet } from "./PersonSheet";

interface Props<Typed extends FieldValues, Valid> {
  readonly control: Control<Typed, unknown, Valid>;
  readonly name: FieldPathByValue<Typed, string | null>;
  readonly label: string;
  /** Of the record being edited. A new one takes its kind from its person. */
  readonly isSample: boolean | undefined;
}

export function PersonField<Typed extends FieldValues, Valid>({
  control,
  name,
  label,
  isSample,
}: Props<Typed, Valid>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  const { t } = useTranslation();
  const nameOf = useNamer();
  const person = useRecords(records => records.staff.get(value));
  const pick = async (): Promise<void> => {
    const staffId = await present<string | null>(close => (
      <PersonSheet title={label} chosen={person} isSample={isSample} onPick={close} />
    ));
    if (staffId !== undefined) onChange(staffId);
  };
  return (
    <>
      <PickerField
        label={label}
        icon="user"
        text={person ? nameOf(person) : t("operations.nobody")}
        empty={!person}
        onPress={pick}
      />
      {isSample === undefined && person?.isSample && (
        <Notice tone="caution" text={t("common.becomesSample")} />
      )}
    </>
  );
}
