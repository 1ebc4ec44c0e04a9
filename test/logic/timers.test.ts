import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR } from "../../src/constants/time";
import { resumableUntil } from "../../src/data/timing";
import { longRunSnoozed } from "../../src/store/slices/flags";
import { stoppedCardClosed } from "../../src/store/slices/timers";
import { addEvent, editEvent, removeEntry } from "../../src/store/writes/entries";
import { addKind } from "../../src/store/writes/kinds";
import { resumeEvent, stopEvent } from "../../src/store/writes/timing";
import { launch } from "../support/headlessApp";
import { failOnce } from "../support/sqlite";
import { at, setClock, setZone } from "../support/time";

test("a timer shows only once its row is committed, and is running after a relaunch", async () => {
  const app = await launch();
  const shownDuringWrite = [];
  app.device.sqlite.before = () => shownDuringWrite.push(...app.running());
  const event = await app.tap("Migraine");
  assert.deepEqual(shownDuringWrite, []);
  assert.deepEqual((await launch(app.device)).running(), [event]);
});

test("Start and Stop take the time of the tap, however long the database is busy", async () => {
  const app = await launch();
  const starting = app.tap("Migraine");
  setClock("2027-01-07T09:50");
  const stopping = app.dispatch(stopEvent((await starting).id));
  setClock("2027-01-07T09:59");
  await stopping;
  const [{ startAt, endAt }] = await app.entries();
  assert.deepEqual([startAt, endAt], [at("2027-01-07T09:41"), at("2027-01-07T09:50")]);
});

test("Stop works after the clock is set back", async () => {
  setClock("2027-01-07T10:00");
  const app = await launch();
  const { id } = await app.tap("Migraine");
  setClock("2027-01-07T09:57");
  await app.dispatch(stopEvent(id));
  assert.equal((await app.entries())[0].endAt, at("2027-01-07T10:00"));
});

test("a running kind's quick button does nothing, and other kinds run beside it", async () => {
  const app = await launch();
  await app.tap("Migraine");
  setClock("2027-01-07T10:00");
  await app.tap("Migraine");
  await app.tap("Vertigo");
  assert.deepEqual(
    (await app.entries()).map(({ endAt }) => endAt),
    [null, null],
  );
});

test("an untimed quick button ignores a repeat, but not a later tap", async () => {
  const app = await launch();
  await app.dispatch(
    addKind({
      name: "Nosebleed",
      color: "#D4558F",
      isTimed: false,
      isQuick: true,
      asksSeverity: true,
    }),
  );
  for (const time of ["00.000", "00.080", "00.160", "03.000"]) {
    setClock(`2027-01-07T10:00:${time}`);
    await app.tap("Nosebleed");
  }
  const entries = await app.entries();
  assert.deepEqual(
    entries.map(({ startAt, endAt, severity }) => [endAt - startAt, severity]),
    [
      [0, null],
      [0, null],
    ],
  );
});

test("a second Stop leaves the end alone", async () => {
  const app = await launch();
  const { id } = await app.tap("Migraine");
  for (const time of ["10:00", "10:01"]) {
    setClock(`2027-01-07T${time}`);
    await app.dispatch(stopEvent(id));
  }
  assert.equal((await app.entries())[0].endAt, at("2027-01-07T10:00"));
});

test("a failed Stop keeps running, and its retry uses the first tap's time", async () => {
  const app = await launch();
  const { id } = await app.tap("Migraine");
  setClock("2027-01-07T10:05");
  failOnce(app.device.sqlite);
  await assert.rejects(app.dispatch(stopEvent(id)));
  assert.equal(app.running().length, 1);
  setClock("2027-01-07T10:09");
  await app.dispatch(stopEvent(id));
  assert.equal((await app.entries())[0].endAt, at("2027-01-07T10:05"));
});

test("Resume runs the same entry again, for an hour, unless its kind is running", async () => {
  const app = await launch();
  const started = await app.tap("Migraine");
  setClock("2027-01-07T10:00");
  await app.dispatch(stopEvent(started.id));
  const stopped = app.state().timers.justStopped;
  assert.equal(resumableUntil(stopped, []), at("2027-01-07T11:00"));
  assert.equal(resumableUntil(stopped, [{ ...started, id: "another" }]), null);

  await app.dispatch(resumeEvent(stopped));
  assert.deepEqual(app.running(), [{ ...started, updatedAt: Date.now() }]);
  assert.deepEqual(app.device.seen.spoken, [
    "Migraine started",
    "Migraine stopped after 19 minutes",
    "Migraine resumed",
  ]);
});

