import { useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";

// One subscription serves every caller, and outlives them, so a new one knows the answer at once.
const listeners = new Set<() => void>();
let reduceMotion = false;

function update(enabled: boolean) {
  reduceMotion = enabled;
  listeners.forEach((listener) => listener());
}

void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener("reduceMotionChanged", update);

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Whether the phone's Reduce Motion is on. */
export function useStillness(): boolean {
  return useSyncExternalStore(subscribe, () => reduceMotion);
}
