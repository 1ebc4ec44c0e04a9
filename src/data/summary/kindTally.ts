import { max, median, sum } from "d3-array";

import { daysTouched } from "../days";
import type { EventEntry, Instant } from "../types";
import type { Period } from "./periods";

/** A day's highest severity is 1 to 10, or one of these. */
export const NO_ENTRY = -1;
export const UNRATED = 0;

export interface EventTotals {
  entries: number;
  ongoing: number;
  /** Entries that reach past an end of the range. */
  partlyOutside: number;
  /** Only the part inside the range; a running event adds none. */
  totalMs: number;
  rated: number;
  severitySum: number;
}

export interface KindSummary extends EventTotals {
  kindId: string;
  days: number;
  /** Of whole durations. Null when every entry is a point in time or still running. */
  medianMs: number | null;
  longestMs: number | null;
  msByPeriod: number[];
  entriesByPeriod: number[];
  worstByDay: Int8Array;
}

export function countDays(worstByDay: Int8Array): number {
  return worstByDay.filter((worst) => worst !== NO_ENTRY).length;
}

/** Adds up one kind's events, each of which overlaps the days between `edges`. */
export function createKindTally(kindId: string, edges: Instant[], now: Instant) {
  const dayCount = edges.length - 1;
  const msByDay = new Float64Array(dayCount);
  const entriesByDay = new Float64Array(dayCount);
  const worstByDay = new Int8Array(dayCount).fill(NO_ENTRY);
  const lengths: number[] = [];
  const totals = { entries: 0, ongoing: 0, partlyOutside: 0, rated: 0, severitySum: 0 };

  function add(event: EventEntry) {
    const { startAt, endAt, severity } = event;
    totals.entries++;
    if (endAt === null) totals.ongoing++;
    else if (endAt > startAt) lengths.push(endAt - startAt);
    if (startAt < edges[0]! || (endAt ?? now) > edges[dayCount]!) totals.partlyOutside++;
    if (severity !== null) {
      totals.rated++;
      totals.severitySum += severity;
    }

    const [first, last] = daysTouched(edges, event, now);
    entriesByDay[first]!++;
    for (let day = first; day <= last; day++) {
      worstByDay[day] = Math.max(worstByDay[day]!, severity ?? UNRATED);
      if (endAt === null) continue;
      msByDay[day]! += Math.min(endAt, edges[day + 1]!) - Math.max(startAt, edges[day]!);
    }
  }

  function finish(periods: Period[]): KindSummary {
    const byPeriod = (byDay: Float64Array) =>
      periods.map(({ start, end }) => sum(byDay.subarray(start, end)));
    const msByPeriod = byPeriod(msByDay);
    return {
      ...totals,
      kindId,
      days: countDays(worstByDay),
      totalMs: sum(msByPeriod),
      medianMs: median(lengths) ?? null,
      longestMs: max(lengths) ?? null,
      msByPeriod,
      entriesByPeriod: byPeriod(entriesByDay),
      worstByDay,
    };
  }

  return { add, finish };
}
