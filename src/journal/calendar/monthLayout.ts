import dayjs from "dayjs";

import { dayOf } from "../../data/days";
import type { Day } from "../../data/types";

const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** A month goes by its first day. */
export function monthOf(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

export function monthsBetween(first: Day, last: Day): Day[] {
  const start = dayjs(monthOf(first));
  const end = dayjs(last);
  const count = (end.year() - start.year()) * 12 + end.month() - start.month() + 1;
  return Array.from({ length: count }, (_, index) =>
    dayOf(new Date(start.year(), start.month() + index).getTime()),
  );
}

/** A month's days in rows of seven, with null where the row belongs to another month. */
export function weeksOf(month: Day, firstWeekday: number): (Day | null)[][] {
  const start = dayjs(month);
  const length = start.daysInMonth();
  const lead = (start.day() - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    WEEK.map((column) => {
      const date = week * 7 + column - lead + 1;
      return date >= 1 && date <= length ? month.slice(0, 8) + String(date).padStart(2, "0") : null;
    }),
  );
}

export function weekdayInitials(firstWeekday: number): string[] {
  return WEEK.map((column) => "SMTWTFS".charAt((firstWeekday + column) % 7));
}
