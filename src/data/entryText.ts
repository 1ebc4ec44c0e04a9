import { durationInWords, formatDuration } from "./duration";
import { timeOf } from "./entry";
import { formatPressure } from "./summary/figureText";
import { firstLine } from "./text";
import { formatTime, formatTimes } from "./timeText";
import { isPoint } from "./timing";
import type { Entry, EventTimes } from "./types";

const PREVIEW_CHARACTERS = 160;

export function newEventNews({ endAt }: EventTimes, name: string): string {
  return `${name} ${endAt === null ? "started" : "logged"}`;
}

export function formatEntryTimes(entry: Entry, clock24h: boolean): string {
  return entry.type === "event"
    ? formatTimes(entry, clock24h)
    : formatTime(timeOf(entry), clock24h);
}

/** As much of the notes as a row could show. */
export function notesPreview(notes: string): string {
  const line = firstLine(notes);
  return line.length <= PREVIEW_CHARACTERS
    ? line
    : Array.from(line).slice(0, PREVIEW_CHARACTERS).join("");
}

function tellLength(times: EventTimes, format: (ms: number) => string): string {
  if (times.endAt === null) return "ongoing";
  return isPoint(times) ? "" : format(times.endAt - times.startAt);
}

/** "4:50", "ongoing" or "128/82". A point in time has none. */
export function mainFigure(entry: Entry): string {
  return entry.type === "event" ? tellLength(entry, formatDuration) : formatPressure(entry);
}

/** What a row's figures say to a screen reader. */
export function figuresInWords(entry: Entry): string {
  const parts =
    entry.type === "event"
      ? [tellLength(entry, durationInWords), entry.severity && `severity ${entry.severity} of 10`]
      : [`${entry.systolic} over ${entry.diastolic}`, entry.pulse && `pulse ${entry.pulse}`];
  return parts.filter(Boolean).join(", ");
}
