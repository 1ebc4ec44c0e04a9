// A summary's figures in words and digits, the same on screen and on paper.
import { countOfEntries, formatCount } from "../../utils/counts";
import { formatDuration } from "../duration";
import type { EventTotals } from "./kindTally";

export const NO_FIGURE = "–";

/** Points in time and running events have no length to add up. */
export function formatLength(ms: number | null): string {
  return ms ? formatDuration(ms) : NO_FIGURE;
}

export function formatMeanSeverity({ severitySum, rated }: EventTotals): string {
  // toFixed alone would round 4.35 down, since the nearest double lies just below it.
  return rated === 0 ? NO_FIGURE : (Math.round((severitySum * 10) / rated) / 10).toFixed(1);
}

export function formatPressure(pressure: { systolic: number; diastolic: number } | null): string {
  if (!pressure) return NO_FIGURE;
  return `${Math.round(pressure.systolic)}/${Math.round(pressure.diastolic)}`;
}

export function partlyOutsideNote({ partlyOutside }: EventTotals): string | undefined {
  if (partlyOutside === 0) return undefined;
  const subject = `${countOfEntries(partlyOutside)} ${partlyOutside === 1 ? "lies" : "lie"}`;
  return `${subject} partly outside this range. Totals and days count only the part inside.`;
}

export function ongoingNote({ ongoing }: EventTotals): string {
  return ongoing > 0 ? `(${formatCount(ongoing)} ongoing)` : "";
}

export function ratedNote({ rated }: EventTotals): string {
  return rated > 0 ? `(${formatCount(rated)} rated)` : "";
}
