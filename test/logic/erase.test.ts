import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";

import fc from "fast-check";

import { sampleJournal } from "../../dev/sampleJournal";
import { NO_FLAGS } from "../../src/data/flags";
import { flagsSet } from "../../src/store/slices/flags";
import { addEvent, editEvent, removeEntry } from "../../src/store/writes/entries";
import { eraseEverything } from "../../src/store/writes/journal";
import { chooseReminder, editSettings } from "../../src/store/writes/settings";
import { SEED } from "../support/arbitraries";
import { launch } from "../support/headlessApp";
import { scratchFolder } from "../support/scratch";
import { openSqlite } from "../support/sqlite";
import { createTestDevice } from "../support/testDevice";
import "../support/time";

async function launchOnDisk() {
  const folder = scratchFolder();
  const app = await launch(createTestDevice({ sqlite: openSqlite(`${folder}/journal.db`) }));
  const onDisk = (text) =>
    readdirSync(folder).some((name) => readFileSync(`${folder}/${name}`).includes(text));
  return { app, onDisk };
}

test("erase leaves a first launch's journal, and no text, flag, reminder or cached file", async () => {
  const { app, onDisk } = await launchOnDisk();
  const fresh = app.dump();
  await app.restore(sampleJournal(Date.now()));
  await app.tap("Migraine");
  await app.backUp();
  await app.dispatch(chooseReminder("weekly"));
  await app.dispatch(editSettings({ appearance: "dark", lastBackupAt: 1, lastExportRange: "7" }));
  app.dispatch(flagsSet({ backupHintDismissed: true }));
  const traces = ["Aura first", "Took medicine", "TOOK MEDICINE"];
  assert.deepEqual(traces.filter(onDisk), traces);

  await app.dispatch(eraseEverything());
  const { cache, reminder, flags } = app.device.seen;
  assert.deepEqual(app.dump(), fresh);
  assert.deepEqual(traces.filter(onDisk), []);
  assert.deepEqual([cache.size, reminder, JSON.parse(flags)], [0, "off", NO_FLAGS]);
  assert.deepEqual([app.running(), app.state().undo], [[], null]);
});

test("a deleted note is gone from every database file", async () => {
  const { app, onDisk } = await launchOnDisk();
  await app.restore(sampleJournal(Date.now()));
  assert.ok(onDisk("Crowded train"));
  await app.dispatch(
    removeEntry((await app.entries()).find(({ notes }) => notes.includes("Crowded train"))),
  );
  assert.ok(!onDisk("Crowded train"));
});

test("deleting an entry also removes the stray copy that SQLite left when it moved the row", async () => {
  const app = await launch();
  const kindId = app.kind("Migraine").id;
  const copiesOf = (index) =>
    app.device.sqlite.raw.serialize().latin1Slice().split(`<${index}>`).length - 1;
  const events = [];
  const lengths = fc.sample(fc.noBias(fc.nat(300)), { seed: SEED, numRuns: 20_000 });

  // Notes that grow and shrink move rows between pages, until one of them is in the file twice.
  let doubled;
  for (let step = 0; doubled === undefined; step++) {
    const index = step % 100;
    const notes = `<${index}>`.padEnd(lengths[step]);
    events[index] ??= await app.dispatch(
      addEvent({ kindId, startAt: 0, endAt: 0, severity: null, notes }),
    );
    await app.dispatch(editEvent(events[index].id, { notes }));
    if (index === 99) doubled = [...events.keys()].find((other) => copiesOf(other) > 1);
    assert.ok(step < lengths.length, "SQLite left no stray copy to remove");
  }

  await app.dispatch(removeEntry(events[doubled]));
  assert.equal((await app.entries()).length, 99);
  assert.equal(copiesOf(doubled), 0);
});
