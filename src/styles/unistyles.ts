import { Appearance } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { themes } from "./themes";

type Themes = typeof themes;

declare module "react-native-unistyles" {
  export interface UnistylesThemes extends Themes {}
}

// The phone's scheme holds until the Appearance setting has been read.
const initialTheme = Appearance.getColorScheme() === "dark" ? "dark" : "light";

StyleSheet.configure({ themes, settings: { initialTheme } });
