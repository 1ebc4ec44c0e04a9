import type { Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { GROWTH_LIMITS, type TextRole } from "../../styles/textRoles";
import { size } from "../../styles/tokens";

// No maxLength: it would cut a paste without a word.
interface Props extends Omit<TextInputProps, "maxLength"> {
  label: string;
  as?: TextRole;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, as = "body", invalid, style, ...props }: Props) {
  const { theme } = useUnistyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      autoComplete="off"
      importantForAutofill="no"
      maxFontSizeMultiplier={GROWTH_LIMITS[as]}
      placeholderTextColor={theme.colors.muted}
      cursorColor={theme.colors.text}
      style={[styles.input(as), style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  input: (role: TextRole) => ({
    ...theme.text[role],
    minHeight: size.target,
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    color: theme.colors.text,
  }),
}));
