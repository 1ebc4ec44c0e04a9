import { useEffect, useState, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

import { lastTap } from "../components/base/Tappable";
import { useAppSelector } from "../hooks/useStore";
import type { State } from "../store/store";

const SETTLING_MS = 500;
/** How far from the first tap a tremor's next one may land. */
const REACH = 32;

/** Changes whenever Home's cards or rows move. */
function selectLayout({ timers, recent, flags }: State): string {
  const cards = [...timers.running, timers.justStopped].map((event) => event?.id);
  return JSON.stringify([cards, recent, flags.snoozedUntil]);
}

function useJustChanged(value: unknown): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setSettled(value), SETTLING_MS);
    return () => clearTimeout(timeout);
  }, [value]);
  return settled !== value;
}

/**
 * Takes the extra taps of a shaking hand, which would hit whatever has come to lie under it. It
 * covers the spot of every tap for a moment, and the whole screen after a start, a stop or a save.
 */
export function TapShield() {
  const tap = useSyncExternalStore(lastTap.subscribe, lastTap.get);
  const tapped = useJustChanged(tap);
  const moved = useJustChanged(useAppSelector(selectLayout));
  if (!tapped && !moved) return null;

  const spot = {
    position: "absolute",
    left: tap.x - REACH,
    top: tap.y - REACH,
    width: 2 * REACH,
    height: 2 * REACH,
  } as const;
  return (
    <View
      nativeID="tap-shield"
      onStartShouldSetResponder={() => true}
      style={moved ? StyleSheet.absoluteFill : spot}
    />
  );
}
