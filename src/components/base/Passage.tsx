import { StyleSheet } from "react-native-unistyles";

import { space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";

/** A few sentences under a heading. */
export function Passage({ title, text }: { title: string; text: string }) {
  return (
    <Card style={styles.passage}>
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
