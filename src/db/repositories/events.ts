import type { EventEntry } from "../../data/types";
import type { Sql } from "../../device/sql";
import { defineTable } from "../table";

type EventRecord = Omit<EventEntry, "type">;

const events = defineTable<EventRecord>("events", [
  "id",
  "kindId",
  "startAt",
  "endAt",
  "severity",
  "notes",
  "utcOffsetMin",
  "createdAt",
  "updatedAt",
]);

const toEvent = (row: EventRecord): EventEntry => ({ type: "event", ...row });

export const EVENT_COLUMNS = events.columns;
export const insertEvents = events.insert;
export const deleteEvent = events.remove;

export async function updateEvent(sql: Sql, id: string, fields: Partial<EventRecord>) {
  const row = await events.update(sql, id, fields);
  return row && toEvent(row);
}

export async function readRunningEvents(sql: Sql): Promise<EventEntry[]> {
  const rows = await sql.query<EventRecord>(
    `SELECT ${events.columnList} FROM events WHERE endAt IS NULL ORDER BY startAt, id`,
  );
  return rows.map(toEvent);
}
