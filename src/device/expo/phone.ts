import { reloadAppAsync } from "expo";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import * as SplashScreen from "expo-splash-screen";
import { defaultDatabaseDirectory } from "expo-sqlite";
import * as SystemUI from "expo-system-ui";
import { Appearance, Platform } from "react-native";
import { Presets } from "react-native-pulsar";

import { excludeFromBackup } from "../../../modules/backup-exclusion";
import type { Device } from "../device";
import { datePicker } from "./datePicker";
import { files } from "./files";
import { flagStorage } from "./flagStorage";
import { locale } from "./locale";
import { printer } from "./printer";
import { reminders } from "./reminders";
import { screenReader } from "./screenReader";
import { openDatabase } from "./sql";

export const phone: Device = {
  appVersion: Constants.expoConfig!.version!,
  async openDatabase() {
    // Before the file exists, so it is never in an iCloud backup. Android's manifest does the same.
    if (Platform.OS === "ios") excludeFromBackup(defaultDatabaseDirectory);
    return openDatabase();
  },
  flagStorage,
  files,
  printer,
  reminders,
  datePicker,
  screenReader,
  locale,
  newId: () => randomUUID(),
  haptic: () => Presets.System.impactLight(),
  matchAppearance(appearance, background) {
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
    void SystemUI.setBackgroundColorAsync(background);
  },
  hideSplash: () => SplashScreen.hide(),
  restart: () => void reloadAppAsync(),
};
