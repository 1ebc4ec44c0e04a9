// Events and readings read together, as one list.
import { timeOf } from "../../data/entry";
import type { Entry, EntryFilter, EventEntry, Instant, Reading } from "../../data/types";
import type { Sql } from "../../device/sql";
import { type EntrySource, entrySources, rowsOf } from "../entrySources";

type MixedRow = { at: Instant } & Omit<EventEntry, "type" | "startAt"> &
  Omit<Reading, "type" | "measuredAt">;

const SHARED_COLUMNS = "id, utcOffsetMin, createdAt, updatedAt";
const OWN_COLUMNS = {
  events: `kindId, endAt, severity,
    NULL AS systolic, NULL AS diastolic, NULL AS pulse, NULL AS arm, NULL AS position`,
  readings: `NULL AS kindId, NULL AS endAt, NULL AS severity,
    systolic, diastolic, pulse, arm, position`,
};

function selectEntries(sources: EntrySource[], notes = true): string {
  return sources
    .map((source) => {
      const columns = `${source.time} AS at, ${SHARED_COLUMNS}, ${OWN_COLUMNS[source.table]}`;
      return `SELECT ${columns}, ${notes ? "notes" : "'' AS notes"} ${rowsOf(source)}`;
    })
    .join(" UNION ALL ");
}

function toEntry(row: MixedRow): Entry {
  const { at, id, notes, utcOffsetMin, createdAt, updatedAt } = row;
  if (row.kindId) {
    const { kindId, endAt, severity } = row;
    return {
      type: "event",
      id,
      kindId,
      startAt: at,
      endAt,
      severity,
      notes,
      utcOffsetMin,
      createdAt,
      updatedAt,
    };
  }
  const { systolic, diastolic, pulse, arm, position } = row;
  return {
    type: "reading",
    id,
    measuredAt: at,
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

interface PageRequest {
  order: "newest" | "oldest";
  limit: number;
  /** The last entry of the page before. */
  after?: Entry;
  /** False leaves every note empty, unread. */
  notes?: boolean;
}

/** Narrows a source to what follows the cursor, so that its index seeks there at once. */
function pastCursor(source: EntrySource, order: PageRequest["order"]): EntrySource {
  const [lower, upper] = source.bounds;
  const newest = order === "newest";
  return {
    ...source,
    bounds: newest ? [lower, `min(${upper}, $at + 1)`] : [`max(${lower}, $at)`, upper],
    conditions: [`(${source.time} <> $at OR id ${newest ? "<" : ">"} $id)`, ...source.conditions],
  };
}

export async function readEntryPage(
  sql: Sql,
  filter: EntryFilter,
  { order, limit, after, notes }: PageRequest,
): Promise<Entry[]> {
  const { sources, params } = entrySources(filter);
  const direction = order === "newest" ? "DESC" : "ASC";
  const rows = await sql.query<MixedRow>(
    `${selectEntries(after ? sources.map((source) => pastCursor(source, order)) : sources, notes)}
     ORDER BY at ${direction}, id ${direction} LIMIT $limit`,
    { ...params, ...(after && { $at: timeOf(after), $id: after.id }), $limit: limit },
  );
  return rows.map(toEntry);
}

/** Null when there is no such entry, or the filter leaves it out. */
export async function readEntry(sql: Sql, id: string, filter: EntryFilter = {}) {
  const { sources, params } = entrySources(filter);
  const byId = sources.map((source) => ({
    ...source,
    from: source.table,
    conditions: ["id = $id", ...source.conditions],
  }));
  const [row] = await sql.query<MixedRow>(selectEntries(byId), { ...params, $id: id });
  return row ? toEntry(row) : null;
}

export async function countEntries(sql: Sql, filter: EntryFilter = {}): Promise<number> {
  const { sources, params } = entrySources(filter);
  const counts = sources.map((source) => `(SELECT count(*) ${rowsOf(source)})`);
  const [row] = await sql.query<{ count: number }>(`SELECT ${counts.join(" + ")} AS count`, params);
  return row!.count;
}

/** The oldest or the newest entry that a filter holds. */
export async function readEdgeEntry(
  sql: Sql,
  order: PageRequest["order"],
  filter: EntryFilter = {},
) {
  const [entry] = await readEntryPage(sql, filter, { order, limit: 1 });
  return entry ?? null;
}

/** Few enough rows to keep memory flat and the screen alive, enough to keep native calls rare. */
export const BULK_PAGE = 2000;

/** Hands every entry of a filter to `take`, a page at a time, oldest first. */
export async function scanEntries(
  sql: Sql,
  filter: EntryFilter,
  { notes }: Pick<PageRequest, "notes">,
  take: (page: Entry[], soFar: number) => void | Promise<void>,
): Promise<void> {
  let page: Entry[] = [];
  let soFar = 0;
  do {
    page = await readEntryPage(sql, filter, {
      order: "oldest",
      limit: BULK_PAGE,
      after: page.at(-1),
      notes,
    });
    soFar += page.length;
    if (page.length > 0) await take(page, soFar);
  } while (page.length === BULK_PAGE);
}

export async function countChangedSince(sql: Sql, since: Instant): Promise<number> {
  const [row] = await sql.query<{ count: number }>(
    `SELECT (SELECT count(*) FROM events WHERE updatedAt > $since)
          + (SELECT count(*) FROM readings WHERE updatedAt > $since) AS count`,
    { $since: since },
  );
  return row!.count;
}
