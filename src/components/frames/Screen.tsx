import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { size, space } from "../../styles/tokens";
import { Row } from "../base/Row";
import { surfaces } from "../base/surfaces";
import { InlineError } from "../feedback/InlineError";
import { Canvas } from "./Canvas";
import { Dock } from "./Dock";

// The dock rides on the keyboard, so the caret must clear both.
const CARET_CLEARANCE = 2 * size.action + space.gutter;

interface Props {
  children: ReactNode;
  /** The bottom row, which stays above the keyboard. */
  actions?: ReactNode;
  /** Why the last action didn't work. It stands by the actions, where the user is looking. */
  error?: string;
}

export function Screen({ children, actions, error }: Props) {
  const { rt } = useUnistyles();
  return (
    <Canvas>
      <KeyboardAwareScrollView bottomOffset={CARET_CLEARANCE} keyboardShouldPersistTaps="handled">
        <View style={[surfaces.column, styles.content]}>{children}</View>
      </KeyboardAwareScrollView>
      {actions !== undefined && (
        <KeyboardStickyView offset={{ opened: rt.insets.bottom }}>
          <Dock>
            <InlineError message={error} centered />
            <Row>{actions}</Row>
          </Dock>
        </KeyboardStickyView>
      )}
    </Canvas>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: space.lg, paddingBottom: space.xxl },
});
