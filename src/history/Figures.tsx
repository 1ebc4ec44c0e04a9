import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/base/AppText";
import { Row } from "../components/base/Row";
import { space } from "../styles/tokens";

interface Figure {
  value: string;
  name: string;
  /** What it rests on, such as "6 rated". */
  basis?: string;
}

export function Figures({ figures }: { figures: Figure[] }) {
  return (
    <Row wrap spread style={styles.figures}>
      {figures.map(({ value, name, basis }) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={[value, name, basis].filter(Boolean).join(" ")}
        >
          <AppText as="figure">{value}</AppText>
          <AppText as="caption" tone="muted">
            {basis ? `${name}\n${basis}` : name}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: "flex-start", columnGap: space.md, rowGap: space.sm },
});
