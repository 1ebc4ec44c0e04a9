import { StyleSheet } from "react-native-unistyles";

import { size, space } from "../../styles/tokens";

/** The few styles that unlike parts have in common. */
export const surfaces = StyleSheet.create((theme) => ({
  floating: { boxShadow: `0 4px 14px ${theme.colors.shadow}` },
  /** Content that scrolls up to this fades into the canvas. */
  fadingEdge: (depth: number) => ({
    zIndex: 1,
    backgroundColor: theme.colors.canvas,
    boxShadow: `0 0 ${depth}px ${depth}px ${theme.colors.canvas}`,
  }),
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
