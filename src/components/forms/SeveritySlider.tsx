import { useRef, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { BOUNDS } from "../../data/fieldRules";
import { space } from "../../styles/tokens";
import { AppText } from "../base/AppText";

const { min, max } = BOUNDS.severity;
const STEPS = Array.from({ length: max }, (_, index) => min + index);
const THUMB = 28;
const TRACK = 6;
const ADJUSTMENTS = [{ name: "increment" }, { name: "decrement" }];
const NUDGES: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

const clamp = (step: number) => Math.min(max, Math.max(min, step));

interface Props {
  /** Null until the user rates. The platforms' sliders can't be empty, and would invent a severity. */
  value: number | null;
  color: string;
  onChange: (value: number) => void;
}

/** Tap a step or slide to it. To a screen reader and a keyboard it is one control. */
export function SeveritySlider({ value, color, onChange }: Props) {
  const [held, setHeld] = useState<number | null>(null);
  const touch = useRef({ stepWidth: 1, startX: 0 });
  const shown = held ?? value;

  function nudge(by: number | undefined) {
    if (by) onChange(clamp((value ?? 0) + by));
  }

  function stepUnder({ nativeEvent }: GestureResponderEvent, touched: number) {
    const { startX, stepWidth } = touch.current;
    return clamp(touched + Math.round((nativeEvent.pageX - startX) / stepWidth));
  }

  return (
    <View
      accessible
      tabIndex={0}
      // iOS knows a slider only by this name.
      accessibilityRole="adjustable"
      aria-label="Severity"
      aria-valuemin={value === null ? 0 : min}
      aria-valuemax={max}
      aria-valuenow={value ?? 0}
      aria-valuetext={value === null ? "Not rated" : `${value} of ${max}`}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) => nudge(NUDGES[nativeEvent.actionName])}
      onKeyDown={({ nativeEvent }) => nudge(NUDGES[nativeEvent.key])}
      onLayout={({ nativeEvent }) => (touch.current.stepWidth = nativeEvent.layout.width / max)}
      style={styles.slider}
    >
      <View style={styles.track}>
        {shown !== null && <View style={styles.filled(color, shown)} />}
      </View>
      {STEPS.map((step) => (
        <View
          key={step}
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => {
            touch.current.startX = nativeEvent.pageX;
            setHeld(step);
          }}
          onResponderMove={(event) => setHeld(stepUnder(event, step))}
          onResponderRelease={(event) => {
            setHeld(null);
            onChange(stepUnder(event, step));
          }}
          // A scroll took the touch. If the finger had slid along first, it was meant as a rating.
          onResponderTerminate={() => {
            setHeld(null);
            if (held !== null && held !== step) onChange(held);
          }}
          style={styles.step}
        >
          <View style={[styles.thumbPlace, step === shown && styles.thumb(color)]} />
          <AppText as="tick" tone={step === shown ? "text" : "muted"} selectable={false}>
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  slider: { flexDirection: "row" },
  track: {
    position: "absolute",
    top: space.xs + (THUMB - TRACK) / 2,
    left: 0,
    right: 0,
    height: TRACK,
    borderRadius: TRACK,
    backgroundColor: theme.colors.track,
  },
  filled: (color: string, step: number) => ({
    width: `${((step - 0.5) / max) * 100}%`,
    height: TRACK,
    borderRadius: TRACK,
    backgroundColor: color,
  }),
  step: {
    flex: 1,
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.xs,
    cursor: "pointer",
  },
  thumbPlace: { width: THUMB, height: THUMB },
  thumb: (color: string) => ({
    borderRadius: THUMB,
    borderWidth: 3,
    borderColor: color,
    backgroundColor: theme.colors.raised,
  }),
}));
