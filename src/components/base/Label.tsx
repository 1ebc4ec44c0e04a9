import { StyleSheet } from "react-native-unistyles";

import { space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Dot } from "./Dot";
import { Row } from "./Row";

/** Small capitals that name a card or a screen, after a kind's dot if they are about one. */
export function Label({ text, color }: { text: string; color?: string }) {
  return (
    <Row>
      {color !== undefined && <Dot color={color} />}
      <AppText as="capitals" tone="secondary">
        {text}
      </AppText>
    </Row>
  );
}

/** A card's first line: whose it is, and a fact at the far end. */
export function CardHeading({
  text,
  color,
  aside,
}: {
  text: string;
  color: string;
  aside?: string;
}) {
  return (
    <Row wrap spread>
      <Label text={text} color={color} />
      <AppText as="time" tone="muted">
        {aside}
      </AppText>
    </Row>
  );
}

export function SectionHeading({ text }: { text: string }) {
  return (
    <AppText role="heading" aria-level={2} as="capitals" tone="secondary" style={styles.section}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm, marginBottom: -space.xs, paddingHorizontal: space.xs },
});
