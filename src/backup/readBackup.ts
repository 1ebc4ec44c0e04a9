import * as v from "valibot";

import { pressureOrderProblem, timeOrderProblem } from "../data/fieldRules";
import { nameKey } from "../data/kindNames";
import type { EventEntry, EventKind, Reading } from "../data/types";
import type { PickedFile } from "../device/files";
import type { Progress } from "../utils/progress";
import { eventSchema, fileSchema, kindSchema, readingSchema, stateOf } from "./format";
import { invalidBackup } from "./invalidBackup";
import { parseFile } from "./parseFile";

const BATCH = 500;

/** A backup that has passed every check. */
export interface Backup {
  appVersion: string;
  kinds: EventKind[];
  events: Omit<EventEntry, "type">[];
  readings: Omit<Reading, "type">[];
}

// The library's own messages quote the value, which may be a page of someone's notes.
const CHECKING: v.Config<v.BaseIssue<unknown>> = {
  abortEarly: true,
  message: ({ input, expected }) =>
    input === undefined ? "It is missing." : `It should be ${expected ?? "a whole number"}.`,
};

function refusalFor(place: string, [issue]: [v.BaseIssue<unknown>, ...unknown[]]) {
  const field = issue.path?.[0].key;
  return invalidBackup(`${place}${field ? `, “${field}”` : ""}: ${issue.message}`);
}

function isRepeat(seen: Set<string>, value: string): boolean {
  return seen.size === seen.add(value).size;
}

/** Checks the whole file and changes nothing. A refusal names the first thing that is wrong. */
export async function readBackup(file: PickedFile, progress: Progress): Promise<Backup> {
  const outline = v.safeParse(fileSchema, await parseFile(file), CHECKING);
  if (!outline.success) throw refusalFor("The file", outline.issues);
  const lists = outline.output;
  const total = lists.kinds.length + lists.events.length + lists.bloodPressure.length;
  const ids = new Set<string>();

  // Each checked record takes its raw one's place, so the two are never in memory together.
  async function check<T extends { id: string }>(
    noun: string,
    records: unknown[],
    schema: v.GenericSchema<unknown, T>,
    problemOf: (record: T) => string | undefined,
  ): Promise<T[]> {
    for (let index = 0; index < records.length; index++) {
      if (index % BATCH === 0) await progress(ids.size / total);
      const result = v.safeParse(schema, records[index], CHECKING);
      if (!result.success) throw refusalFor(`${noun} ${index + 1}`, result.issues);
      const problem = isRepeat(ids, result.output.id)
        ? "Its id is used twice."
        : problemOf(result.output);
      if (problem) throw invalidBackup(`${noun} ${index + 1}: ${problem}`);
      records[index] = result.output;
    }
    return records as T[];
  }

  const names = new Set<string>();
  const kinds = await check("Kind", lists.kinds, kindSchema, ({ name }) =>
    isRepeat(names, nameKey(name)) ? "Its name is used twice." : undefined,
  );
  const kindIds = new Set(ids);
  const events = await check(
    "Event",
    lists.events,
    eventSchema,
    ({ kindId, startAt, endAt, state }) => {
      if (!kindIds.has(kindId)) return "Its kind isn’t in the file.";
      return state === stateOf(endAt)
        ? timeOrderProblem(startAt, endAt)
        : "Its state doesn’t match its end.";
    },
  );
  const readings = await check(
    "Reading",
    lists.bloodPressure,
    readingSchema,
    ({ systolic, diastolic }) => pressureOrderProblem(systolic, diastolic),
  );
  return { appVersion: lists.appVersion, kinds, events, readings };
}
