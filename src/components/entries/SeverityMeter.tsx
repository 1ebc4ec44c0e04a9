import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { BOUNDS } from "../../data/fieldRules";
import { space } from "../../styles/tokens";
import { AppText } from "../base/AppText";
import { Icon } from "../base/Icon";
import { Row } from "../base/Row";

// The "meter" glyph is ten bars, each in a cell this wide. Two glyphs cost less than ten views a row.
const [HEIGHT, CELL] = [12, 5];

export function SeverityMeter({ severity, color }: { severity: number; color: string }) {
  return (
    <Row gap={space.xs}>
      <View style={styles.bars(BOUNDS.severity.max)}>
        <Icon name="meter" size={HEIGHT} tone="track" />
      </View>
      <View style={[styles.bars(severity), styles.lit]}>
        <View style={styles.bars(BOUNDS.severity.max)}>
          <Icon name="meter" size={HEIGHT} color={color} />
        </View>
      </View>
      <AppText as="time" tone="muted">
        {severity}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bars: (count: number) => ({ width: count * CELL, height: HEIGHT }),
  lit: { position: "absolute", overflow: "hidden" },
});
