import { BLOOD_PRESSURE } from "../data/entry";
import type { EntryFilter } from "../data/types";
import type { SqlParams } from "../device/sql";

/** One run of an index that holds some of a filter's entries. */
export interface EntrySource {
  table: "events" | "readings";
  /** The column that an entry is listed under. */
  time: "startAt" | "measuredAt";
  /** The table with the index to walk, for a FROM clause. */
  from: string;
  /** SQL for the earliest time (included) and the latest (not included). */
  bounds: [lower: string, upper: string];
  conditions: string[];
}

const ENDLESS = Number.MAX_SAFE_INTEGER;
// Spelled as in the longEvents index, or SQLite would not use it.
const LONG = "86400000";

// An event that began over a day before the span must be long or running to reach into it.
// Those have indexes of their own, so no read walks the whole past.
function eventSources({ from, topicIds, minSeverity, hideRunning }: EntryFilter): EntrySource[] {
  const chosen: string[] = [];
  if (hideRunning) chosen.push("endAt IS NOT NULL");
  if (topicIds) chosen.push("kindId IN (SELECT value FROM json_each($topicIds))");
  if (minSeverity) chosen.push("severity >= $minSeverity");

  const source = (index: string, bounds: EntrySource["bounds"], overlap: string): EntrySource => ({
    table: "events",
    time: "startAt",
    from: `events INDEXED BY ${index}`,
    bounds,
    conditions: [overlap, ...chosen],
  });
  const dayBefore = `$from - ${LONG}`;
  const near = source(
    "eventsByTime",
    [dayBefore, "$to"],
    "(startAt >= $from OR endAt > $from OR endAt IS NULL)",
  );
  if (from === undefined) return [near];
  return [
    near,
    source("longEvents", [`-${ENDLESS}`, dayBefore], `endAt - startAt > ${LONG} AND endAt > $from`),
    source("runningEvents", [`-${ENDLESS}`, dayBefore], "endAt IS NULL"),
  ];
}

const READINGS: EntrySource = {
  table: "readings",
  time: "measuredAt",
  from: "readings INDEXED BY readingsByTime",
  bounds: ["$from", "$to"],
  conditions: [],
};

/**
 * The one place that says which entries a filter holds: the rows of these sources, no two of
 * which share a row. An event is in a span if it overlaps it.
 */
export function entrySources(filter: EntryFilter): { sources: EntrySource[]; params: SqlParams } {
  const { from = -ENDLESS, to = ENDLESS, topicIds, minSeverity } = filter;
  const span = { $from: from, $to: to };
  const hasReadings = !minSeverity && (topicIds?.includes(BLOOD_PRESSURE.id) ?? true);
  if (hasReadings && topicIds?.length === 1) return { sources: [READINGS], params: span };
  return {
    sources: [...eventSources(filter), ...(hasReadings ? [READINGS] : [])],
    params: {
      ...span,
      ...(topicIds && { $topicIds: JSON.stringify(topicIds) }),
      ...(minSeverity && { $minSeverity: minSeverity }),
    },
  };
}

/** A source's FROM and WHERE clauses. */
export function rowsOf({ from, time, bounds: [lower, upper], conditions }: EntrySource): string {
  const all = [`${time} >= ${lower}`, `${time} < ${upper}`, ...conditions];
  return `FROM ${from} WHERE ${all.join(" AND ")}`;
}
