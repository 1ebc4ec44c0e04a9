import { NativeModules } from "react-native";

import "../../src/styles/unistyles";

// Each is its makers' own stand-in for its native half.
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// Android's dialogs need only exist. The picker tests answer for them.
for (const name of [
  "RNCDatePicker",
  "RNCTimePicker",
  "RNCMaterialDatePicker",
  "RNCMaterialTimePicker",
]) {
  NativeModules[name] = {};
}
