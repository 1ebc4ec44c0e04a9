import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { space } from "../../styles/tokens";
import { surfaces } from "../base/surfaces";

/** The foot of a screen, where its actions are. Content fades out above it and is never covered. */
export function Dock({ children, ...props }: ViewProps) {
  return (
    <View style={[styles.dock, surfaces.fadingEdge(14)]} {...props}>
      <View style={[surfaces.column, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create((_, rt) => ({
  dock: {
    paddingBottom: Math.max(rt.insets.bottom + space.sm, space.gutter),
  },
  content: { gap: space.sm },
}));
