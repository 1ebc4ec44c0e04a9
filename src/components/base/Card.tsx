import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, space } from "../../styles/tokens";
import { surfaces } from "./surfaces";

interface Props extends ViewProps {
  /** For the one thing on a screen that matters most, such as a timer. */
  raised?: boolean;
}

export function Card({ raised, style, ...props }: Props) {
  return (
    <View
      style={[styles.card, raised && styles.raised, raised && surfaces.floating, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: theme.colors.card,
  },
  raised: {
    padding: space.gutter,
    borderRadius: radius.panel,
    backgroundColor: theme.colors.raised,
  },
}));
