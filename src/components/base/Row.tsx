import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { space } from "../../styles/tokens";

interface Props extends ViewProps {
  gap?: number;
  /** Flows onto more lines rather than squeeze, which is what keeps large text whole. */
  wrap?: boolean;
  /** Pushes its children apart. */
  spread?: boolean;
}

export function Row({ gap = space.sm, wrap = false, spread = false, style, ...props }: Props) {
  return <View style={[styles.row(gap, wrap, spread), style]} {...props} />;
}

const styles = StyleSheet.create({
  row: (gap: number, wrap: boolean, spread: boolean) => ({
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    columnGap: gap,
    rowGap: spread ? space.hair : gap,
    flexWrap: wrap ? "wrap" : "nowrap",
    justifyContent: spread ? "space-between" : "flex-start",
  }),
});
