import dayjs from "dayjs";
import durationPlugin from "dayjs/plugin/duration";

import { MINUTE } from "../constants/time";
import { countOf } from "../utils/counts";

dayjs.extend(durationPlugin);

// dayjs's own format wraps the hours at 24.
function split(ms: number) {
  const duration = dayjs.duration(ms);
  return {
    hours: Math.floor(duration.asHours()),
    minutes: duration.minutes(),
    seconds: duration.seconds(),
  };
}

const twoDigits = (value: number) => String(value).padStart(2, "0");

/**
 * A duration in two parts, so that the second can be set smaller: h:mm, then a live timer's
 * seconds (`:41`) or the seconds of something shorter than a minute (` (35 s)`).
 */
export function durationParts(ms: number, live = false): [string, string] {
  const { hours, minutes, seconds } = split(ms);
  const whole = `${hours}:${twoDigits(minutes)}`;
  if (live) return [whole, `:${twoDigits(seconds)}`];
  return [whole, ms > 0 && ms < MINUTE ? ` (${seconds} s)` : ""];
}

export function formatDuration(ms: number): string {
  return durationParts(ms).join("");
}

/** "4 hours 50 minutes", "35 seconds". */
export function durationInWords(ms: number): string {
  const { hours, minutes, seconds } = split(ms);
  if (ms < MINUTE) return countOf(seconds, "second");
  return [hours > 0 && countOf(hours, "hour"), minutes > 0 && countOf(minutes, "minute")]
    .filter(Boolean)
    .join(" ");
}

/** A round duration in its one unit: "10 s", "5 min", "1 h". */
export function durationInBrief(ms: number): string {
  const { hours, minutes, seconds } = split(ms);
  if (hours > 0) return `${hours} h`;
  return minutes > 0 ? `${minutes} min` : `${seconds} s`;
}
