import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { MINUTE } from "../constants/time";
import { useDevice } from "../hooks/useDevice";
import { useInForeground } from "../hooks/useInForeground";

/**
 * Hermes keeps the zone that it started with, so a change of zone takes a restart. Used by the tabs,
 * it waits until no form is open over them, when nothing can be lost.
 */
export function useZoneRecovery() {
  const device = useDevice();
  const [launchZone] = useState(() => device.locale().timeZone);
  const inForeground = useInForeground();
  const uncovered = useIsFocused();

  useEffect(() => {
    if (!inForeground || !uncovered) return;
    function check() {
      if (device.locale().timeZone !== launchZone) device.restart();
    }
    check();
    const interval = setInterval(check, MINUTE);
    return () => clearInterval(interval);
  }, [device, inForeground, launchZone, uncovered]);
}
