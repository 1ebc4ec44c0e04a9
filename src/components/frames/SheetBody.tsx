import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { space } from "../../styles/tokens";
import { Row } from "../base/Row";
import { InlineError } from "../feedback/InlineError";

interface BodyProps {
  children: ReactNode;
  actions?: ReactNode;
  error?: string;
}

/** A sheet's usual inside: content that scrolls when it must, above actions that stay. */
export function SheetBody({ children, actions, error }: BodyProps) {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.scroller}>
        <View style={styles.body}>{children}</View>
      </ScrollView>
      <SheetActions error={error}>{actions}</SheetActions>
    </>
  );
}

export function SheetActions({ children, error }: Omit<BodyProps, "actions">) {
  return (
    <View style={styles.actions}>
      <InlineError message={error} centered />
      <Row wrap>{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  body: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  actions: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.sm },
});
