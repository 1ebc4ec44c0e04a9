import { AccessibilityInfo } from "react-native";

import type { ScreenReader } from "../screenReader";

export const screenReader: ScreenReader = {
  isOn: () => AccessibilityInfo.isScreenReaderEnabled(),
  // Queued, or VoiceOver would drop it for the control that has just taken the focus.
  announce: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
};
