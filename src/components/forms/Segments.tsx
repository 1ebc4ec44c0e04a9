import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, space } from "../../styles/tokens";
import { AppText } from "../base/AppText";
import { surfaces } from "../base/surfaces";
import { Tappable } from "../base/Tappable";
import type { ChoiceProps } from "./Choice";

/** A choice that changes what the whole screen is about. */
export function Segments<T>({ label, options, value, nameOf, onChange }: ChoiceProps<T>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, surfaces.outlined]}>
      {options.map((option) => (
        <Tappable
          key={nameOf(option)}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <AppText as="button" tone={option === value ? "onAction" : "secondary"} centered>
            {nameOf(option)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    flexDirection: "row",
    padding: space.xs,
    borderRadius: radius.capsule,
    backgroundColor: theme.colors.raised,
  },
  segment: { flex: 1, justifyContent: "center", padding: space.xs, borderRadius: radius.panel },
  chosen: { backgroundColor: theme.colors.action },
}));
