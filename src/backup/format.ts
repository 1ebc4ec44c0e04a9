// The backup file's format, which docs/file-formats.md describes.
import * as v from "valibot";

import { instantProblem, rules } from "../data/fieldRules";
import { ARMS, type Entry, type EventKind, type Instant, POSITIONS } from "../data/types";

export const FORMAT = "journal-backup";
export const SIZE_LIMIT = { bytes: 128 * 1024 * 1024, text: "128 MB" };

/**
 * Step n turns a version n file into a version n + 1 file, before it is checked. To change the
 * format, add a step here and change the schemas below.
 */
export const UPGRADE_STEPS: ((file: object) => object)[] = [];
export const SCHEMA_VERSION = UPGRADE_STEPS.length + 1;

/** Date.parse would take 30 February for 2 March. */
function isRealDate(iso: string): boolean {
  const date = Number(iso.slice(8, 10));
  return date <= 28 || new Date(iso.slice(0, 10)).getUTCDate() === date;
}

/** Of ISO 8601's spellings, every engine parses only this one: a T, and an offset as ±hh:mm. */
function parseIso(iso: string): Instant {
  const time = iso
    .slice(11)
    .replace(/ ?([+-]\d\d):?(\d\d)?$/, (_, hours, minutes = "00") => `${hours}:${minutes}`);
  return Date.parse(`${iso.slice(0, 10)}T${time}`);
}

const NOT_A_TIME = "It isn’t a real date and time with a zone offset.";
const instant = v.pipe(
  v.string(NOT_A_TIME),
  v.isoTimestamp(NOT_A_TIME),
  v.check(isRealDate, NOT_A_TIME),
  v.transform(parseIso),
  v.check(
    (at) => !instantProblem(at),
    (issue) => instantProblem(issue.input)!,
  ),
);
const id = v.pipe(v.string(), v.uuid("It isn’t a UUID."));
const stamps = {
  utcOffsetMin: v.nullish(
    v.pipe(v.number(), v.integer(), v.minValue(-1080), v.maxValue(1080)),
    null,
  ),
  createdAt: instant,
  updatedAt: instant,
};
// Records are checked a batch at a time, so that the screen stays alive.
const list = v.custom<unknown[]>(Array.isArray, "It isn’t a list.");

export const fileSchema = v.object({
  createdAt: instant,
  appVersion: v.pipe(v.string(), v.maxLength(64)),
  kinds: list,
  events: list,
  bloodPressure: list,
});

export const kindSchema = v.object({
  id,
  name: rules.kindName,
  color: v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i, "It isn’t a colour such as #8B6FE0.")),
  builtIn: v.boolean(),
  isQuick: v.boolean(),
  isTimed: v.boolean(),
  asksSeverity: v.optional(v.boolean(), false),
  sortOrder: v.pipe(v.number(), v.safeInteger()),
  archived: v.boolean(),
  createdAt: instant,
});

export const eventSchema = v.object({
  id,
  kindId: v.string(),
  startAt: instant,
  endAt: v.nullable(instant),
  state: v.picklist(["running", "completed"]),
  severity: rules.severity,
  notes: rules.notes,
  ...stamps,
});

export const readingSchema = v.object({
  id,
  measuredAt: instant,
  systolic: rules.systolic,
  diastolic: rules.diastolic,
  pulse: rules.pulse,
  arm: v.picklist(ARMS),
  position: v.picklist(POSITIONS),
  notes: rules.notes,
  ...stamps,
});

export const toIso = (at: Instant) => new Date(at).toISOString();

export const stateOf = (endAt: Instant | null) => (endAt === null ? "running" : "completed");

export function kindRecord(kind: EventKind): v.InferInput<typeof kindSchema> {
  return { ...kind, createdAt: toIso(kind.createdAt) };
}

export function entryRecord(entry: Entry): v.InferInput<typeof eventSchema | typeof readingSchema> {
  const { notes, utcOffsetMin } = entry;
  const [createdAt, updatedAt] = [toIso(entry.createdAt), toIso(entry.updatedAt)];
  if (entry.type === "event") {
    const { kindId, startAt, endAt, severity } = entry;
    return {
      id: entry.id,
      kindId,
      startAt: toIso(startAt),
      endAt: endAt === null ? null : toIso(endAt),
      state: stateOf(endAt),
      severity,
      notes,
      utcOffsetMin,
      createdAt,
      updatedAt,
    };
  }
  const { measuredAt, systolic, diastolic, pulse, arm, position } = entry;
  return {
    id: entry.id,
    measuredAt: toIso(measuredAt),
    systolic,
    diastolic,
    pulse,
    arm,
    position,
    notes,
    utcOffsetMin,
    createdAt,
    updatedAt,
  };
}
