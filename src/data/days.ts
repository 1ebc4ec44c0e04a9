import { bisectRight } from "d3-array";
import dayjs from "dayjs";

import type { Day, EventTimes, Instant, Span } from "./types";

const DAY_FORMAT = "YYYY-MM-DD";

export function dayOf(at: Instant): Day {
  return dayjs(at).format(DAY_FORMAT);
}

export function shiftDay(day: Day, days: number): Day {
  return dayjs(day).add(days, "day").format(DAY_FORMAT);
}

/** Whole local days, both included. A day may have 23 or 25 hours. */
export function spanOfDays(first: Day, last: Day = first): Span {
  return { from: dayjs(first).valueOf(), to: dayjs(shiftDay(last, 1)).valueOf() };
}

/** Where each day of a span begins, then where its last day ends. */
export function dayEdges({ from, to }: Span): Instant[] {
  const first = new Date(from);
  const [year, month, date] = [first.getFullYear(), first.getMonth(), first.getDate()];
  const edges: Instant[] = [];
  for (let edge = from; edge < to; edge = new Date(year, month, date + edges.length).getTime()) {
    edges.push(edge);
  }
  return [...edges, to];
}

/**
 * The first and last of those days that an event touches, as indexes; last < first for none.
 * An end at exactly midnight leaves the new day untouched. A running event reaches to `now`.
 */
export function daysTouched(
  edges: Instant[],
  { startAt, endAt }: EventTimes,
  now: Instant,
): [first: number, last: number] {
  const lastMoment = Math.max(startAt, endAt === null ? now : endAt - 1);
  return [
    Math.max(0, bisectRight(edges, startAt) - 1),
    Math.min(edges.length - 2, bisectRight(edges, lastMoment) - 1),
  ];
}

/** The device's offset from UTC at an instant, in minutes: 60 for Berlin in winter. */
export function utcOffsetAt(at: Instant): number {
  return 0 - Math.round(new Date(at).getTimezoneOffset());
}
