import assert from "node:assert/strict";
import { copyFileSync, readFileSync, writeFileSync } from "node:fs";
import { test } from "node:test";

import { buildJournal } from "../../dev/journalBuilder";
import { sampleJournal } from "../../dev/sampleJournal";
import { SCHEMA_STEPS } from "../../src/db/schema";
import { upgradeSchema } from "../../src/db/upgrade";
import { editEvent } from "../../src/store/writes/entries";
import { eraseEverything, openJournal } from "../../src/store/writes/journal";
import { launch, launchWith } from "../support/headlessApp";
import { scratchFolder } from "../support/scratch";
import { failOnce, openSqlite } from "../support/sqlite";
import { createTestDevice } from "../support/testDevice";
import "../support/time";

const VERSION_1 = readFileSync("test/fixtures/backup-v1.json");
const launchOn = (path) => launch(createTestDevice({ sqlite: openSqlite(path) }));

/** Runs `change` once for each of its statements, with that one failing: all or nothing must remain. */
async function failEachStatement(change) {
  const stateOf = (app) => [app.dump(), app.device.sqlite.raw.pragma("user_version")];
  const unharmed = await launchWith(VERSION_1);
  const before = stateOf(unharmed);
  const statements = [];
  unharmed.device.sqlite.before = (statement) => statements.push(statement);
  await change(unharmed);
  const after = stateOf(unharmed);
  assert.notDeepEqual(after, before);

  for (const index of statements.keys()) {
    const app = await launchWith(VERSION_1);
    failOnce(app.device.sqlite, index + 1);
    const succeeded = await change(app).then(
      () => true,
      () => false,
    );
    assert.equal(succeeded, index > statements.indexOf("COMMIT"));
    assert.deepEqual(stateOf(app), succeeded ? after : before, statements[index]);
    assert.equal(app.device.sqlite.raw.inTransaction, false);
  }
}

test("a failure at any statement of a restore leaves the old journal whole", () =>
  failEachStatement((app) => app.restore(sampleJournal(Date.now()))));

test("a failure at any statement of an erase leaves the old journal whole", () =>
  failEachStatement((app) => app.dispatch(eraseEverything())));

test("a failure at any statement of a schema step leaves the old journal whole", () => {
  const steps = [
    ...SCHEMA_STEPS,
    "ALTER TABLE events ADD mood TEXT; UPDATE events SET mood = notes, notes = ''",
  ];
  return failEachStatement((app) => upgradeSchema(app.db, assert.fail, steps));
});

test("a first launch that fails at any statement succeeds on Try again", async () => {
  const clean = (await launch()).dump();
  for (let nth = 1; ; nth++) {
    const device = createTestDevice();
    const hasFailed = failOnce(device.sqlite, nth);
    const app = await launch(device);
    if (!hasFailed()) break;
    assert.match(app.state().journal.failure, /disk I\/O error/);
    await app.dispatch(openJournal());
    assert.deepEqual([app.state().journal.failure, app.dump()], [null, clean]);
    assert.equal(device.sqlite.raw.pragma("secure_delete", { simple: true }), 1);
  }
});

test("a full database refuses a restore and an edit, and keeps the old journal", async () => {
  const app = await launchWith(VERSION_1);
  const { raw } = app.device.sqlite;
  const before = app.dump();
  raw.pragma(`max_page_count = ${raw.pragma("page_count", { simple: true })}`);

  const large = buildJournal(Date.now());
  for (let index = 0; index < 500; index++) large.event("Vertigo", index, 1);
  await assert.rejects(app.restore(large), /full/);
  await assert.rejects(
    app.dispatch(editEvent(app.running()[0].id, { notes: "🤕".repeat(2000) })),
    /full/,
  );
  assert.deepEqual(app.dump(), before);
  assert.equal(raw.pragma("integrity_check", { simple: true }), "ok");
});

test("a write asked for during a transaction is not rolled back with it", async () => {
  const app = await launch();
  let tap;
  const failing = app.db.transaction(async (sql) => {
    tap = app.tap("Migraine");
    await new Promise((resolve) => setImmediate(resolve));
    await sql.exec("no such statement");
  });
  await assert.rejects(failing, /syntax error/);
  assert.deepEqual([await tap], await app.entries());
});

test("the frozen version 1 database opens whole", async () => {
  const path = `${scratchFolder()}/journal.db`;
  copyFileSync("test/fixtures/journal-v1.db", path);
  const { kinds, events, bloodPressure } = JSON.parse((await (await launchOn(path)).backUp()).text);
  const frozen = JSON.parse(VERSION_1);
  assert.deepEqual(
    [kinds, events, bloodPressure],
    [frozen.kinds, frozen.events, frozen.bloodPressure],
  );
});

const UNOPENABLE = {
  "a newer schema": [
    (path) => openSqlite(path).raw.exec("PRAGMA user_version = 99").close(),
    /newer version/,
  ],
  "a damaged file": [(path) => writeFileSync(path, "not a database".repeat(100)), /not a database/],
};

for (const [what, [make, cause]] of Object.entries(UNOPENABLE)) {
  test(`${what} is explained and left as it is`, async () => {
    const path = `${scratchFolder()}/journal.db`;
    make(path);
    const bytes = readFileSync(path);
    const { failure, generation } = (await launchOn(path)).state().journal;
    assert.match(failure, cause);
    assert.deepEqual([generation, readFileSync(path)], [0, bytes]);
  });
}
