import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { space } from "../../styles/tokens";
import { AppText } from "../base/AppText";
import { Icon } from "../base/Icon";
import { Row } from "../base/Row";
import { surfaces } from "../base/surfaces";
import { Tappable } from "../base/Tappable";

interface Props {
  title: string;
  dates: string;
  /** What a tap does, for screen readers. */
  action: string;
  onPress: () => void;
  children?: ReactNode;
}

/** Heads a tab: its name, and the dates that it shows, which a tap changes. */
export function TitleCapsule({ title, dates, action, onPress, children }: Props) {
  return (
    <View style={[surfaces.column, surfaces.fadingEdge(space.xs), styles.place]}>
      <Row style={[styles.capsule, surfaces.outlined]}>
        <View role="heading" aria-level={1} style={surfaces.fill}>
          <Tappable
            aria-label={`${title}, ${dates}. ${action}`}
            onPress={onPress}
            style={styles.target}
          >
            <AppText as="heading">{title}</AppText>
            <Row>
              <AppText as="value" tone="muted">
                {dates}
              </AppText>
              <Icon name="chevron-down" size={16} tone="muted" />
            </Row>
          </Tappable>
        </View>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  place: { paddingTop: space.lg, paddingBottom: space.xs },
  capsule: { paddingRight: space.md, borderRadius: 36, backgroundColor: theme.colors.control },
  target: { paddingLeft: space.xl, paddingVertical: space.sm },
}));
