import { useLayoutEffect } from "react";
import { UnistylesRuntime, useUnistyles } from "react-native-unistyles";

import { useDevice } from "../hooks/useDevice";
import { useAppSelector } from "../hooks/useStore";
import { selectSettings } from "../store/slices/journal";

/** Applies the Appearance setting to the app's theme and to the system's own parts. */
export function useAppearance() {
  const device = useDevice();
  const { theme } = useUnistyles();
  const appearance = useAppSelector((state) => selectSettings(state).appearance);

  useLayoutEffect(() => {
    const adaptive = appearance === "system";
    if (UnistylesRuntime.hasAdaptiveThemes !== adaptive)
      UnistylesRuntime.setAdaptiveThemes(adaptive);
    if (!adaptive) UnistylesRuntime.setTheme(appearance);
  }, [appearance]);

  useLayoutEffect(
    () => device.matchAppearance(appearance, theme.colors.canvas),
    [appearance, device, theme.colors.canvas],
  );
}
