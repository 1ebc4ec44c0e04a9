import type { Reading } from "../../data/types";
import type { Sql } from "../../device/sql";
import { defineTable } from "../table";

type ReadingRecord = Omit<Reading, "type">;

const readings = defineTable<ReadingRecord>("readings", [
  "id",
  "measuredAt",
  "systolic",
  "diastolic",
  "pulse",
  "arm",
  "position",
  "notes",
  "utcOffsetMin",
  "createdAt",
  "updatedAt",
]);

export const READING_COLUMNS = readings.columns;
export const insertReadings = readings.insert;
export const deleteReading = readings.remove;

export async function updateReading(
  sql: Sql,
  id: string,
  fields: Partial<ReadingRecord>,
): Promise<Reading | undefined> {
  const row = await readings.update(sql, id, fields);
  return row && { type: "reading", ...row };
}
