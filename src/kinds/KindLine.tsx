import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/base/AppText";
import { Dot } from "../components/base/Dot";
import { Icon } from "../components/base/Icon";
import { Row } from "../components/base/Row";
import { Tappable } from "../components/base/Tappable";
import { capitalise } from "../data/text";
import type { EventKind } from "../data/types";
import { size, space } from "../styles/tokens";

export function KindLine({ kind, children }: { kind: EventKind; children: ReactNode }) {
  const traits = [kind.builtIn && "built in", kind.isTimed ? "timed" : "a point in time"].filter(
    Boolean,
  );
  return (
    <Row gap={space.xs} style={styles.line}>
      <Sortable.Handle>
        <View aria-hidden style={styles.handle}>
          <Icon name="bars-2" tone="muted" />
        </View>
      </Sortable.Handle>
      <Tappable
        aria-label={[kind.name, ...traits].join(", ")}
        onPress={() => router.navigate(`/kinds/${kind.id}`)}
        style={styles.words}
      >
        <Row>
          <Dot color={kind.color} />
          <AppText as="name">{kind.name}</AppText>
        </Row>
        <AppText as="small" tone="muted" style={styles.traits}>
          {capitalise(traits.join(" · "))}
        </AppText>
      </Tappable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { paddingRight: space.lg, backgroundColor: theme.colors.card },
  handle: {
    width: size.target,
    height: size.action,
    alignItems: "center",
    justifyContent: "center",
  },
  words: { flex: 1, paddingVertical: space.md },
  traits: { paddingLeft: size.dot + space.sm },
}));
