import type { Settings } from "../../data/types";
import type { Sql } from "../../device/sql";
import { defineTable, type Stored } from "../table";

const ONLY_ROW = 1;

type SettingsRecord = Settings & { id: number };

const settings = defineTable<SettingsRecord>("settings", [
  "id",
  "clock24h",
  "appearance",
  "backupReminder",
  "lastBackupAt",
  "lastExportRange",
]);

function toSettings({ id: _, ...row }: Stored<SettingsRecord>): Settings {
  return { ...row, clock24h: row.clock24h === 1 };
}

export function insertDefaultSettings(sql: Sql, clock24h: boolean): Promise<void> {
  return settings.insert(sql, [
    {
      id: ONLY_ROW,
      clock24h,
      appearance: "system",
      backupReminder: "off",
      lastBackupAt: null,
      lastExportRange: null,
    },
  ]);
}

export async function readSettings(sql: Sql): Promise<Settings> {
  const [row] = await sql.query<Stored<SettingsRecord>>(
    `SELECT ${settings.columnList} FROM settings WHERE id = ${ONLY_ROW}`,
  );
  return toSettings(row!);
}

export async function updateSettings(sql: Sql, fields: Partial<Settings>): Promise<Settings> {
  return toSettings((await settings.update(sql, ONLY_ROW, fields))!);
}
