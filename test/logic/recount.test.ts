import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import Papa from "papaparse";

import { dayRanges, journals, SEED, zones } from "../support/arbitraries";
import { launchWith } from "../support/headlessApp";
import { setClock, setZone } from "../support/time";

const QUARTER = 15 * 60_000;
const total = (numbers) => numbers.reduce((a, b) => a + b, 0);
const startOf = (entry) => entry.startAt ?? entry.measuredAt;

function dateOf(at) {
  const date = new Date(at);
  return date.getFullYear() * 10_000 + (date.getMonth() + 1) * 100 + date.getDate();
}

/** Shares no code with the app: walks each entry by quarter hours, on which every midnight falls. */
function recount(journal, range) {
  const [first, last] = [range.first, range.last].map((day) => Number(day.replaceAll("-", "")));
  const counted = journal.entries.map((entry) => {
    const start = startOf(entry);
    const end = entry.endAt === null ? Date.now() : (entry.endAt ?? start);
    const days = new Set();
    let ms = 0;
    for (let at = start; at === start || at < end; at += QUARTER - (at % QUARTER)) {
      const date = dateOf(at);
      if (date < first || date > last) continue;
      days.add(date);
      if (entry.endAt) ms += Math.min(end - at, QUARTER - (at % QUARTER));
    }
    return { ...entry, days: [...days], ms };
  });
  return counted
    .filter(({ days }) => days.length > 0)
    .sort((a, b) => startOf(a) - startOf(b) || (a.id < b.id ? -1 : 1));
}

function forRandomJournals(check) {
  const property = fc.asyncProperty(zones, journals, dayRanges, async (zone, journal, range) => {
    setZone(zone);
    setClock("2026-11-12T12:07Z");
    await check(await launchWith(journal), range, recount(journal, range), journal.kinds);
  });
  return fc.assert(property, { seed: SEED, numRuns: 120 });
}

test("History's figures equal a plain recount", () =>
  forRandomJournals(async (app, range, inside, kinds) => {
    const summary = await app.summary({ range });
    assert.equal(summary.entries, inside.length);
    assert.equal(summary.totalMs, total(inside.map(({ ms }) => ms)));

    for (const { id } of kinds) {
      const events = inside.filter(({ kindId }) => kindId === id);
      const kind = summary.kinds[id];
      assert.equal(kind?.entries ?? 0, events.length);
      if (!kind) continue;
      const lengths = events
        .map((event) => event.endAt - event.startAt)
        .filter((ms) => ms > 0)
        .sort((a, b) => a - b);
      const severities = events.map(({ severity }) => severity).filter(Boolean);
      assert.equal(kind.days, new Set(events.flatMap(({ days }) => days)).size);
      assert.equal(total(kind.msByPeriod), total(events.map(({ ms }) => ms)));
      assert.equal(total(kind.entriesByPeriod), events.length);
      assert.deepEqual([kind.rated, kind.severitySum], [severities.length, total(severities)]);
      assert.equal(kind.longestMs, lengths.at(-1) ?? null);
      assert.equal(
        kind.medianMs,
        (lengths[(lengths.length - 1) >> 1] + lengths[lengths.length >> 1]) / 2 || null,
      );
    }

    const systolics = inside.map(({ systolic }) => systolic).filter(Boolean);
    assert.equal(summary.pressure?.all.systolic ?? NaN, total(systolics) / systolics.length);
  }));

test("a CSV parses back to the entries", () =>
  forRandomJournals(async (app, range, inside, kinds) => {
    if (inside.length === 0)
      return assert.rejects(app.export("csv", { range }), /Nothing to export/);
    const { text } = await app.export("csv", { range });
    const { data, errors } = Papa.parse(text, {
      header: true,
      newline: "\r\n",
      delimiter: ",",
      skipEmptyLines: true,
    });
    assert.deepEqual(errors, []);

    const guarded = (value) => ("=+-@\t\r".includes(value[0]) ? `'${value}` : value);
    const toSecond = (at) => (at ? at - (at % 1000) : NaN);
    const plainFields = ["severity", "systolic", "diastolic", "pulse", "arm", "position"];
    assert.deepEqual(
      data.map((row) => [
        row.kind,
        Date.parse(row.start_iso),
        Date.parse(row.end_iso),
        row.notes,
        ...plainFields.map((field) => row[field]),
      ]),
      inside.map((entry) => [
        guarded(kinds.find(({ id }) => id === entry.kindId)?.name ?? ""),
        toSecond(startOf(entry)),
        toSecond(entry.endAt),
        guarded(entry.notes),
        ...plainFields.map((field) => String(entry[field] ?? "")),
      ]),
    );
  }));
