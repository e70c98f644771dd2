import type { Href } from "expo-router";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { type FieldErrors, type Path, useFormState, type UseFormReturn } from "react-hook-form";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useTranslation } from "@/hooks/useTranslation";
import type { Locked, NoLines, PersonRefusal } from "@/lib/operations/drafts";
import type { Gone } from "@/lib/records/change";
import { problem } from "@/lib/text/problem";
import { LineEditor, type LineEditorHandle } from "./LineEditor";
import type { TypedLines } from "./LineFields";
import { type SaveOptions, useFormSave } from "./useFormSave";

type Shown = Locked | NoLines | PersonRefusal;
type FormRefusal = Shown | Gone | { readonly refused: "referenceTaken" };

/** With more lines than this, the button beneath them is a long scroll away. */
const MANY_LINES = 8;

interface Props<Typed extends TypedLines, Draft> extends Omit<
  SaveOptions<Draft, FormRefusal>,
  "savedId"
> {
  readonly form: UseFormReturn<Typed, unknown, Draft>;
  readonly saved: { readonly id: string; readonly isSample: boolean } | undefined;
  readonly title: string;
  readonly listPage: Href;
  readonly quantityLabel: string;
  readonly children: ReactNode;
}

/** The page that the receipt, check and order forms share. */
export function FormWithLines<Typed extends TypedLines, Draft>({
  form,
  saved,
  title,
  listPage,
  quantityLabel,
  rule,
  pageOf,
  children,
}: Props<Typed, Draft>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, defaultValues } = useFormState({ control: form.control });
  const save = useFormSave(isDirty, { savedId: saved?.id, rule, pageOf });
  const editor = useRef<LineEditorHandle>(null);
  const [refused, setRefused] = useState<Shown["refused"] | null>(null);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) => name && setRefused(null),
      }),
    [form]
  );

  const onValid = async (draft: Draft): Promise<void> => {
    const refusal = await save(draft);
    if (refusal?.refused === "referenceTaken") {
      editor.current?.showTop();
      const error = { message: problem("receiving.referenceTaken") };
      form.setError("referenceNo" as Path<Typed>, error, { shouldFocus: true });
    } else if (refusal && refusal.refused !== "gone") setRefused(refusal.refused);
  };

  const onInvalid = async (errors: FieldErrors<Typed>): Promise<void> => {
    const { lines, ...others } = errors as FieldErrors<TypedLines>;
    const index = lines?.findIndex?.(Boolean) ?? -1;
    if (index < 0 || Object.keys(others).length > 0) return editor.current?.showTop();
    const part = (["sku", "quantity"] as const).find(one => lines?.[index]?.[one]) ?? "name";
    await editor.current?.showLine(index, part);
  };

  return (
    <Screen
      modal
      title={title}
      back={saved ? pageOf(saved.id) : listPage}
      actions={
        (defaultValues?.lines?.length ?? 0) > MANY_LINES && (
          <IconButton
            icon="plus"
            label={t("operations.addItem")}
            onPress={() => editor.current?.addLine()}
          />
        )
      }
      footer={
        <>
          {refused && <Notice tone="bad" text={t(`operations.refusals.${refused}`)} />}
          <Button
            label={t("common.save")}
            onPress={() => form.handleSubmit(onValid, onInvalid)()}
          />
        </>
      }
    >
      <LineEditor
        ref={editor}
        form={form as unknown as UseFormReturn<TypedLines>}
        quantityLabel={quantityLabel}
      >
        {saved?.isSample && <Notice text={t("common.editingSample")} />}
        {children}
      </LineEditor>
    </Screen>
  );
}
