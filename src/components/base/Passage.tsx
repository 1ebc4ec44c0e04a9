import { StyleSheet } from "react-native-unistyles";

import { space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";

/** A few sentences under a heading. It takes the focus, so a keyboard can scroll to it. */
export function Passage({ title, text }: { title: string; text: string }) {
  return (
    <Card tabIndex={0} style={styles.passage}>
      <AppText role="heading" aria-level={2} as="name">
        {title}
      </AppText>
      <AppText as="small" tone="secondary">
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  passage: { gap: space.xs },
});
