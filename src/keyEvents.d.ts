import "react-native";

// Views take key presses from a hardware keyboard, but React Native's types don't say so yet.
declare module "react-native" {
  interface ViewProps {
    onKeyDown?: (event: { nativeEvent: { key: string } }) => void;
  }
}