test("only the latest stopped card shows, until Done, the next start or a relaunch", async () => {
  const app = await launch();
  const card = () => app.state().timers.justStopped?.id;
  const events = [await app.tap("Migraine"), await app.tap("Vertigo")];
  for (const { id } of events) await app.dispatch(stopEvent(id));
  assert.equal(card(), events[1].id);
  assert.equal((await launch(app.device)).state().timers.justStopped, null);

  const next = await app.tap("Panic attack");
  assert.equal(card(), undefined);
  await app.dispatch(stopEvent(next.id));
  app.dispatch(stoppedCardClosed(next.id));
  assert.equal(card(), undefined);
});

test("Undo removes only the entry that it names, and lapses when that is stopped or edited", async () => {
  const app = await launch();
  const first = await app.tap("Migraine");
  await app.dispatch(removeEntry(await app.tap("Vertigo")));
  assert.deepEqual(await app.entries(), [first]);

  const third = await app.tap("Panic attack");
  await app.dispatch(stopEvent(first.id));
  assert.equal(app.state().undo.id, third.id);
  await app.dispatch(editEvent(third.id, { severity: 3 }));
  assert.equal(app.state().undo, null);
  await app.dispatch(stopEvent((await app.tap("Vertigo")).id));
  assert.equal(app.state().undo, null);
});

test("an edit writes only what changed: a stop and the milliseconds stay", async () => {
  setClock("2027-01-07T06:12:41.250");
  const app = await launch();
  const { id, startAt } = await app.tap("Migraine");
  setClock("2027-01-07T09:00:07.125");
  await app.dispatch(stopEvent(id));
  await app.dispatch(editEvent(id, { notes: "Typed before the stop" }));
  const [event] = await app.entries();
  assert.deepEqual(
    [event.startAt, event.endAt, event.notes],
    [startAt, at("2027-01-07T09:00:07.125"), "Typed before the stop"],
  );
});

test("an entry keeps the offset of its own date, not of the day it was entered", async () => {
  setZone("Europe/Berlin");
  setClock("2027-07-10T12:00");
  const app = await launch();
  const startAt = at("2027-02-27T21:15");
  const event = await app.dispatch(
    addEvent({ kindId: app.kind("Migraine").id, startAt, endAt: null, severity: null, notes: "" }),
  );
  assert.deepEqual(
    [new Date(event.startAt).toISOString(), event.utcOffsetMin],
    ["2027-02-27T20:15:00.000Z", 60],
  );

  setZone("America/Chicago");
  await app.dispatch(editEvent(event.id, { notes: "Edited abroad" }));
  assert.equal(app.running()[0].utcOffsetMin, 60);
  await app.dispatch(editEvent(event.id, { startAt: startAt + HOUR }));
  assert.equal(app.running()[0].utcOffsetMin, -360);
});

test("Still going holds across a relaunch, and unreadable flags don't stop a launch", async () => {
  const app = await launch();
  const { id } = await app.tap("Migraine");
  app.dispatch(longRunSnoozed({ id, at: Date.now() }));
  assert.deepEqual((await launch(app.device)).state().flags.snoozedUntil, {
    [id]: at("2027-01-08T09:41"),
  });

  app.device.seen.flags = "{broken";
  assert.equal((await launch(app.device)).running().length, 1);
});

test("text is cleaned on the way in, and stays text in SQL", async () => {
  const app = await launch();
  const { id } = await app.tap("Migraine");
  for (const [typed, stored] of [
    ["a\0b\uD83E c", "ab\uFFFD c"],
    ["'); DROP TABLE events;--"],
    ['{"a":1}'],
    ["007"],
    [""],
  ]) {
    await app.dispatch(editEvent(id, { notes: typed }));
    assert.equal((await app.entries())[0].notes, stored ?? typed);
  }
});

test("Resume and the quick button, tapped together, run a kind once", async () => {
  const app = await launch();
  const event = await app.tap("Migraine");
  await app.dispatch(stopEvent(event.id));
  await Promise.all([app.dispatch(resumeEvent(event)), app.tap("Migraine")]);
  assert.deepEqual(await app.entries(), [event]);
});
