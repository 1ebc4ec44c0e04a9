import { useState } from "react";
import type { ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { space } from "../../styles/tokens";
import { Card } from "../base/Card";

/** A card around an Input, outlined while the input has the focus or a problem. */
export function FieldCard({ invalid, style, ...props }: ViewProps & { invalid?: boolean }) {
  const [focused, setFocused] = useState(false);
  return (
    <Card
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.field, focused && styles.focused, invalid && styles.invalid, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 0, paddingVertical: space.md, borderWidth: 1, borderColor: theme.colors.card },
  focused: { borderColor: theme.colors.text, backgroundColor: theme.colors.raised },
  invalid: { borderColor: theme.colors.danger },
}));
