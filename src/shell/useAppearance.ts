import { useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";

import { useDevice } from "../hooks/useDevice";
import { useAppSelector } from "../hooks/useStore";
import { selectSettings } from "../store/slices/journal";
import { themes } from "../styles/themes";

/** Applies the Appearance setting to the app and to the system's own parts. Gives the theme's name. */
export function useAppearance() {
  const device = useDevice();
  const appearance = useAppSelector((state) => selectSettings(state).appearance);
  const phoneScheme = useColorScheme() === "dark" ? "dark" : "light";
  const name = appearance === "system" ? phoneScheme : appearance;

  useLayoutEffect(() => {
    UnistylesRuntime.setTheme(name);
    device.matchAppearance(appearance, themes[name].colors.canvas);
  }, [appearance, device, name]);
  return name;
}
