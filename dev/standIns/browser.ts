import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";

import type { Device } from "../../src/device/device";
import { flagStorage } from "../../src/device/expo/flagStorage";
import { setSwitches, switches } from "../switches";
import { DateInput } from "./DateInput";
import { files, printer } from "./files";
import { locale } from "./locale";
import { screenReader } from "./screenReader";
import { openPreviewDatabase } from "./sql";

const notificationsAllowed = async () => !switches.get().denyNotifications;

/** The phone's own adapters where they work in a browser, and stand-ins where they don't. */
export const browser: Device = {
  appVersion: Constants.expoConfig!.version!,
  openDatabase: openPreviewDatabase,
  flagStorage,
  files,
  printer,
  reminders: {
    isAllowed: notificationsAllowed,
    askPermission: notificationsAllowed,
    schedule: async (scheduledReminder) => setSwitches({ scheduledReminder }),
    // As if the user had gone there and allowed them.
    openSystemSettings: async () => setSwitches({ denyNotifications: false }),
  },
  datePicker: { style: "inline", Picker: DateInput },
  screenReader,
  locale,
  newId: () => randomUUID(),
  haptic() {},
  matchAppearance(appearance) {
    document.documentElement.style.colorScheme = appearance === "system" ? "" : appearance;
  },
  hideSplash() {},
  // Tried until it happens, since the router's own step back in history can cancel a reload.
  restart: () => void setInterval(() => location.reload(), 1000),
};
