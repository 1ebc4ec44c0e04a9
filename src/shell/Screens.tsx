import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { useStillness } from "../hooks/useStillness";
import { useAppearance } from "./useAppearance";
import { useUpkeep } from "./useUpkeep";

export function Screens() {
  useAppearance();
  useUpkeep();
  const { theme, rt } = useUnistyles();
  const still = useStillness();
  const dark = rt.themeName === "dark";
  const base = dark ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: theme.colors.canvas } }}>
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
