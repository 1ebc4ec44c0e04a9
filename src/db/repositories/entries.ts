// Events and readings read together, as one list.
import { timeOf } from "../../data/entry";
import type { Entry, EntryFilter, Instant } from "../../data/types";
import type { Sql, SqlParams } from "../../device/sql";
import { type EntrySource, entrySources, rowsOf } from "../entrySources";
import { EVENT_COLUMNS } from "./events";
import { READING_COLUMNS } from "./readings";

const SHAPES = {
  events: { type: "event", columns: EVENT_COLUMNS },
  readings: { type: "reading", columns: READING_COLUMNS },
};

function entryJson({ table }: EntrySource, notes: boolean): string {
  const { type, columns } = SHAPES[table];
  const fields = columns.map(
    (column) => `'${column}', ${column === "notes" && !notes ? "''" : column}`,
  );
  return `json_object('type', '${type}', ${fields.join(", ")})`;
}

/** SQLite writes the entries as one JSON text, which crosses to JavaScript far faster than rows do. */
async function selectEntries(
  sql: Sql,
  sources: EntrySource[],
  params: SqlParams,
  { order, limit, notes = true }: Omit<PageRequest, "after">,
): Promise<Entry[]> {
  const inOrder = order === "newest" ? "ORDER BY at DESC, id DESC" : "ORDER BY at, id";
  const selects = sources.map(
    (source) =>
      `SELECT ${source.time} AS at, id, ${entryJson(source, notes)} AS json ${rowsOf(source)}`,
  );
  const [row] = await sql.query<{ list: string | null }>(
    `SELECT group_concat(json ${inOrder}) AS list
     FROM (${selects.join(" UNION ALL ")} ${inOrder} LIMIT $limit)`,
    { ...params, $limit: limit },
  );
  return JSON.parse(`[${row!.list ?? ""}]`);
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

export function readEntryPage(
  sql: Sql,
  filter: EntryFilter,
  { after, ...page }: PageRequest,
): Promise<Entry[]> {
  const { sources, params } = entrySources(filter);
  if (!after) return selectEntries(sql, sources, params, page);
  const remaining = sources.map((source) => pastCursor(source, page.order));
  return selectEntries(sql, remaining, { ...params, $at: timeOf(after), $id: after.id }, page);
}

/** Null when there is no such entry, or the filter leaves it out. */
export async function readEntry(sql: Sql, id: string, filter: EntryFilter = {}) {
  const { sources, params } = entrySources(filter);
  const byId = sources.map((source) => ({
    ...source,
    from: source.table,
    conditions: ["id = $id", ...source.conditions],
  }));
  const [entry] = await selectEntries(
    sql,
    byId,
    { ...params, $id: id },
    { order: "oldest", limit: 1 },
  );
  return entry ?? null;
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
