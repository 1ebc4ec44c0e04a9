import { useState } from "react";
import { View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { AppText } from "../components/base/AppText";
import { Row } from "../components/base/Row";
import { type Chart, type Plot } from "../data/summary/charts";

const HEIGHT = 76;
/** Room above and below the plot for half a label, or half a dot. */
const BLEED = 12;

export function ChartView({ color, draw }: { color: string; draw: (plot: Plot) => Chart }) {
  const { theme } = useUnistyles();
  const [width, setWidth] = useState(0);
  const { gridlines, strokes, ends, caption, spoken } = draw({ width, height: HEIGHT });
  const inks = { topic: color, plain: theme.colors.secondary };

  return (
    <View accessible role="img" aria-label={spoken}>
      <Row aria-hidden>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Svg
              width={width}
              height={HEIGHT + 2 * BLEED}
              viewBox={`0 ${-BLEED} ${width} ${HEIGHT + 2 * BLEED}`}
            >
              {gridlines.map(({ y }) => (
                <Line key={y} x2={width} y1={y} y2={y} stroke={theme.colors.line} />
              ))}
              {strokes.map((stroke, index) => (
                <Path
                  key={index}
                  d={stroke.path}
                  fill="none"
                  stroke={inks[stroke.ink]}
                  strokeWidth={stroke.width}
                  strokeLinecap={stroke.cap}
                  strokeLinejoin="round"
                />
              ))}
            </Svg>
          )}
        </View>
        <View style={styles.axis}>
          {gridlines.map(({ y, label }) => (
            <View key={y} style={[styles.tick, { top: y }]}>
              <AppText as="tick" tone="muted">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </Row>
      <Row spread style={styles.ends}>
        <AppText as="tick" tone="muted">
          {ends[0]}
        </AppText>
        <AppText as="tick" tone="muted" centered>
          {caption}
        </AppText>
        <AppText as="tick" tone="muted" style={styles.last}>
          {ends[1]}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, height: HEIGHT + 2 * BLEED },
  axis: { alignSelf: "stretch", alignItems: "flex-end" },
  // Each label takes up no height, but the widest still sets the axis's width.
  tick: { height: 2 * BLEED, marginBottom: -2 * BLEED, justifyContent: "center" },
  ends: { alignItems: "flex-start" },
  last: { textAlign: "right" },
});
