// The themes must exist before any module makes its styles.
import "./src/styles/unistyles";
import { preventAutoHideAsync } from "expo-splash-screen";

import { phone } from "./src/device/expo/phone";
import { startApp } from "./src/startApp";

void preventAutoHideAsync();
startApp(phone);
