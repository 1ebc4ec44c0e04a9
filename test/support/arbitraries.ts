import fc from "fast-check";

import { buildJournal } from "../../dev/journalBuilder";
import { HOUR, MINUTE } from "../../src/constants/time";

export const SEED = Number(process.env.SEED ?? 20270107);

// Clocks change at midnight in Santiago and Havana, and by half an hour on Lord Howe Island.
export const zones = fc.constantFrom(
  "Europe/Berlin",
  "America/Chicago",
  "America/Santiago",
  "America/Havana",
  "Australia/Lord_Howe",
  "Asia/Kathmandu",
);

const AWKWARD = [
  '"',
  ",",
  "\n",
  "\r\n",
  "=",
  "+",
  "-",
  "@",
  "\t",
  "'",
  "<b>",
  "\\",
  "\\u0000",
  "🤕",
  "صداع",
  " ",
  "\uFEFF",
  "'; DROP TABLE events;--",
];
const notes = fc
  .array(fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: "binary", maxLength: 4 })), {
    maxLength: 5,
  })
  .map((parts) => parts.join("").replaceAll("\0", ""));

const QUARTER = 15 * MINUTE;
const FIRST = Date.UTC(2026, 8, 1);

// September to mid November 2026. Quarter hours land on midnights and clock changes often.
const instants = fc
  .tuple(fc.nat(75 * 96), fc.constantFrom(0, 0, 0, 1, -1, 30_250))
  .map(([quarters, off]) => FIRST + quarters * QUARTER + off);
const lengths = fc.oneof(
  fc.constantFrom(null, 0, 24 * HOUR, 24 * HOUR + 1),
  fc.nat(MINUTE),
  fc.nat(60).map((quarters) => quarters * QUARTER),
  fc.nat(20 * 96).map((quarters) => quarters * QUARTER),
);
const between = (min, max) => fc.integer({ min, max });
const utcOffsetMin = fc.constantFrom(null, 0, 60, -360, 345);
const KIND_NAMES = ["Migraine", "Vertigo", '=Übel, "keit"'];

export const journals = fc
  .record({
    events: fc.array(
      fc.tuple(
        fc.constantFrom(...KIND_NAMES),
        instants,
        lengths,
        fc.record({
          notes,
          utcOffsetMin,
          severity: fc.option(between(1, 10)),
          updatedAt: instants,
        }),
      ),
      { maxLength: 40, size: "max" },
    ),
    readings: fc.array(
      fc.tuple(
        instants,
        between(101, 260),
        between(30, 100),
        fc.record({
          notes,
          utcOffsetMin,
          pulse: fc.option(between(30, 220)),
          arm: fc.constantFrom("left", "right", "unknown"),
          position: fc.constantFrom("sitting", "standing", "lying"),
        }),
      ),
      { maxLength: 20, size: "max" },
    ),
    ownKind: fc.record({
      archived: fc.boolean(),
      isQuick: fc.boolean(),
      isTimed: fc.boolean(),
      asksSeverity: fc.boolean(),
    }),
  })
  .map(({ events, readings, ownKind }) => {
    const journal = buildJournal(FIRST).kind(KIND_NAMES[2], ownKind);
    for (const event of events) journal.event(...event);
    for (const reading of readings) journal.reading(...reading);
    return journal;
  });

const dayAt = (index) => new Date(FIRST + index * 24 * HOUR).toISOString().slice(0, 10);

export const dayRanges = fc
  .tuple(fc.nat(70), fc.nat(60))
  .map(([first, more]) => ({ first: dayAt(first), last: dayAt(first + more) }));
