import { StyleSheet } from "react-native-unistyles";

import { size, space } from "../../styles/tokens";

/** The few styles that unlike parts have in common. */
export const surfaces = StyleSheet.create((theme) => ({
  floating: { boxShadow: [{ offsetX: 0, offsetY: 4, blurRadius: 14, color: theme.colors.shadow }] },
  outlined: { borderWidth: 1, borderColor: theme.colors.line },
  column: {
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    paddingHorizontal: space.gutter,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
}));
