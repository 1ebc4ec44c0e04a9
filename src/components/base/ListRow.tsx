import type { ReactNode } from "react";
import { type AccessibilityProps, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ColorRole } from "../../styles/themes";
import { space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { surfaces } from "./surfaces";
import { Tappable } from "./Tappable";

export interface ListRowProps extends AccessibilityProps {
  label: string;
  tone?: ColorRole;
  detail?: string;
  /** Words are set quietly; an element is shown as it is. */
  value?: ReactNode;
  before?: ReactNode;
  after?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

/** One line of a Group. */
export function ListRow({
  label,
  tone,
  detail,
  value,
  before,
  after,
  onPress,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {before}
      <View style={surfaces.fill}>
        <Row wrap spread>
          <AppText tone={tone}>{label}</AppText>
          {typeof value === "string" ? <AppText tone="muted">{value}</AppText> : value}
        </Row>
        {detail !== undefined && (
          <AppText as="small" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {after}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row} {...props}>
      {content}
    </Tappable>
  ) : (
    <View accessible={!after} style={styles.row}>
      {content}
    </View>
  );
}

/** A row that leads somewhere. */
export function LinkRow(props: ListRowProps) {
  return <ListRow after={<Icon name="chevron-right" size={16} tone="muted" />} {...props} />;
}

/** A row that states a date or a number. */
export function FigureRow({ label, figure }: { label: string; figure: string }) {
  return <ListRow label={label} value={<AppText as="value">{figure}</AppText>} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
