import type { FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
} from "react";
import { useFieldArray, type UseFormReturn } from "react-hook-form";
import { Button } from "@/components/ui/Button";
import { TypingScrollView } from "@/components/ui/Keyboard";
import { List } from "@/components/ui/List";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useTranslation } from "@/hooks/useTranslation";
import type { TypedLine } from "@/lib/operations/drafts";
import { LineFields, type TypedLines } from "./LineFields";

const BLANK_LINE: TypedLine = { lineId: null, sku: "", name: "", quantity: "" };

/** A form's first lines: the stored ones, or a blank one to type in. */
export function startingLines<Line extends { readonly id: string; readonly sku: string }>(
  stored: readonly Line[],
  partsOf: (line: Line) => [name: string | null | undefined, quantity: number]
): TypedLine[] {
  if (stored.length === 0) return [{ ...BLANK_LINE }];
  return stored.map(line => {
    const [name, quantity] = partsOf(line);
    return { lineId: line.id, sku: line.sku, name: name ?? "", quantity: String(quantity) };
  });
}

export interface LineEditorHandle {
  addLine(): void;
  showTop(): void;
  showLine(index: number, part: keyof TypedLine): Promise<void>;
}

interface Props {
  readonly form: UseFormReturn<TypedLines>;
  readonly quantityLabel: string;
  /** The form's other fields, which scroll above the lines. */
  readonly children: ReactNode;
  readonly ref: Ref<LineEditorHandle>;
}

/** Only the lines in view are drawn. The form holds what was typed in the others. */
export function LineEditor({ form, quantityLabel, children, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "lines" });
  const list = useRef<FlashListRef<{ key: string; index: number }>>(null);
  const justAdded = useRef(false);

  const showLine: LineEditorHandle["showLine"] = async (index, part) => {
    const typed = JSON.stringify(form.getValues());
    await list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
    // Scrolling takes a moment, and someone who has carried on typing keeps their place.
    if (JSON.stringify(form.getValues()) === typed) setFocus(`lines.${index}.${part}`);
  };
  const addLine = (): void => {
    justAdded.current = true;
    append({ ...BLANK_LINE }, { shouldFocus: false });
  };
  useEffect(() => {
    if (!justAdded.current) return;
    justAdded.current = false;
    void showLine(fields.length - 1, "sku");
  });
  useImperativeHandle(ref, () => ({
    addLine,
    showLine,
    showTop: () => list.current?.scrollToTop({ animated: false }),
  }));

  return (
    <List
      listRef={list}
      renderScrollComponent={TypingScrollView}
      items={fields.map(({ id }, index) => ({ key: id, index }))}
      keyOf={row => row.key}
      renderRow={({ key, index }) => (
        // A recycled input would carry the keyboard's focus to another line.
        <LineFields
          key={key}
          control={control}
          index={index}
          quantityLabel={quantityLabel}
          onRemove={remove}
        />
      )}
      header={
        <>
          {children}
          <SectionLabel>{t("operations.items")}</SectionLabel>
        </>
      }
      footer={
        <Button kind="secondary" icon="plus" label={t("operations.addItem")} onPress={addLine} />
      }
    />
  );
}
