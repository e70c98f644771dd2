import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, type ViewStyle } from "react-native";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { corner, measure, space, type Theme } from "@/theme";
import { type Glyph, Icon } from "./Icon";
import { View } from "./primitives";
import { fontStyle } from "./Text";

export interface InputProps extends TextInputProps {
  /** Names the input for a screen reader. */
  readonly label: string;
  readonly invalid?: boolean;
  readonly icon?: Glyph;
  /** A button inside the box, at its end. */
  readonly trailing?: ReactNode;
  readonly ref?: Ref<TextInput>;
}

export function inputBox(theme: Theme): ViewStyle {
  return {
    flexDirection: "row",
    alignItems: "center",
    minHeight: measure.control,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.raised,
  };
}

export function Input({
  label,
  invalid,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        icon && styles.withIcon,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} ink="faint" />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        maxFontSizeMultiplier={2}
        placeholderTextColor={theme.faint}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  box: inputBox(theme),
  withIcon: { paddingLeft: space.md },
  focused: { borderColor: theme.activeTab, boxShadow: `0px 0px 0px 1px ${theme.activeTab}` },
  invalid: { borderColor: theme.tones.bad.text },
  input: {
    ...fontStyle(theme, "body"),
    // iOS sets a single line too low when it has a line height.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: measure.control - 2,
    paddingHorizontal: space.md,
    color: theme.main,
    // The box shows the focus instead.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: "top" },
}));
