// Kills a writing process at random moments, and checks the journal against what it had confirmed.
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { isDeepStrictEqual } from "node:util";

import { scratchFolder } from "../support/scratch";
import { openSqlite } from "../support/sqlite";

const kills = Number(process.argv[2] ?? 1000);
const killedDuring = { start: 0, stop: 0, restore: 0, "no write": 0 };
let begun = 0;

function inspect(path) {
  const { raw } = openSqlite(path);
  const column = (query) => raw.prepare(query).pluck().all();
  assert.deepEqual(column("PRAGMA integrity_check"), ["ok"]);
  assert.deepEqual(column("PRAGMA foreign_key_check"), []);
  const state = {
    running: column("SELECT kindId FROM events WHERE state = 'running' ORDER BY kindId"),
    completed: column("SELECT count(*) FROM events WHERE state = 'completed'")[0],
    readings: column("SELECT count(*) FROM readings")[0],
  };
  raw.close();
  return state;
}

function stateAfter(state, { doing, kindId, count }) {
  if (doing === "restore") return { running: [], completed: count, readings: count };
  if (doing === "start") return { ...state, running: [...state.running, kindId].sort() };
  return {
    ...state,
    running: state.running.filter((id) => id !== kindId),
    completed: state.completed + 1,
  };
}

async function runAndKill(path) {
  const child = spawn(process.execPath, ["--import", "tsx", "test/soak/writer.ts", path], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  let log = "";
  child.stdout.on("data", (text) => (log += text));
  child.stdout.once("data", () => setTimeout(() => child.kill("SIGKILL"), Math.random() * 200));
  const [, signal] = await once(child, "close");
  assert.equal(signal, "SIGKILL", "The writer stopped by itself");
  return log
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

async function soakOneJournal() {
  const path = `${scratchFolder()}/journal.db`;
  let state = { running: [], completed: 0, readings: 0 };
  while (begun++ < kills) {
    let unconfirmed;
    for (const message of await runAndKill(path)) {
      if (message.confirmed) state = stateAfter(state, unconfirmed);
      unconfirmed = message.confirmed ? undefined : message;
    }
    // The write that was under way may have happened, but only whole.
    const allowed = unconfirmed ? [state, stateAfter(state, unconfirmed)] : [state];
    state = inspect(path);
    assert.ok(
      allowed.some((expected) => isDeepStrictEqual(expected, state)),
      JSON.stringify({ state, allowed }),
    );
    killedDuring[unconfirmed?.doing ?? "no write"]++;
  }
}

void Promise.all(Array.from({ length: availableParallelism() }, soakOneJournal)).then(() => {
  console.log(`${kills} kills: no confirmed write lost, no restore half done, integrity_check ok.`);
  console.log("Killed during:", killedDuring);
});
