import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "react-native";

import { useStillness } from "../hooks/useStillness";
import { themes } from "../styles/themes";
import { useAppearance } from "./useAppearance";
import { useUpkeep } from "./useUpkeep";

export function Screens() {
  const themeName = useAppearance();
  useUpkeep();
  const still = useStillness();
  const dark = themeName === "dark";
  const base = dark ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider
      value={{ ...base, colors: { ...base.colors, background: themes[themeName].colors.canvas } }}
    >
      <StatusBar barStyle={dark ? "light-content" : "dark-content"} />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: still ? "none" : "default",
          // A swipe back from anywhere would take the severity slider's drag.
          fullScreenGestureEnabled: false,
        }}
      />
    </ThemeProvider>
  );
}
