import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { space } from "../../styles/tokens";
import { AppText } from "../base/AppText";
import { Icon } from "../base/Icon";

interface Props {
  title: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills the place of content that isn't there: says why, and what to do. */
export function Message({ title, text, children }: Props) {
  return (
    <View style={styles.message}>
      <View style={styles.words}>
        <Icon name="ebbnote" size={72} tone="track" />
        <AppText role="heading" aria-level={1} as="title" centered>
          {title}
        </AppText>
        <AppText tone="muted" centered>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((_, rt) => ({
  message: { gap: space.md, paddingTop: rt.screen.height < 720 ? 0 : 56 },
  words: {
    alignItems: "center",
    gap: space.sm,
    paddingBottom: space.md,
    paddingHorizontal: space.md,
  },
}));
