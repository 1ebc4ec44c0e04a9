import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import fc from "fast-check";

import { readBackup } from "../../src/backup/readBackup";
import { SEED } from "../support/arbitraries";
import { fileOf, launchWith, unwatched } from "../support/headlessApp";

const TEXT = readFileSync("test/fixtures/backup-v1.json", "utf8");
const read = (contents) => readBackup(fileOf(contents), unwatched);

/** The fixture with the value at a path such as "events.0.endAt" replaced. */
function withValue(path, value) {
  const file = JSON.parse(TEXT);
  const keys = path.split(".");
  keys.slice(0, -1).reduce((part, key) => part[key], file)[keys.at(-1)] = value;
  return file;
}

const reverseKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
const escapeAccents = (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, "0")}`;
const withOffset = (spelling) => TEXT.replaceAll("2026-09-30T20:00:00.000Z", spelling);

const RESAVED = {
  "a byte order mark": `\uFEFF${TEXT}`,
  CRLF: TEXT.replaceAll("\n", "\r\n"),
  "other key order and indentation": JSON.stringify(JSON.parse(TEXT, reverseKeys), null, "\t"),
  "escaped accents": TEXT.replace(/[\u0080-\uFFFF]/g, escapeAccents),
  "unknown keys": TEXT.replaceAll('"id":', '"__proto__": {"mood": [1]}, "id":'),
  "another offset": withOffset("2026-09-30T22:00:00+02:00"),
  "a compact offset": withOffset("2026-10-01T01:45:00.000000+0545"),
  "an offset in hours": withOffset("2026-09-30 15:00:00-05"),
};

for (const [change, text] of Object.entries(RESAVED)) {
  test(`a backup saved again with ${change} reads the same`, async () => {
    assert.deepEqual(await read(text), await read(TEXT));
  });
}

test("the optional fields may be absent", async () => {
  const { kinds, events, readings } = await read(
    TEXT.replace(/"(asksSeverity|utcOffsetMin)".*\n/g, ""),
  );
  assert.deepEqual(
    [kinds[5].asksSeverity, events[0].utcOffsetMin, readings[0].utcOffsetMin],
    [false, null, null],
  );
});

const REFUSED = [
  ["an empty file", " \n", "It is empty."],
  ["a CSV", readFileSync("test/fixtures/backup-v1.october-berlin.csv"), "It isn’t JSON."],
  ["a cut-off file", TEXT.slice(0, 2000), "cut off"],
  ["deeply nested JSON", "[".repeat(200_000) + "]".repeat(200_000), "not a journal backup"],
  [
    "a deeply nested record",
    TEXT.replace('"events": [', `"events": [${"[".repeat(99_999)}${"]".repeat(99_999)},`),
    "Event 1",
  ],
  ["UTF-16", Buffer.from(`\uFEFF${TEXT}`, "utf16le"), "isn’t UTF-8"],
  ["Latin-1", Buffer.from(TEXT, "latin1"), "isn’t UTF-8"],
  ["other JSON", "null", "not a journal backup"],
  ...[
    ["schemaVersion", 2, "made by a newer version"],
    ["schemaVersion", 0, "isn’t a version number"],
    ["schemaVersion", "1", "isn’t a version number"],
    ["events", undefined, "The file, “events”: It is missing."],
    ["events.1.startAt", "2026-02-30T10:00:00.000Z", "Event 2, “startAt”: It isn’t a real date"],
    ["events.1.startAt", "2026-02-20T10:00:00", "with a zone offset"],
    ["events.1.startAt", "0026-02-20T10:00:00Z", "from 1900 to 2199"],
    ["events.0.endAt", "2026-09-01T00:00:00Z", "can’t be before the start"],
    ["events.0.state", "running", "state doesn’t match"],
    ["events.5.state", "completed", "state doesn’t match"],
    ["events.0.severity", 11, "from 1 to 10"],
    ["events.0.notes", "a".repeat(2001), "at most 2,000"],
    ["events.1.kindId", "7c1e0a52-3b6d-4f08-9a41-000000000101", "Its kind isn’t in the file."],
    [
      "bloodPressure.0.id",
      "7c1e0a52-3b6d-4f08-9a41-000000000101",
      "Reading 1: Its id is used twice.",
    ],
    ["bloodPressure.0.diastolic", 128, "greater than diastolic"],
    ["bloodPressure.0.arm", "leg", "“arm”"],
    ["kinds.4.name", "übelkeit ", "Kind 6: Its name is used twice."],
    ["kinds.0.color", "red;background:url(x)", "isn’t a colour"],
  ].map(([path, value, cause]) => [
    `${path} of ${JSON.stringify(value)?.slice(0, 40)}`,
    withValue(path, value),
    cause,
  ]),
];

for (const [what, contents, cause] of REFUSED) {
  test(`${what} is refused with its cause`, async () => {
    const { message } = await read(contents).catch((error) => error);
    const [verdict, line] = message.split("\n");
    assert.equal(verdict, "This file is not a valid backup.");
    assert.ok(line.includes(cause), line);
  });
}

test("a file over the limit is refused by its size, unread", async () => {
  await assert.rejects(
    readBackup({ size: 2 ** 31, bytes: assert.fail }, unwatched),
    /larger than 128 MB/,
  );
});

function pathsOf(value, prefix = "") {
  if (value === null || typeof value !== "object") return [];
  return Object.keys(value).flatMap((key) => [
    prefix + key,
    ...pathsOf(value[key], `${prefix}${key}.`),
  ]);
}

const BYTES = Buffer.from(TEXT);
const damaged = fc.oneof(
  fc.nat(BYTES.length).map((length) => BYTES.subarray(0, length)),
  fc
    .tuple(fc.nat(BYTES.length - 1), fc.nat(255))
    .map(([place, byte]) => Uint8Array.from(BYTES).fill(byte, place, place + 1)),
  fc
    .tuple(
      fc.constantFrom(...pathsOf(JSON.parse(TEXT))),
      fc.oneof(
        fc.jsonValue(),
        fc.constantFrom(undefined, 1, 100, 2 ** 53 - 1, "\0", "\uD800", "2026-10-05T00:00:00Z"),
      ),
    )
    .map(([path, value]) => withValue(path, value)),
);

test("a cut or mutated backup restores validly, or is refused with the journal untouched", async () => {
  const app = await launchWith(TEXT);
  const property = fc.asyncProperty(damaged, async (contents) => {
    const before = app.dump();
    const refusal = await app.restore(contents).then(
      () => null,
      (error) => error,
    );
    if (refusal) {
      assert.match(refusal.message, /^This file is not a valid backup\.\n.+$/);
      assert.deepEqual(app.dump(), before);
    } else {
      const restored = app.dump();
      await app.restore((await app.backUp()).text);
      assert.deepEqual(app.dump(), restored);
    }
  });
  await fc.assert(property, {
    seed: SEED,
    numRuns: 1500,
    examples: [[{ ...withValue("kinds.5.sortOrder", 2 ** 53 - 1), events: [] }]],
  });
});
