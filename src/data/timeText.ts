// Dates and times as people read them, in the device's zone.
import dayjs from "dayjs";
import utcPlugin from "dayjs/plugin/utc";

import { HOUR, MINUTE } from "../constants/time";
import { dayOf, shiftDay, utcOffsetAt } from "./days";
import type { Day, EventTimes, Instant } from "./types";

dayjs.extend(utcPlugin);

/** What the wording of a time depends on. */
export interface Clock {
  today: Day;
  clock24h: boolean;
}

const timePattern = (clock24h: boolean) => (clock24h ? "HH:mm" : "h:mm a");
const sameYear = (a: Day, b: Day) => a.slice(0, 4) === b.slice(0, 4);

export function formatTime(at: Instant, clock24h: boolean): string {
  return dayjs(at).format(timePattern(clock24h));
}

/** A time of day that belongs to no date. */
export function formatHour(hour: number, minute: number, clock24h: boolean): string {
  return dayjs.utc(hour * HOUR + minute * MINUTE).format(timePattern(clock24h));
}

/** "7 Jan 2027". */
export function formatDate(day: Day): string {
  return dayjs(day).format("D MMM YYYY");
}

/** "7 Jan", with the year when it is not this one. */
export function formatNearDate(day: Day, today: Day): string {
  return sameYear(day, today) ? dayjs(day).format("D MMM") : formatDate(day);
}

/** "Thu 7 Jan 2027". */
export function formatFullDate(day: Day): string {
  return dayjs(day).format("ddd D MMM YYYY");
}

/** "Today", "Yesterday", "Mon 4 Jan". */
export function formatDay(day: Day, today: Day): string {
  if (day === today) return "Today";
  if (day === shiftDay(today, -1)) return "Yesterday";
  return `${dayjs(day).format("ddd")} ${formatNearDate(day, today)}`;
}

/** "Today 06:12". */
export function formatMoment(at: Instant, { today, clock24h }: Clock): string {
  return `${formatDay(dayOf(at), today)} ${formatTime(at, clock24h)}`;
}

/** A time as seen from `day`: "06:12", within a week "Mon 08:02", further off "4 Jan 08:02". */
export function formatTimeFrom(day: Day, at: Instant, clock24h: boolean): string {
  const ownDay = dayOf(at);
  const time = formatTime(at, clock24h);
  if (ownDay === day) return time;
  const withinWeek = Math.abs(dayjs(ownDay).diff(day, "day")) < 7;
  return `${withinWeek ? dayjs(at).format("ddd") : formatNearDate(ownDay, day)} ${time}`;
}

/** " UTC+02:00" if the clocks changed during the event, when bare times would misstate its length. */
export function offsetSuffix(at: Instant, { startAt, endAt }: EventTimes): string {
  const clocksChanged = endAt !== null && utcOffsetAt(startAt) !== utcOffsetAt(endAt);
  return clocksChanged ? dayjs(at).format(" [UTC]Z") : "";
}

/** "06:12 to 09:41", "23:10 to Tue 04:00", or one time when there is no other to tell. */
export function formatTimes(times: EventTimes, clock24h: boolean, day = dayOf(times.startAt)) {
  const tell = (at: Instant) => formatTimeFrom(day, at, clock24h) + offsetSuffix(at, times);
  const [start, end] = [tell(times.startAt), tell(times.endAt ?? times.startAt)];
  return start === end ? start : `${start} to ${end}`;
}

/** "21:00 where recorded", for an entry made in another zone. */
export function whereRecorded(at: Instant, utcOffsetMin: number | null, clock24h: boolean) {
  if (utcOffsetMin === null || utcOffsetMin === utcOffsetAt(at)) return undefined;
  return `${dayjs.utc(at + utcOffsetMin * MINUTE).format(timePattern(clock24h))} where recorded`;
}
