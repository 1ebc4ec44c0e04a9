// Writes that concern the journal as a whole.
import { builtInKinds } from "../../data/builtInKinds";
import type { Sql, SqlConnection } from "../../device/sql";
import { insertKinds } from "./kinds";
import { insertDefaultSettings } from "./settings";

export async function seedJournal(sql: Sql, clock24h: boolean): Promise<void> {
  await insertKinds(sql, builtInKinds(Date.now()));
  await insertDefaultSettings(sql, clock24h);
}

/** Removes every entry and kind, and keeps the settings. */
export function emptyJournal(sql: SqlConnection): Promise<void> {
  return sql.exec("DELETE FROM events; DELETE FROM readings; DELETE FROM kinds");
}

/** Leaves the journal as on first launch. */
export async function eraseJournal(sql: SqlConnection, clock24h: boolean): Promise<void> {
  await emptyJournal(sql);
  await sql.exec("DELETE FROM settings");
  await seedJournal(sql, clock24h);
}

/**
 * Writes the file anew. `secure_delete` overwrites a deleted row, but not the stray copy that SQLite
 * now and then leaves in a page's free space when it moves one.
 */
export async function scrubFile(sql: Sql): Promise<void> {
  await sql.query("VACUUM");
}
