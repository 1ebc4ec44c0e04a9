import { nameKey } from "../../data/kindNames";
import type { EventKind } from "../../data/types";
import type { Sql } from "../../device/sql";
import { defineTable, type Stored } from "../table";

type KeyedKind = EventKind & { nameKey: string };

const kinds = defineTable<KeyedKind>("kinds", [
  "id",
  "name",
  "nameKey",
  "color",
  "builtIn",
  "isQuick",
  "isTimed",
  "asksSeverity",
  "sortOrder",
  "archived",
  "createdAt",
]);

function toKind({ nameKey: _, ...row }: Stored<KeyedKind>): EventKind {
  return {
    ...row,
    builtIn: row.builtIn === 1,
    isQuick: row.isQuick === 1,
    isTimed: row.isTimed === 1,
    asksSeverity: row.asksSeverity === 1,
    archived: row.archived === 1,
  };
}

export async function readKinds(sql: Sql): Promise<EventKind[]> {
  const rows = await sql.query<Stored<KeyedKind>>(
    `SELECT ${kinds.columnList} FROM kinds ORDER BY sortOrder, id`,
  );
  return rows.map(toKind);
}

export function insertKinds(sql: Sql, added: readonly EventKind[]): Promise<void> {
  return kinds.insert(
    sql,
    added.map((kind) => ({ ...kind, nameKey: nameKey(kind.name) })),
  );
}

export async function updateKind(sql: Sql, id: string, fields: Partial<EventKind>): Promise<void> {
  await kinds.update(sql, id, { ...fields, nameKey: fields.name && nameKey(fields.name) });
}

export async function orderKinds(sql: Sql, ids: string[]): Promise<void> {
  await sql.query(
    `UPDATE kinds SET sortOrder = place.key FROM json_each($ids) AS place
     WHERE kinds.id = place.value`,
    { $ids: JSON.stringify(ids) },
  );
}

/** The foreign key refuses a kind that is in use. */
export const deleteKind = kinds.remove;

export async function countKindUses(sql: Sql, id: string): Promise<number> {
  const [row] = await sql.query<{ count: number }>(
    "SELECT count(*) AS count FROM events WHERE kindId = $id",
    { $id: id },
  );
  return row!.count;
}
