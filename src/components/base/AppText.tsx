import { Text, type TextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { GROWTH_LIMITS, type TextRole } from "../../styles/textRoles";
import type { ColorRole } from "../../styles/themes";

interface Props extends TextProps {
  as?: TextRole;
  tone?: ColorRole;
  centered?: boolean;
}

export function AppText({ as = "body", tone = "text", centered = false, style, ...props }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={GROWTH_LIMITS[as]}
      style={[styles.text(as, tone, centered), style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (role: TextRole, tone: ColorRole, centered: boolean) => ({
    ...theme.text[role],
    color: theme.colors[tone],
    flexShrink: 1,
    minWidth: 0,
    textAlign: centered ? "center" : undefined,
  }),
}));
