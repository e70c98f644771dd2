import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { space } from "@/theme";
import { Chip } from "./Chip";
import { View } from "./primitives";

export interface Option<T> {
  readonly value: T;
  readonly label: string;
}

interface StripProps {
  /** Names the group for a screen reader. */
  readonly label: string;
  readonly role?: "radiogroup" | "group";
  /** Wraps onto more lines, as in a form. Otherwise it scrolls sideways, out to the page's edges. */
  readonly wrap?: boolean;
  readonly children: ReactNode;
}

export function ChipStrip({ label, role = "group", wrap, children }: StripProps): ReactElement {
  const chips = (
    <View role={role} aria-label={label} style={[styles.chips, wrap ? styles.wrap : styles.inset]}>
      {children}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

interface Props<T> extends Pick<StripProps, "label" | "wrap"> {
  readonly options: readonly Option<T>[];
  readonly value: T;
  readonly onChange: (value: T) => void;
}

export function ChipGroup<T>({ options, value, onChange, ...strip }: Props<T>): ReactElement {
  return (
    <ChipStrip role="radiogroup" {...strip}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipStrip>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", columnGap: space.sm },
  wrap: { flexWrap: "wrap" },
  inset: { paddingHorizontal: space.gutter },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
});
