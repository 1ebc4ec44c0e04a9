import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** The ground of every screen, clear of the status bar and of a notch at either side. */
export function Canvas({ children }: { children?: ReactNode }) {
  return <View style={styles.canvas}>{children}</View>;
}

const styles = StyleSheet.create((theme, rt) => ({
  canvas: {
    flex: 1,
    paddingTop: rt.insets.top,
    paddingLeft: rt.insets.left,
    paddingRight: rt.insets.right,
    backgroundColor: theme.colors.canvas,
  },
}));
