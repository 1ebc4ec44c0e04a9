import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { space } from "../../styles/tokens";
import { AppText } from "../base/AppText";
import { Label } from "../base/Label";

const MAIN_HEADING = { role: "heading", "aria-level": 1 } as const;

interface Props {
  eyebrow?: string;
  color?: string;
  /** The title, or a control that stands in its place. */
  children: ReactNode;
}

export function ScreenTitle({ eyebrow, color, children }: Props) {
  const isPlain = typeof children === "string";
  return (
    <View style={styles.title}>
      {eyebrow !== undefined && (
        <View accessible {...(!isPlain && MAIN_HEADING)}>
          <Label text={eyebrow} color={color} />
        </View>
      )}
      {isPlain ? (
        <AppText {...MAIN_HEADING} as="title">
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: space.xs, paddingTop: space.sm },
});
