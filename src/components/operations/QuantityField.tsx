import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Input } from "@/components/ui/Input";
import { Text } from "@/components/ui/Text";
import { useProblemText } from "@/hooks/useProblemText";
import { useTranslation } from "@/hooks/useTranslation";
import type { LiveEntries, Meaning } from "./liveEntries";
import { useGroupMark } from "./useGroupMark";

export const QUANTITY_KEYPAD = {
  inputMode: "numeric",
  autoCorrect: false,
  enterKeyHint: "done",
} as const;

interface EntryProps {
  readonly entries: LiveEntries;
  readonly itemId: string;
  readonly stored: number | null | undefined;
}

interface Props extends EntryProps {
  readonly label: string;
  readonly placeholder?: string;
  readonly read: (text: string, groupMark: string) => Meaning;
}

/** A quantity that is saved as it is typed. Put its QuantityProblem beneath it. */
export function QuantityField({ entries, itemId, stored, read, ...input }: Props): ReactElement {
  const groupMark = useGroupMark();
  const entry = useStore(entries.store, all => all[itemId]);
  const value = entry?.text ?? String(stored ?? "");
  return (
    <Input
      {...QUANTITY_KEYPAD}
      {...input}
      selectTextOnFocus
      value={value}
      invalid={Boolean(entry?.problem)}
      onChangeText={text => void entries.type(itemId, text, read(text, groupMark))}
      onSelectionChange={({ nativeEvent: { selection } }) => {
        if (value !== "" && selection.end - selection.start === value.length) entries.end(itemId);
      }}
      onBlur={() => void entries.leave(itemId)}
      style={styles.figure}
    />
  );
}

export function QuantityProblem({ entries, itemId, stored }: EntryProps): ReactElement | null {
  const { t } = useTranslation();
  const reason = useProblemText(useStore(entries.store, all => all[itemId]?.problem));
  if (!reason) return null;
  return (
    <>
      <Text role="alert" variant="label" ink="bad">
        {reason}
      </Text>
      {stored != null && (
        <Text variant="detail" ink="second">
          {t("operations.entryKept", { quantity: stored })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ figure: { textAlign: "center" } });
