import type { ReminderFrequency } from "../data/types";

/** On Sundays, or on the 1st, which every month has. */
export const REMINDER_HOUR = 18;

export interface Reminders {
  /** Never prompts. */
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  /** Replaces the one backup reminder; "off" cancels it. */
  schedule(frequency: ReminderFrequency): Promise<void>;
  openSystemSettings(): Promise<void>;
}
