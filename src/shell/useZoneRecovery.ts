import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { MINUTE } from "../constants/time";
import { useDevice } from "../hooks/useDevice";
import { useInForeground } from "../hooks/useInForeground";
import { useAppSelector } from "../hooks/useStore";
import { hasFields } from "../utils/changedFields";

/**
 * Hermes keeps the zone that it started with, so a change of zone takes a restart. Used by the tabs,
 * it waits until no form is open over them and no Stop awaits its retry.
 */
export function useZoneRecovery() {
  const device = useDevice();
  const stopPending = useAppSelector((state) => hasFields(state.timers.failedStops));
  const inForeground = useInForeground();
  const uncovered = useIsFocused();

  useEffect(() => {
    if (!inForeground || !uncovered || stopPending) return;
    function check() {
      if (device.locale().zoneHasChanged) device.restart();
    }
    check();
    const interval = setInterval(check, MINUTE);
    return () => clearInterval(interval);
  }, [device, inForeground, stopPending, uncovered]);
}
