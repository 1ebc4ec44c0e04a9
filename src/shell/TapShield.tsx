import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "../hooks/useStore";

const SETTLING_MS = 500;

/** After a start, stop or save, other controls are under a shaking finger. This takes its next taps. */
export function TapShield() {
  const shifts = useAppSelector((state) => state.timers.shifts);
  const [settled, setSettled] = useState(shifts);

  useEffect(() => {
    const timeout = setTimeout(() => setSettled(shifts), SETTLING_MS);
    return () => clearTimeout(timeout);
  }, [shifts]);

  if (settled === shifts) return null;
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );
}
