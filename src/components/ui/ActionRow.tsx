import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useBusy } from "@/hooks/useBusy";
import { measure, space, type Tone } from "@/theme";
import { type Glyph, Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { RowContent, type RowContentProps } from "./RowContent";
import { Touchable } from "./Touchable";

interface Props extends RowContentProps {
  readonly icon?: Glyph;
  readonly tone?: Tone;
  /** If it returns a promise, further taps are ignored until that settles. */
  readonly onPress: () => unknown;
}

/** A row to tap inside a card or a sheet. */
export function ActionRow({ icon, tone, onPress, ...content }: Props): ReactElement {
  const [, run] = useBusy();
  return (
    <Touchable onPress={() => run(onPress)} style={styles.row}>
      <RowContent
        leading={icon && <IconTile icon={icon} tone={tone} />}
        trailing={<Icon name="chevron-right" ink="faint" />}
        {...content}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: measure.control, justifyContent: "center", paddingVertical: space.xs },
});
