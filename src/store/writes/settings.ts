import type { ReminderFrequency, Settings } from "../../data/types";
import { updateSettings } from "../../db/repositories/settings";
import { Refusal } from "../../utils/refusal";
import { settingsChanged } from "../changes";
import { flagsSet } from "../slices/flags";
import { selectSettings } from "../slices/journal";
import type { Thunk } from "../store";

export const editSettings =
  (changed: Partial<Settings>): Thunk =>
  async (dispatch, _, { db }) => {
    dispatch(settingsChanged(await updateSettings(db, changed)));
  };

/** The only place that asks for permission to notify. */
export const chooseReminder =
  (wanted: ReminderFrequency): Thunk =>
  async (dispatch, _, { device }) => {
    const reminderBlocked = wanted !== "off" && !(await device.reminders.askPermission());
    const backupReminder = reminderBlocked ? "off" : wanted;
    await dispatch(editSettings({ backupReminder }));
    dispatch(flagsSet({ reminderBlocked }));
    try {
      await device.reminders.schedule(backupReminder);
    } catch {
      await dispatch(editSettings({ backupReminder: "off" }));
      throw new Refusal("The phone couldn’t set the reminder, so it is off. Try again.");
    }
  };

/** Makes the phone's schedule match the setting, or turns the setting off if permission is gone. */
export const checkReminder =
  (): Thunk =>
  async (dispatch, getState, { device }) => {
    const frequency = () => selectSettings(getState()).backupReminder;
    if (frequency() !== "off" || getState().flags.reminderBlocked) {
      const reminderBlocked = !(await device.reminders.isAllowed());
      if (reminderBlocked && frequency() !== "off")
        await dispatch(editSettings({ backupReminder: "off" }));
      dispatch(flagsSet({ reminderBlocked }));
    }
    await device.reminders.schedule(frequency());
  };
