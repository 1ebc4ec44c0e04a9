// Starts, stops and restores until it is killed. It logs each write before trying it and once it is confirmed.
import { writeSync } from "node:fs";

import { buildJournal } from "../../dev/journalBuilder";
import { stopEvent } from "../../src/store/writes/timing";
import { launch } from "../support/headlessApp";
import { openSqlite } from "../support/sqlite";
import { createTestDevice } from "../support/testDevice";

const say = (message) => writeSync(1, `${JSON.stringify(message)}\n`);
const anyOf = (items) => items[Math.floor(Math.random() * items.length)];

async function restore(app) {
  const backup = buildJournal(Date.now());
  const count = 200 + Math.floor(Math.random() * 800);
  for (let index = 0; index < count; index++)
    backup.event("Vertigo", index, 1).reading(index, 120, 80);
  // Told once the transaction has begun, so that a kill is counted only if it fell inside.
  app.device.sqlite.before = (statement) =>
    statement === "DELETE FROM events" && say({ doing: "restore", count });
  await app.restore(backup);
}

async function startOrStop(app) {
  const kind = anyOf(app.state().journal.kinds);
  const running = app.running().find(({ kindId }) => kindId === kind.id);
  say({ doing: running ? "stop" : "start", kindId: kind.id });
  await (running ? app.dispatch(stopEvent(running.id)) : app.tap(kind.name));
}

async function writeUntilKilled(path) {
  const sqlite = openSqlite(path);
  // A small cache makes a restore spill into the file long before it commits.
  sqlite.raw.pragma("cache_size = 10");
  const app = await launch(createTestDevice({ sqlite }));
  for (let writes = 0; writes < 100_000; writes++) {
    await (Math.random() < 0.04 ? restore(app) : startOrStop(app));
    say({ confirmed: true });
  }
}

void writeUntilKilled(process.argv[2]);
