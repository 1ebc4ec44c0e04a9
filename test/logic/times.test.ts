import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR, MINUTE, SECOND } from "../../src/constants/time";
import { dayEdges, spanOfDays } from "../../src/data/days";
import { durationInWords, durationParts, formatDuration } from "../../src/data/duration";
import { mainFigure } from "../../src/data/entryText";
import {
  formatDay,
  formatTime,
  formatTimeFrom,
  formatTimes,
  whereRecorded,
} from "../../src/data/timeText";
import { applyPick, elapsed, longRunPromptAt, snapEnd, timeProblems } from "../../src/data/timing";
import { monthsBetween, weekdayInitials, weeksOf } from "../../src/journal/calendar/monthLayout";
import { at, setZone } from "../support/time";

test("durations are floored, never wrap, and show seconds under a minute", () => {
  assert.equal(formatDuration(26 * HOUR + 5 * MINUTE), "26:05");
  assert.equal(formatDuration(9000 * HOUR + 59 * MINUTE + 59_999), "9000:59");
  assert.equal(formatDuration(119 * SECOND), "0:01");
  assert.equal(formatDuration(35_900), "0:00 (35 s)");
  assert.equal(durationParts(3 * HOUR + 28 * MINUTE + 41 * SECOND, true).join(""), "3:28:41");
  assert.equal(durationInWords(4 * HOUR + 50 * MINUTE), "4 hours 50 minutes");
  assert.equal(durationInWords(HOUR), "1 hour");
});

test("elapsed time is never negative", () => {
  assert.equal(
    elapsed({ startAt: at("2027-01-07T10:00"), endAt: null }, at("2027-01-07T09:57")),
    0,
  );
});

test("an event across a clock change has its true length and shows both offsets", () => {
  setZone("America/Chicago");
  const chicago = { startAt: at("2026-11-01T01:50-05:00"), endAt: at("2026-11-01T01:06-06:00") };
  assert.equal(formatDuration(elapsed(chicago, 0)), "0:16");
  assert.equal(formatTimes(chicago, true), "01:50 UTC-05:00 to 01:06 UTC-06:00");

  setZone("Europe/Berlin");
  const berlin = { type: "event", startAt: at("2026-10-25T01:00"), endAt: at("2026-10-25T04:00") };
  assert.equal(mainFigure(berlin), "4:00");
  assert.equal(formatTimes(berlin, true), "01:00 UTC+02:00 to 04:00 UTC+01:00");
});

test("a day may have 23 or 25 hours, and may not begin at midnight", () => {
  const hoursOf = (first, last) => {
    const edges = dayEdges(spanOfDays(first, last));
    return edges.slice(1).map((edge, index) => (edge - edges[index]) / HOUR);
  };
  setZone("Europe/Berlin");
  assert.deepEqual(hoursOf("2026-10-24", "2026-10-26"), [24, 25, 24]);
  setZone("America/Santiago");
  assert.deepEqual(hoursOf("2026-09-06", "2026-09-07"), [23, 24]);
});

test("times are worded by how far off they are, in either clock", () => {
  const days = ["2027-01-07", "2027-01-06", "2027-01-04", "2026-12-30"];
  assert.deepEqual(
    days.map((day) => formatDay(day, "2027-01-07")),
    ["Today", "Yesterday", "Mon 4 Jan", "Wed 30 Dec 2026"],
  );
  assert.equal(formatTime(at("2027-01-07T19:05"), false), "7:05 pm");
  assert.equal(formatTimeFrom("2027-01-07", at("2027-01-04T08:02"), true), "Mon 08:02");
  assert.equal(formatTimeFrom("2027-01-11", at("2027-01-04T08:02"), true), "4 Jan 08:02");
});

test("an entry made in another zone tells its time there", () => {
  assert.equal(whereRecorded(at("2027-01-06T20:00Z"), 60, true), "21:00 where recorded");
  assert.equal(whereRecorded(at("2027-01-06T20:00Z"), 0, true), undefined);
  assert.equal(whereRecorded(at("2027-01-06T20:00Z"), null, true), undefined);
});

test("confirming the minute that a picker opened on changes nothing, even in a repeated hour", () => {
  const opened = at("2027-01-07T06:12:41.250");
  assert.equal(applyPick(opened, at("2027-01-07T06:12")), opened);
  assert.equal(applyPick(opened, at("2027-01-07T06:13:41")), at("2027-01-07T06:13"));

  setZone("America/Chicago");
  const secondTime = at("2026-11-01T01:06:30-06:00");
  assert.equal(applyPick(secondTime, at("2026-11-01T01:06-05:00")), secondTime);
});

test("an end moved into the start's own minute becomes the start", () => {
  const start = at("2027-01-07T06:12:41");
  assert.equal(snapEnd(start, at("2027-01-07T06:12")), start);
  assert.equal(snapEnd(start, at("2027-01-07T06:11")), at("2027-01-07T06:11"));
});

test("a changed time may lie five minutes ahead and no more; an untouched one anywhere", () => {
  const now = Date.now();
  const check = (ahead, changed) => {
    const times = { startAt: now + ahead, endAt: now + ahead };
    return Object.values(timeProblems(times, changed ? times : {}, now)).filter(Boolean).length;
  };
  assert.equal(check(5 * MINUTE, true), 0);
  assert.equal(check(5 * MINUTE + SECOND, true), 2);
  assert.equal(check(48 * HOUR, false), 0);
  assert.match(timeProblems({ startAt: now, endAt: now - 1 }, {}, now).endAt, /before the start/);
});

test("the long-run prompt is due at 72:00:01, or when a snooze ends", () => {
  assert.equal(longRunPromptAt(0), 72 * HOUR + SECOND);
  assert.equal(longRunPromptAt(0, 100 * HOUR), 100 * HOUR);
});

test("the calendar's weeks begin on the device's first weekday", () => {
  const columnOfFirst = (weekday) => weeksOf("2027-01-01", weekday)[0].indexOf("2027-01-01");
  assert.deepEqual([0, 1, 6].map(columnOfFirst), [5, 4, 6]);
  assert.equal(weekdayInitials(6).join(""), "SSMTWTF");
  assert.equal(weeksOf("2028-02-01", 1).flat().filter(Boolean).at(-1), "2028-02-29");
  assert.deepEqual(monthsBetween("2026-11-30", "2027-01-07"), [
    "2026-11-01",
    "2026-12-01",
    "2027-01-01",
  ]);
});
