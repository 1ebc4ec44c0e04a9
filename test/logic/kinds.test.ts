import assert from "node:assert/strict";
import { test } from "node:test";

import { problemWith, rules } from "../../src/data/fieldRules";
import { nameKey } from "../../src/data/kindNames";
import { nameProblem } from "../../src/kinds/nameProblem";
import { historyFiltered } from "../../src/store/slices/filters";
import { addKind, editKind, removeKind, reorderKinds } from "../../src/store/writes/kinds";
import { stopEvent } from "../../src/store/writes/timing";
import { launch } from "../support/headlessApp";
import { setClock } from "../support/time";

const NOSEBLEED = {
  name: "Nosebleed",
  color: "#D4558F",
  isTimed: false,
  isQuick: true,
  asksSeverity: false,
};
const namesOf = (app) => app.state().journal.kinds.map(({ name }) => name);

test("the built-in kinds are seeded once, as quick", async () => {
  const app = await launch();
  assert.deepEqual(namesOf(app), ["Migraine", "Vertigo", "Asthma attack", "Panic attack"]);
  assert.ok(
    app.state().journal.kinds.every((kind) => kind.builtIn && kind.isQuick && kind.isTimed),
  );
  await app.dispatch(editKind("7c1e0a52-3b6d-4f08-9a41-000000000001", { name: "Headache" }));
  assert.deepEqual(namesOf(await launch(app.device)), [
    "Headache",
    "Vertigo",
    "Asthma attack",
    "Panic attack",
  ]);
});

test("names are the same after normalising, trimming and case folding", () => {
  const same = [
    ["Übelkeit", "übelkeit"],
    ["Übelkeit", "U\u0308belkeit"],
    ["Fußweh", "FUSSWEH"],
    ["FUẞWEH", "fussweh"],
    ["Nosebleed ", "nosebleed"],
    ["Back  pain", "back\u00A0pain"],
    ["πόνος", "ΠΌΝΟΣ"],
  ];
  for (const [a, b] of same) assert.equal(nameKey(a), nameKey(b));
  assert.notEqual(nameKey("Migräne"), nameKey("Migrane"));
  assert.notEqual(nameKey("sızı"), nameKey("sizi"));
});

test("the form refuses a taken, reserved, empty or long name, but not a kind's own", () => {
  const kinds = [{ name: "Nosebleed", archived: true }];
  assert.equal(
    nameProblem("nosebleed", kinds),
    "You already have an archived kind called “Nosebleed”.",
  );
  assert.equal(nameProblem("NOSEBLEED", kinds, kinds[0]), undefined);
  assert.match(nameProblem("blood  Pressure", kinds), /its own button/);
  assert.match(nameProblem("  ", kinds), /needs a name/);
  assert.equal(nameProblem("🤕".repeat(40), kinds), undefined);
  assert.match(nameProblem("🤕".repeat(41), kinds), /at most 40/);
});

test("notes are counted in code points", () => {
  assert.equal(problemWith(rules.notes, "🤕".repeat(2000)), undefined);
  assert.match(problemWith(rules.notes, "a".repeat(2001)), /at most 2,000/);
});

test("the database itself refuses a duplicate name and the deletion of a kind in use", async () => {
  const app = await launch();
  await app.dispatch(addKind(NOSEBLEED));
  await app.dispatch(addKind({ ...NOSEBLEED, name: "🤕".repeat(40) }));
  await app.tap("Nosebleed");
  const before = app.dump();
  await assert.rejects(app.dispatch(addKind({ ...NOSEBLEED, name: "NOSEBLEED" })), /UNIQUE/);
  await assert.rejects(app.dispatch(removeKind(app.kind("Nosebleed").id)), /FOREIGN KEY/);
  assert.deepEqual(app.dump(), before);
});

test("Timed can't change while the kind runs, and afterwards leaves old entries alone", async () => {
  const app = await launch();
  const { id, kindId } = await app.tap("Migraine");
  await assert.rejects(
    app.dispatch(editKind(kindId, { isTimed: false })),
    /while this kind is running/,
  );
  setClock("2027-01-07T11:00");
  await app.dispatch(stopEvent(id));
  const before = await app.entries();
  await app.dispatch(editKind(kindId, { isTimed: false }));
  assert.deepEqual(await app.entries(), before);
});

test("an order holds across a relaunch, and a new kind goes last", async () => {
  const app = await launch();
  await app.dispatch(reorderKinds([app.kind("Panic attack").id, app.kind("Vertigo").id]));
  await app.dispatch(addKind(NOSEBLEED));
  assert.deepEqual(namesOf(await launch(app.device)), [
    "Panic attack",
    "Vertigo",
    "Migraine",
    "Asthma attack",
    "Nosebleed",
  ]);
});

test("History stops filtering by a kind that is deleted", async () => {
  const app = await launch();
  await app.dispatch(addKind(NOSEBLEED));
  app.dispatch(historyFiltered({ topicIds: [app.kind("Nosebleed").id] }));
  await app.dispatch(removeKind(app.kind("Nosebleed").id));
  assert.equal(app.state().filters.history.topicIds, undefined);
});
