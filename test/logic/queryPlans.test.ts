import assert from "node:assert/strict";
import { test } from "node:test";

import { sampleJournal } from "../../dev/sampleJournal";
import { spanOfDays } from "../../src/data/days";
import { followEntries } from "../../src/store/entryPages";
import { reads } from "../../src/store/reads";
import { removeEntry } from "../../src/store/writes/entries";
import { openJournal } from "../../src/store/writes/journal";
import { stopEvent } from "../../src/store/writes/timing";
import { launchWith } from "../support/headlessApp";
import { bindings } from "../support/sqlite";
import "../support/time";

/** The steps of SQLite's plan for each statement that `use` causes. */
async function plansOf(use) {
  const app = await launchWith(sampleJournal(Date.now()));
  const steps = [];
  app.device.sqlite.before = (statement, params = {}) => {
    const plan = app.device.sqlite.raw
      .prepare(`EXPLAIN QUERY PLAN ${statement}`)
      .all(bindings(params));
    if (/events|readings/.test(statement)) steps.push(...plan.map(({ detail }) => detail));
  };
  await use(app);
  assert.ok(steps.some((step) => step.startsWith("SEARCH")));
  return steps;
}

// The index of running events holds nothing else, so walking it is no scan of the journal.
const scans = (steps) =>
  steps.filter(
    (step) => /^SCAN (events|readings|notes)/.test(step) && !step.includes("runningEvents"),
  );

test("launching, paging, starting, stopping and deleting neither scan nor sort the journal", async () => {
  const steps = await plansOf(async (app) => {
    await app.dispatch(openJournal());
    const list = app.dispatch(followEntries({ hideRunning: true, to: Date.now() }, () => {}));
    await list.loadMore();
    await list.loadMore();
    const event = await app.tap("Migraine");
    await app.dispatch(stopEvent(event.id));
    await app.dispatch(removeEntry(event));
  });
  assert.deepEqual(scans(steps), []);
  assert.deepEqual(
    steps.filter((step) => /TEMP B-TREE FOR (?!group_concat)/.test(step)),
    [],
  );
});

test("an entry, the calendar, and a month's History and export scan no table", async () => {
  const steps = await plansOf(async (app) => {
    const selection = { range: "30", topicIds: [app.kind("Migraine").id, "blood-pressure"] };
    const requests = {
      entry: "any",
      oldestEntry: undefined,
      latestReading: undefined,
      changedSince: 0,
      kindUses: "any",
      topicsByDay: spanOfDays("2026-12-01", "2026-12-31"),
      summary: { selection: { ...selection, minSeverity: 3 } },
    };
    for (const [name, request] of Object.entries(requests))
      await app.dispatch(reads.endpoints[name].initiate(request)).unwrap();
    await app.export("pdf", selection);
  });
  assert.deepEqual(scans(steps), []);
});
