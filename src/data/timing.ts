import { HOUR, MINUTE, SECOND } from "../constants/time";
import { utcOffsetAt } from "./days";
import { instantProblem, timeOrderProblem } from "./fieldRules";
import type { EventEntry, EventTimes, Instant } from "./types";

const FUTURE_ALLOWANCE = 5 * MINUTE;
const RESUME_WINDOW = HOUR;
const LONG_RUN = 72 * HOUR;
export const LONG_RUN_SNOOZE = 24 * HOUR;

/** Never negative, even when the clock has been set back. */
export function elapsed({ startAt, endAt }: EventTimes, now: Instant): number {
  return (endAt ?? stopTime(startAt, now)) - startAt;
}

export function stopTime(startAt: Instant, tappedAt: Instant): Instant {
  return Math.max(startAt, tappedAt);
}

export function isPoint({ startAt, endAt }: EventTimes): boolean {
  return endAt === startAt;
}

/** When to ask "Still running?": once the timer reads past 72:00:00 and any snooze is over. */
export function longRunPromptAt(startAt: Instant, snoozedUntil = 0): Instant {
  return Math.max(startAt + LONG_RUN + SECOND, snoozedUntil);
}

/** When the offer to resume an event lapses, or null when there is none to make. */
export function resumableUntil(event: EventEntry, running: EventEntry[]): Instant | null {
  if (event.endAt === null || running.some(({ kindId }) => kindId === event.kindId)) return null;
  return event.endAt + RESUME_WINDOW;
}

// Rounded in epoch time: calendar setters can move a time that lies in a repeated hour.
const toMinute = (at: Instant) => Math.floor(at / MINUTE) * MINUTE;
const minuteOnTheWall = (at: Instant) => toMinute(at) + utcOffsetAt(at) * MINUTE;

/**
 * Pickers know neither seconds nor which of two repeated hours is meant, so confirming the
 * time that a picker opened on keeps the field's exact value.
 */
export function applyPick(opened: Instant, picked: Instant): Instant {
  return minuteOnTheWall(picked) === minuteOnTheWall(opened) ? opened : toMinute(picked);
}

/** An end moved into the start's own minute would often fall seconds before it. */
export function snapEnd(startAt: Instant, endAt: Instant): Instant {
  return toMinute(endAt) === toMinute(startAt) ? startAt : endAt;
}

/** `changedTo` is undefined for an untouched field, which may lie ahead after a clock change. */
export function enteredTimeProblem(changedTo: Instant | null | undefined, now: Instant) {
  if (typeof changedTo !== "number") return undefined;
  return changedTo > now + FUTURE_ALLOWANCE
    ? "This can’t be more than 5 minutes in the future."
    : instantProblem(changedTo);
}

type TimeProblems = Partial<Record<keyof EventTimes, string>>;

export function timeProblems(
  times: EventTimes,
  changed: Partial<EventTimes>,
  now: Instant,
): TimeProblems {
  return {
    startAt: enteredTimeProblem(changed.startAt, now),
    endAt: timeOrderProblem(times.startAt, times.endAt) ?? enteredTimeProblem(changed.endAt, now),
  };
}
