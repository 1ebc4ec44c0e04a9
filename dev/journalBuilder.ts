import { entryRecord, FORMAT, kindRecord, SCHEMA_VERSION, toIso } from "../src/backup/format";
import { KIND_COLORS } from "../src/constants/kindColors";
import { builtInKinds } from "../src/data/builtInKinds";
import { utcOffsetAt } from "../src/data/days";
import type { Entry, EventEntry, EventKind, Instant, Reading } from "../src/data/types";

/** Makes up a journal, for the sample, the tests and the benchmark, and gives it as a backup. */
export function buildJournal(now: Instant) {
  const kinds = builtInKinds(now);
  const entries: Entry[] = [];
  const colors = Object.values(KIND_COLORS);
  let made = 0;

  // Scattered like real UUIDs, which matters to an index, yet the same on every run.
  function nextId() {
    const scattered = (Math.imul(++made, 2654435761) >>> 0).toString(16).padStart(8, "0");
    return `${scattered}-0000-4000-8000-${String(made).padStart(12, "0")}`;
  }
  const stamps = (at: Instant) => ({
    id: nextId(),
    notes: "",
    utcOffsetMin: utcOffsetAt(at),
    createdAt: at,
    updatedAt: at,
  });

  const journal = {
    kinds,
    entries,
    kind(name: string, fields: Partial<EventKind> = {}) {
      const sortOrder = kinds.length;
      kinds.push({
        ...kinds[0]!,
        id: nextId(),
        name,
        color: colors[sortOrder % colors.length]!,
        builtIn: false,
        sortOrder,
        ...fields,
      });
      return journal;
    },
    /** `length` is null for an event that is still running. */
    event(
      kindName: string,
      startAt: Instant,
      length: number | null,
      fields: Partial<EventEntry> = {},
    ) {
      const kindId = kinds.find(({ name }) => name === kindName)!.id;
      const endAt = length === null ? null : startAt + length;
      entries.push({
        type: "event",
        ...stamps(startAt),
        kindId,
        startAt,
        endAt,
        severity: null,
        ...fields,
      });
      return journal;
    },
    reading(
      measuredAt: Instant,
      systolic: number,
      diastolic: number,
      fields: Partial<Reading> = {},
    ) {
      entries.push({
        type: "reading",
        ...stamps(measuredAt),
        measuredAt,
        systolic,
        diastolic,
        pulse: null,
        arm: "left",
        position: "sitting",
        ...fields,
      });
      return journal;
    },
    toJSON: () => ({
      format: FORMAT,
      schemaVersion: SCHEMA_VERSION,
      createdAt: toIso(now),
      appVersion: "1.0.0",
      kinds: kinds.map(kindRecord),
      events: entries.filter(({ type }) => type === "event").map(entryRecord),
      bloodPressure: entries.filter(({ type }) => type === "reading").map(entryRecord),
    }),
  };
  return journal;
}
