import type { ReactElement } from "react";
import { useBusy } from "@/hooks/useBusy";
import { themedStyles } from "@/hooks/useTheme";
import { space } from "@/theme";
import { Field, type FieldProps } from "./Field";
import { type Glyph, Icon } from "./Icon";
import { inputBox } from "./Input";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props extends FieldProps {
  readonly icon: Glyph;
  /** What is chosen, or what stands for nothing when `empty`. */
  readonly text: string;
  readonly empty?: boolean;
  readonly onPress: () => unknown;
}

/** Looks like an input, and opens a sheet. */
export function PickerField({ icon, text, empty, onPress, ...field }: Props): ReactElement {
  const styles = useStyles();
  const [, run] = useBusy();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={() => run(onPress)}
        style={styles.box}
      >
        <Icon name={icon} ink="faint" />
        <Text ink={empty ? "faint" : "main"} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-down" ink="faint" />
      </Touchable>
    </Field>
  );
}

const useStyles = themedStyles(theme => ({
  box: { ...inputBox(theme), gap: space.sm, paddingHorizontal: space.md },
  text: { flex: 1 },
}));
