import { shiftDay, spanOfDays } from "./days";
import { instantProblem } from "./fieldRules";
import { formatDate } from "./timeText";
import type { Day, EntryFilter } from "./types";

/** Whole local days, both included. */
export interface DayRange {
  first: Day;
  last: Day;
}

export const PRESETS = ["7", "30", "90", "all"] as const;
type Preset = (typeof PRESETS)[number];

/** A preset stays a preset, so that it moves on with the calendar. */
export type RangeChoice = Preset | DayRange;

/** What the user has chosen to look at or export. */
export interface Selection extends Pick<EntryFilter, "topicIds" | "minSeverity"> {
  range: RangeChoice;
}

export function presetOr30Days(stored: string | null): Preset {
  return PRESETS.find((preset) => preset === stored) ?? "30";
}

/** The days that a choice stands for. "All" depends on the journal, so it gives null. */
export function daysOf(range: RangeChoice, today: Day): DayRange | null {
  if (range === "all") return null;
  return typeof range === "string"
    ? { first: shiftDay(today, 1 - Number(range)), last: today }
    : range;
}

export function filterOf({ range, ...chosen }: Selection, today: Day): EntryFilter {
  const days = daysOf(range, today);
  return { ...chosen, ...(days && spanOfDays(days.first, days.last)) };
}

export function rangeProblem(range: RangeChoice, today: Day): string | undefined {
  if (typeof range === "string") return undefined;
  if (range.last < range.first) return "The last day can’t be before the first.";
  if (range.first > today) return "The first day can’t be after today.";
  const { from, to } = spanOfDays(range.first, range.last);
  return instantProblem(from) ?? instantProblem(to);
}

export function describeRange(range: RangeChoice): string {
  if (range === "all") return "All time";
  if (typeof range === "string") return `Last ${range} days`;
  const [first, last] = [formatDate(range.first), formatDate(range.last)];
  return first === last ? first : `${first} to ${last}`;
}
