import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "./Card";

/** A card of rows with a line between each two. */
export function Group({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {(Children.toArray(children) as ReactElement[]).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { gap: 0, padding: 0 },
  divider: { height: 1, backgroundColor: theme.colors.divider },
}));
