import { useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";

import { watchedValue } from "../utils/watchedValue";

// One subscription serves every caller, and outlives them, so a new one knows the answer at once.
const reduceMotion = watchedValue(false);
void AccessibilityInfo.isReduceMotionEnabled().then(reduceMotion.set);
AccessibilityInfo.addEventListener("reduceMotionChanged", reduceMotion.set);

/** Whether the phone's Reduce Motion is on. */
export function useStillness(): boolean {
  return useSyncExternalStore(reduceMotion.subscribe, reduceMotion.get);
}
