import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "../hooks/useStore";
import type { State } from "../store/store";

const SETTLING_MS = 500;

/** Changes whenever other controls come to lie under the user's finger. */
function selectLayout({ timers, recent, flags }: State): string {
  const cards = [...timers.running, timers.justStopped].map((event) => event?.id);
  return JSON.stringify([cards, recent, flags.snoozedUntil]);
}

/** Takes the next taps of a shaking hand after a start, a stop or a save. */
export function TapShield() {
  const layout = useAppSelector(selectLayout);
  const [settled, setSettled] = useState(layout);

  useEffect(() => {
    const timeout = setTimeout(() => setSettled(layout), SETTLING_MS);
    return () => clearTimeout(timeout);
  }, [layout]);

  if (settled === layout) return null;
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  );
}
