import { range as sequence } from "d3-array";

import type { Instant } from "../types";

/** A run of days, by their indexes in a range: `start` is included and `end` is not. */
export interface Period {
  start: number;
  end: number;
}

export type PeriodUnit = "day" | "week" | "month";

const MOST_DAILY_BARS = 45;
const MOST_WEEKLY_BARS = 39;

function splitAt(edges: Instant[], beginsPeriod: (day: number) => boolean): Period[] {
  const dayCount = edges.length - 1;
  const starts = sequence(dayCount).filter((day) => day === 0 || beginsPeriod(day));
  return starts.map((start, index) => ({ start, end: starts[index + 1] ?? dayCount }));
}

export function monthsOf(edges: Instant[]): Period[] {
  return splitAt(edges, (day) => new Date(edges[day]!).getDate() === 1);
}

/** A chart's steps, which grow with the range. Weeks count back from the last day. */
export function chartPeriodsOf(edges: Instant[]): { unit: PeriodUnit; periods: Period[] } {
  const dayCount = edges.length - 1;
  if (dayCount <= MOST_DAILY_BARS) return { unit: "day", periods: splitAt(edges, () => true) };
  if (dayCount > MOST_WEEKLY_BARS * 7) return { unit: "month", periods: monthsOf(edges) };
  return { unit: "week", periods: splitAt(edges, (day) => (dayCount - day) % 7 === 0) };
}
