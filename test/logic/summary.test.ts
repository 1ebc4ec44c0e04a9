import assert from "node:assert/strict";
import { test } from "node:test";

import { buildJournal } from "../../dev/journalBuilder";
import { HOUR, MINUTE, SECOND } from "../../src/constants/time";
import { spanOfDays } from "../../src/data/days";
import { BLOOD_PRESSURE } from "../../src/data/entry";
import { mainFigure } from "../../src/data/entryText";
import { daysOf, rangeProblem } from "../../src/data/range";
import { kindChart, pressureChart } from "../../src/data/summary/charts";
import {
  formatLength,
  formatMeanSeverity,
  formatPressure,
  ongoingNote,
  partlyOutsideNote,
  ratedNote,
} from "../../src/data/summary/figureText";
import { readTopicsByDay } from "../../src/db/repositories/summaries";
import { launchWith } from "../support/headlessApp";
import { at } from "../support/time";

const OCTOBER = { first: "2026-10-01", last: "2026-10-31" };
const PLOT = { width: 300, height: 80 };

/** Migraines, each as [start, length, severity]. */
function migraines(...events) {
  const journal = buildJournal(Date.now());
  for (const [start, length, severity = null] of events)
    journal.event("Migraine", at(start), length, { severity });
  return journal;
}

async function summarise(journal, selection = { range: OCTOBER }) {
  const summary = await (await launchWith(journal)).summary(selection);
  return { ...summary, migraine: summary.kinds[journal.kinds[0].id] };
}

test("a range is whole local days, both ends included", async () => {
  assert.deepEqual(daysOf("30", "2026-10-31"), { first: "2026-10-02", last: "2026-10-31" });
  const journal = migraines(["2026-03-10T23:59:30", 0, 3], ["2026-03-11T00:00", 0, 9]);
  const summary = await summarise(journal, { range: { first: "2026-03-01", last: "2026-03-10" } });
  assert.deepEqual([summary.entries, summary.severitySum], [1, 3]);
});

test("a range can't run backwards or begin after today", () => {
  assert.match(
    rangeProblem({ first: "2027-01-05", last: "2027-01-04" }, "2027-01-07"),
    /before the first/,
  );
  assert.match(
    rangeProblem({ first: "2027-01-08", last: "2027-01-09" }, "2027-01-07"),
    /after today/,
  );
});

test("totals and days count the part inside the range; median and longest the whole", async () => {
  const { migraine, ...summary } = await summarise(migraines(["2026-09-30T22:00", 8 * HOUR]));
  assert.deepEqual([migraine.entries, migraine.days], [1, 1]);
  assert.deepEqual([migraine.totalMs, migraine.medianMs, migraine.longestMs].map(formatLength), [
    "6:00",
    "8:00",
    "8:00",
  ]);
  assert.match(partlyOutsideNote(summary), /^1 entry lies partly outside/);
});

test("an event that ends at the range's first midnight is out, and a point there is in", async () => {
  assert.equal(
    (await summarise(migraines(["2026-09-30T22:00", 2 * HOUR], ["2026-09-28T00:00", 72 * HOUR])))
      .entries,
    0,
  );
  assert.equal((await summarise(migraines(["2026-10-01T00:00", 0]))).entries, 1);
});

test("a running event counts for entries, days and severity, and adds no duration", async () => {
  const journal = migraines(
    ["2027-01-02T10:00", 2 * HOUR],
    ["2027-01-03T10:00", 4 * HOUR],
    ["2027-01-06T22:00", null, 9],
  );
  const { migraine } = await summarise(journal, { range: "7" });
  assert.equal(`${migraine.entries} ${ongoingNote(migraine)}`, "3 (1 ongoing)");
  assert.deepEqual(
    [formatLength(migraine.totalMs), migraine.days, formatMeanSeverity(migraine)],
    ["6:00", 4, "9.0"],
  );
});

test("averages use only rated entries, say how many, and are rounded last", async () => {
  const rated = await summarise(
    migraines(["2026-10-02", 0, 8], ["2026-10-03", HOUR], ["2026-10-04", 0, 5]),
  );
  assert.equal(`${formatMeanSeverity(rated)} ${ratedNote(rated)}`, "6.5 (2 rated)");
  assert.equal(rated.migraine.medianMs, HOUR);
  assert.equal(formatMeanSeverity({ severitySum: 0, rated: 0 }), "–");
  assert.equal(formatMeanSeverity({ severitySum: 87, rated: 20 }), "4.4");
});

