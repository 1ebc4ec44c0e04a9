import { ModalBottomSheet } from "@swmansion/react-native-bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { useDevice } from "../../hooks/useDevice";
import type { SheetControl } from "../../hooks/useSheet";
import { useStillness } from "../../hooks/useStillness";
import { motion, radius, size, space } from "../../styles/tokens";
import { AppText } from "../base/AppText";
import { RoundButton } from "../base/RoundButton";
import { Row } from "../base/Row";
import { surfaces } from "../base/surfaces";

const CORNERS = { borderTopLeftRadius: radius.panel, borderTopRightRadius: radius.panel };

interface Props {
  control: SheetControl;
  title: string;
  /** Takes all the height that it may, for a long list. */
  tall?: boolean;
  /** Can't be closed for now. */
  locked?: boolean;
  /** Closing asks a question first, so it can't be dragged away. */
  asksFirst?: boolean;
  /** Mounted afresh at each opening. */
  children: ReactNode;
}

export function Sheet(props: Props) {
  return props.control.openings === 0 ? null : <OpenedSheet {...props} />;
}

// A component, so that its style is read at each opening. A kept element would have the old theme's.
function Surface() {
  return <View style={styles.surface} />;
}

function OpenedSheet(props: Props) {
  const { control, tall, locked = false, asksFirst } = props;
  const { theme, rt } = useUnistyles();
  const still = useStillness();
  return (
    <ModalBottomSheet
      lazy
      index={control.isOpen ? 1 : 0}
      detents={[{ value: 0, programmatic: asksFirst || locked }, tall ? "100%" : "content"]}
      onIndexChange={(index) => index === 0 && control.close()}
      // Android's Back, a tap outside, Escape, or a screen reader's dismiss gesture.
      onCloseRequest={() => locked || control.close()}
      topInset={rt.insets.top + space.xxl}
      maxWidth={size.column}
      settleDuration={still ? 1 : motion.sheet}
      scrollCoordination={tall ? "none" : undefined}
      scrimColor={theme.colors.scrim}
      surface={<Surface />}
      surfaceStyle={CORNERS}
    >
      <Dialog key={control.openings} {...props} />
    </ModalBottomSheet>
  );
}

function Dialog({ control: { isOpen, close }, title, tall, locked, children }: Props) {
  const { screenReader } = useDevice();
  const dialog = useRef<View>(null);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return screenReader.holdFocus?.(dialog.current!);
  }, [isOpen, screenReader]);

  return (
    <View
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.dialog, tall && surfaces.fill]}
    >
      <View style={styles.grabber} />
      <Row spread style={styles.header}>
        <AppText role="heading" aria-level={2} as="heading">
          {title}
        </AppText>
        <RoundButton small icon="x-mark" label="Close" disabled={locked} onPress={close} />
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  surface: { flex: 1, backgroundColor: theme.colors.sheet },
  dialog: { flexShrink: 1, paddingBottom: Math.max(rt.insets.bottom + space.sm, space.gutter) },
  grabber: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: 2,
    backgroundColor: theme.colors.track,
  },
  header: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
}));
