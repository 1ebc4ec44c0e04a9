import type { View } from "react-native";

export interface ScreenReader {
  isOn(): Promise<boolean>;
  announce(text: string): void;
  /**
   * Keeps the focus inside a sheet until what it returns is called. Phones leave this out: their
   * native sheet hides the screen behind it from screen readers.
   */
  holdFocus?(sheet: View): () => void;
}