test("fifteen 30-second spells are one day and 0:07, charted as a count", async () => {
  const spells = Array.from({ length: 15 }, (_, index) => [
    at("2026-10-09T07:00") + index * 20 * MINUTE,
    30 * SECOND,
  ]);
  const { migraine, ...summary } = await summarise(migraines(...spells));
  assert.deepEqual([migraine.days, formatLength(migraine.totalMs)], [1, "0:07"]);
  assert.equal(
    kindChart(migraine, summary, PLOT).spoken,
    "Bar chart of entries a day. Bars on 1 of 31 days; the highest is 15 entries.",
  );
});

test("Monday night to Wednesday morning is one entry on three days, in the calendar too", async () => {
  const journal = migraines(["2026-10-05T22:00", 28 * HOUR]);
  const { migraine } = await summarise(journal);
  assert.deepEqual([migraine.entries, migraine.days], [1, 3]);
  const dots = await readTopicsByDay(
    (await launchWith(journal)).db,
    spanOfDays("2026-10-04", "2026-10-08"),
    Date.now(),
  );
  assert.deepEqual(
    dots.map((ids) => ids.length),
    [0, 1, 1, 1, 0],
  );
});

test("a minimum severity is inclusive and hides the unrated and readings", async () => {
  const journal = migraines(
    ["2026-10-02", 0, 7],
    ["2026-10-03", 0, 5],
    ["2026-10-04", 0, 4],
    ["2026-10-05", 0],
  );
  const app = await launchWith(journal.reading(at("2026-10-06"), 120, 80));
  assert.deepEqual(
    (await app.entries({ minSeverity: 5 })).map(({ severity }) => severity),
    [7, 5],
  );
  assert.deepEqual(
    (await app.entries({ topicIds: [BLOOD_PRESSURE.id] })).map(({ type }) => type),
    ["reading"],
  );
  assert.deepEqual(await app.entries({ topicIds: [] }), []);
});

test("All reaches from the first entry to the last moment of any, and its bars grow with it", async () => {
  const ahead = await summarise(migraines(["2027-01-07T09:00", 48 * HOUR]), { range: "all" });
  assert.deepEqual(
    [ahead.range, ahead.totalMs, ahead.periodUnit],
    [{ first: "2027-01-07", last: "2027-01-09" }, 48 * HOUR, "day"],
  );
  assert.equal(
    (await summarise(migraines(["2026-10-01", 0]), { range: "all" })).periodUnit,
    "week",
  );
  assert.equal(
    (await summarise(migraines(["2025-10-01", 0]), { range: "all" })).periodUnit,
    "month",
  );
});

test("a week of readings gives means for all, mornings, evenings and without the first day", async () => {
  const journal = migraines();
  for (let day = 1; day <= 7; day++) {
    for (const time of ["07:00", "07:02", "19:00", "19:02"]) {
      const usual = time < "12" ? [136, 86] : [130, 82];
      journal.reading(at(`2026-10-0${day}T${time}`), ...(day === 1 ? [150, 95] : usual));
    }
  }
  const summary = await summarise(journal);
  const told = (name) =>
    `${formatPressure(summary.pressure[name])} (${summary.pressure[name].count})`;
  assert.deepEqual(["all", "withoutFirstDay", "morning", "evening"].map(told), [
    "135/86 (28)",
    "133/84 (24)",
    "138/87 (14)",
    "133/84 (14)",
  ]);
  assert.equal(
    pressureChart(summary.pressure, summary, PLOT).spoken,
    "Line chart of 28 readings. Systolic from 130 to 150, diastolic from 82 to 95.",
  );
});

test("the first day is left out only when readings span 4 to 14 days", async () => {
  for (const [last, expected] of [
    ["03", false],
    ["04", true],
    ["14", true],
    ["15", false],
  ]) {
    const journal = migraines()
      .reading(at("2026-10-01T23:00"), 120, 80)
      .reading(at(`2026-10-${last}T01:00`), 120, 80);
    assert.equal((await summarise(journal)).pressure.withoutFirstDay !== null, expected);
  }
});

test("morning and evening go by the clock where the reading was taken", async () => {
  const journal = migraines();
  for (const time of ["03:59", "04:00", "11:59", "12:00", "16:59", "17:00", "23:59"]) {
    journal.reading(at(`2026-10-10T${time}+09:00`), 120, 80, { utcOffsetMin: 540 });
  }
  const { pressure } = await summarise(
    journal.reading(at("2026-10-12T08:00"), 120, 80, { utcOffsetMin: null }),
  );
  assert.deepEqual([pressure.morning.count, pressure.evening.count], [3, 2]);
});

test("an entry that began before the range keeps its full length in its row", async () => {
  const app = await launchWith(migraines(["2026-09-30T22:00", 8 * HOUR]));
  assert.deepEqual((await app.entries(spanOfDays(OCTOBER.first, OCTOBER.last))).map(mainFigure), [
    "8:00",
  ]);
});
