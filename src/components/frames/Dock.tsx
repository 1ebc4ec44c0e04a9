import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { space } from "../../styles/tokens";
import { surfaces } from "../base/surfaces";

/** The foot of a screen, where its actions are. Content fades out above it and is never covered. */
export function Dock({ children, ...props }: ViewProps) {
  return (
    <View style={styles.dock} {...props}>
      <View style={[surfaces.column, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  dock: {
    paddingBottom: Math.max(rt.insets.bottom + space.sm, space.gutter),
    backgroundColor: theme.colors.canvas,
    boxShadow: [
      { offsetX: 0, offsetY: 0, blurRadius: 14, spreadDistance: 14, color: theme.colors.canvas },
    ],
  },
  content: { gap: space.sm },
}));
