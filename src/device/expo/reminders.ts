import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Linking, Platform } from "react-native";

import { REMINDER_HOUR, type Reminders } from "../reminders";

// Scheduling under the same identifier replaces the last one.
const ID = "backup-reminder";
const SUNDAY = 1;
// It shows on the lock screen, so it says nothing about health.
const CONTENT = { title: "Ebbnote", body: "It’s time to make a backup." };

function triggerFor(frequency: "weekly" | "monthly"): NotificationTriggerInput {
  const time = { channelId: ID, hour: REMINDER_HOUR, minute: 0 };
  return frequency === "weekly"
    ? { ...time, type: SchedulableTriggerInputTypes.WEEKLY, weekday: SUNDAY }
    : { ...time, type: SchedulableTriggerInputTypes.MONTHLY, day: 1 };
}

// On Android 13, `granted` stays true when notifications are switched off. `status` doesn't.
export const reminders: Reminders = {
  isAllowed: async () => (await getPermissionsAsync()).status === "granted",
  async askPermission() {
    if (Platform.OS === "android") {
      // Android 13 asks only once there is a channel.
      await setNotificationChannelAsync(ID, {
        name: "Backup reminder",
        importance: AndroidImportance.DEFAULT,
      });
    }
    const { status } = await requestPermissionsAsync({ ios: { allowAlert: true } });
    return status === "granted";
  },
  async schedule(frequency) {
    if (frequency === "off") await cancelScheduledNotificationAsync(ID);
    else
      await scheduleNotificationAsync({
        identifier: ID,
        content: CONTENT,
        trigger: triggerFor(frequency),
      });
  },
  openSystemSettings: () => Linking.openSettings(),
};
