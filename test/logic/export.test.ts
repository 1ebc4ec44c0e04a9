import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { buildJournal } from "../../dev/journalBuilder";
import { sampleJournal } from "../../dev/sampleJournal";
import { MINUTE } from "../../src/constants/time";
import { launch, launchWith } from "../support/headlessApp";
import { at, setZone } from "../support/time";

const ALL = { range: "all" };

function journalOf(count) {
  const journal = buildJournal(Date.now());
  for (let index = 0; index < count; index++)
    journal.event("Vertigo", Date.now() - (index >> 3) * MINUTE, 0, { notes: `n${index}` });
  return journal;
}

test("the version 1 journal gives its frozen CSV for October in Berlin", async () => {
  setZone("Europe/Berlin");
  const app = await launchWith(readFileSync("test/fixtures/backup-v1.json"));
  const { name, text } = await app.export("csv", {
    range: { first: "2026-10-01", last: "2026-10-31" },
  });
  assert.equal(name, "journal-2026-10-01-to-2026-10-31.csv");
  assert.equal(text, readFileSync("test/fixtures/backup-v1.october-berlin.csv", "utf8"));
});

test("the formula guard covers kind names, tabs, carriage returns and notes of many lines", async () => {
  setZone("America/Chicago");
  const journal = buildJournal(Date.now()).kind("@home");
  const cases = {
    "- took 2": `"'- took 2"`,
    'a, "b"': '"a, ""b"""',
    "\t=1": `"'\t=1"`,
    "\r=1": `"'\r=1"`,
    "=1\n2": `"'=1\n2"`,
  };
  for (const notes of Object.keys(cases))
    journal.event("@home", at("2026-11-01T07:06Z"), null, { notes });
  const { text } = await (await launchWith(journal)).export("csv", ALL);
  for (const cell of Object.values(cases)) {
    assert.ok(
      text.includes(`\r\nevent,"'@home",2026-11-01T01:06:00-06:00,,,,,,,,,${cell}\r\n`),
      cell,
    );
  }
});

test("neither format holds a kind or notes that were left out", async () => {
  const app = await launchWith(sampleJournal(Date.now()));
  for (const format of ["csv", "pdf"]) {
    const { text } = await app.export(
      format,
      { range: "90", topicIds: [app.kind("Migraine").id] },
      { notes: false },
    );
    assert.match(text, /Migraine/);
    assert.doesNotMatch(text, /Panic|Vertigo|blood.pressure|Aura/i);
  }
});

test("an empty range makes no file", async () => {
  const app = await launch();
  for (const format of ["csv", "pdf"])
    await assert.rejects(app.export(format, ALL), { message: "Nothing to export in this range" });
  assert.equal(app.device.seen.cache.size, 0);
});

test("a PDF is refused past 10,000 entries, and a CSV holds each of them once", async () => {
  const app = await launchWith(journalOf(10_001));
  await assert.rejects(
    app.export("pdf", ALL),
    /at most 10,000 entries, and this range has 10,001.*CSV/,
  );
  assert.deepEqual(app.device.seen.printed, []);
  const notes = (await app.export("csv", ALL)).text.match(/"n\d+"/g);
  assert.deepEqual([notes.length, new Set(notes).size], [10_001, 10_001]);
});

test("a cancelled export leaves no file", async () => {
  const app = await launchWith(journalOf(3));
  const progress = () => Promise.reject(new Error("Cancelled"));
  for (const format of ["csv", "pdf"])
    await assert.rejects(app.export(format, ALL, { progress }), /Cancelled/);
  assert.equal(app.device.seen.cache.size, 0);
});

test("the paper follows the region, and the name is neutral and dated", async () => {
  const app = await launchWith(journalOf(1));
  for (const region of ["US", "MX", "DE", null]) {
    app.device.phone.region = region;
    assert.equal(
      (await app.export("pdf", { range: "30" })).name,
      "journal-2026-12-09-to-2027-01-07.pdf",
    );
  }
  assert.deepEqual(
    app.device.seen.printed.map(({ width, height }) => `${width}×${height}`),
    ["612×792", "612×792", "595×842", "595×842"],
  );
});

test("a report that is cancelled while it prints is deleted", async () => {
  const app = await launchWith(journalOf(3));
  const progress = async () => assert.equal(app.device.seen.printed.length, 0, "Cancelled");
  await assert.rejects(app.export("pdf", ALL, { progress }), /Cancelled/);
  assert.equal(app.device.seen.cache.size, 0);
});
