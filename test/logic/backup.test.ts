import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import fc from "fast-check";

import { buildJournal } from "../../dev/journalBuilder";
import { sampleJournal } from "../../dev/sampleJournal";
import { SIZE_LIMIT } from "../../src/backup/format";
import { countChangedSince } from "../../src/db/repositories/entries";
import { eraseEverything } from "../../src/store/writes/journal";
import { editSettings } from "../../src/store/writes/settings";
import { journals, SEED } from "../support/arbitraries";
import { launch, launchWith } from "../support/headlessApp";
import { at, setClock } from "../support/time";

const VERSION_1 = readFileSync("test/fixtures/backup-v1.json", "utf8");
const byId = (records) =>
  records.map((record) => ({ ...record })).sort((a, b) => (a.id < b.id ? -1 : 1));

test("the frozen version 1 backup restores, and is written back the same", async () => {
  setClock("2026-10-31T20:00Z");
  const app = await launchWith(VERSION_1);
  const { name, text } = await app.backUp();
  assert.equal(name, "journal-backup-2026-10-31-2000.json");
  assert.deepEqual(JSON.parse(text), JSON.parse(VERSION_1));
  assert.equal(app.running().length, 1);
});

test("any journal survives backup, erase and restore, field for field", () =>
  fc.assert(
    fc.asyncProperty(journals, async (journal) => {
      // Half of these entries lie in the future.
      setClock("2026-10-08");
      const app = await launchWith(journal);
      const before = app.dump();
      const { text } = await app.backUp();
      await app.dispatch(eraseEverything());
      assert.deepEqual(await app.entries(), []);
      await app.restore(text);
      assert.deepEqual(app.dump(), before);
      assert.deepEqual(byId(await app.entries()), byId(journal.entries));
      assert.deepEqual(app.state().journal.kinds, journal.kinds);
    }),
    { seed: SEED, numRuns: 60 },
  ));

test("a backup of many pages is one snapshot, though a tap arrives meanwhile", async () => {
  const journal = buildJournal(Date.now());
  for (let index = 0; index < 4000; index++)
    journal.event("Vertigo", index, 1).reading(index, 120, 80);
  const app = await launchWith(journal);
  let tap;
  const { text } = await app.backUp(async () => void (tap ??= app.tap("Migraine")));
  const { events, bloodPressure } = JSON.parse(text);
  assert.deepEqual([events.length, bloodPressure.length], [4000, 4000]);
  assert.deepEqual([await tap], app.running());
  assert.equal(await countChangedSince(app.db, at("2027-01-01")), 1);
});

test("a backup too large to restore is never handed out", async () => {
  const app = await launchWith(VERSION_1);
  const { create } = app.device.files;
  app.device.files.create = async (...file) => ({
    ...(await create(...file)),
    append: async () => SIZE_LIMIT.bytes + 1,
  });
  await assert.rejects(app.backUp(), /at most 128 MB/);
  assert.equal(app.device.seen.cache.size, 0);
});

test("a restore keeps the settings, and leaves no timer or Undo of the old journal", async () => {
  const app = await launch();
  await app.dispatch(editSettings({ clock24h: false, appearance: "dark" }));
  const { settings } = app.state().journal;
  await app.tap("Migraine");
  await app.restore(sampleJournal(Date.now()));
  assert.deepEqual(
    [app.running(), app.state().undo, app.state().journal.settings],
    [[], null, settings],
  );
});

test("a built-in kind is added only if the file has neither its id nor its name", async () => {
  const journal = buildJournal(Date.now()).kind("VERTIGO");
  journal.kinds[0].name = "Headache";
  journal.kinds.splice(1, 3);
  const { kinds } = (await launchWith(journal)).state().journal;
  assert.deepEqual(
    kinds.map(({ name }) => name),
    ["Headache", "VERTIGO", "Asthma attack", "Panic attack"],
  );
});

test("a cancelled restore changes nothing", async () => {
  const app = await launchWith(VERSION_1);
  const before = app.dump();
  await assert.rejects(
    app.restore(sampleJournal(Date.now()), () => Promise.reject(new Error("Cancelled"))),
  );
  assert.deepEqual(app.dump(), before);
});
