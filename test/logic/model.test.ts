import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { buildJournal } from "../../dev/journalBuilder";
import { HOUR, MINUTE } from "../../src/constants/time";
import { followEntries } from "../../src/store/entryPages";
import { editEvent, removeEntry } from "../../src/store/writes/entries";
import { resumeEvent, stopEvent } from "../../src/store/writes/timing";
import { SEED } from "../support/arbitraries";
import { launch, launchWith } from "../support/headlessApp";
import { setClock } from "../support/time";

const nth = (items, pick) => items[pick % items.length];
const isRunning = ({ endAt }) => endAt === null;
const newestFirst = (events) =>
  [...events].sort((a, b) => b.startAt - a.startAt || (a.id < b.id ? 1 : -1));
const essentials = (events) =>
  events.map(({ id, kindId, startAt, endAt, severity }) => ({
    id,
    kindId,
    startAt,
    endAt,
    severity,
  }));

/** Follows Home's list as the screen does. */
async function openHome(world) {
  world.list = world.app.dispatch(
    followEntries({ hideRunning: true }, ({ entries }) => (world.rows = entries)),
  );
  await world.list.loadMore();
}

// Each step acts on the app and on `world.events` and `world.undo`, the model.
const STEPS = {
  async start(world, pick) {
    const kind = nth(world.app.state().journal.kinds, pick);
    const made = await world.app.tap(kind.name);
    if (world.events.some((event) => event.kindId === kind.id && isRunning(event))) return;
    world.undo = made.id;
    world.events.push({
      id: made.id,
      kindId: kind.id,
      startAt: Date.now(),
      endAt: null,
      severity: null,
    });
  },
  async stop({ app, events }, pick) {
    const event = nth(events.filter(isRunning), pick);
    if (event) await app.dispatch(stopEvent(event.id));
    return event && Object.assign(event, { endAt: Math.max(event.startAt, Date.now()) });
  },
  async resume({ app, events }, pick) {
    const event = nth(events, pick);
    await app.dispatch(resumeEvent(event));
    if (events.some((other) => other.kindId === event.kindId && isRunning(other))) return;
    return Object.assign(event, { endAt: null });
  },
  async edit({ app, events }, pick) {
    const event = nth(events, pick);
    const startAt = Math.min(event.endAt ?? Infinity, event.startAt + ((pick % 120) - 60) * HOUR);
    const changed = pick % 2 ? { startAt } : { severity: 1 + (pick % 10) };
    await app.dispatch(editEvent(event.id, changed));
    return Object.assign(event, changed);
  },
  async undo(world) {
    if (world.undo) await world.app.dispatch(removeEntry(world.app.state().undo));
    world.events = world.events.filter(({ id }) => id !== world.undo);
    world.undo = undefined;
  },
  moveClock: (_, pick) => void setClock(Date.now() + ((pick % 600) - 200) * MINUTE),
  scroll: ({ list }) => list.loadMore(),
  async relaunch(world) {
    world.list.stop();
    world.app = await launch(world.app.device);
    world.undo = undefined;
    await openHome(world);
  },
};

test("random runs of start, stop, resume, edit, undo, clock change and relaunch agree with a model", () => {
  const runs = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.noBias(fc.nat())), {
    maxLength: 60,
    size: "max",
  });
  const property = fc.asyncProperty(runs, async (steps) => {
    setClock("2027-01-07T09:41");
    const past = buildJournal(Date.now());
    for (let index = 0; index < 50; index++)
      past.event("Vertigo", Date.now() - (1 + (index >> 2)) * 5 * HOUR, HOUR);
    const world = { app: await launchWith(past), events: essentials(past.entries) };
    await openHome(world);
    const completed = () => newestFirst(world.events.filter((event) => !isRunning(event)));

    for (const [name, pick] of steps) {
      const touched = await STEPS[name](world, pick);
      if (touched?.id === world.undo) world.undo = undefined;
      assert.deepEqual(
        essentials(newestFirst(await world.app.entries())),
        newestFirst(world.events),
      );
      assert.deepEqual(
        essentials(newestFirst(world.app.running())),
        newestFirst(world.events.filter(isRunning)),
      );
      assert.equal(world.app.state().undo?.id, world.undo);
      assert.deepEqual(essentials(world.rows), completed().slice(0, world.rows.length));
    }
    await world.list.loadMore();
    assert.deepEqual(essentials(world.rows), completed());
  });
  return fc.assert(property, { seed: SEED, numRuns: 80 });
});
