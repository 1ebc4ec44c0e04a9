import { useIsFocused } from "expo-router";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { MINUTE } from "../../constants/time";
import { durationInWords, durationParts } from "../../data/duration";
import type { Instant } from "../../data/types";
import { useElapsed } from "../../hooks/useTime";
import type { TextRole } from "../../styles/textRoles";
import { AppText } from "../base/AppText";

const SIZES = {
  large: ["timer", "seconds"],
  compact: ["numeral", "value"],
} satisfies Record<string, [TextRole, TextRole]>;

interface Props {
  ms: number;
  live?: boolean;
  size?: keyof typeof SIZES;
}

/** A duration set large, with its seconds smaller. */
export function Digits({ ms, live, size = "large" }: Props) {
  const [whole, seconds] = durationParts(ms, live);
  // A name that changed every second would be spoken every second.
  const spoken = live && ms < MINUTE ? "Less than a minute" : durationInWords(ms);
  return (
    <View accessible role={live ? "timer" : "img"} aria-label={spoken} style={styles.digits}>
      <AppText as={SIZES[size][0]}>{whole}</AppText>
      <AppText as={SIZES[size][1]} tone="muted">
        {seconds}
      </AppText>
    </View>
  );
}

/** The only thing that a tick redraws. It rests while another screen covers it. */
export function LiveDigits({ startAt, size }: { startAt: Instant; size?: Props["size"] }) {
  const ms = useElapsed(startAt, !useIsFocused());
  return <Digits live ms={ms} size={size} />;
}

const styles = StyleSheet.create({
  digits: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", maxWidth: "100%" },
});
