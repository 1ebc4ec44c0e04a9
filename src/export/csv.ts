import dayjs from "dayjs";
import Papa from "papaparse";

import { MINUTE } from "../constants/time";
import type { Entry, Instant } from "../data/types";

const COLUMNS = [
  "type",
  "kind",
  "start_iso",
  "end_iso",
  "duration_min",
  "severity",
  "systolic",
  "diastolic",
  "pulse",
  "arm",
  "position",
  "notes",
] as const;

type CsvRecord = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

const NEWLINE = "\r\n";
const DIALECT = {
  columns: [...COLUMNS],
  header: false,
  newline: NEWLINE,
  quotes: COLUMNS.map((column) => column === "notes"),
  escapeFormulae: /^[=+\-@\t\r]/,
};

/** Excel reads a file as UTF-8 only if it begins with a byte order mark. */
export const CSV_HEADER = Papa.BYTE_ORDER_MARK + Papa.unparse([[...COLUMNS]]) + NEWLINE;

const offsetTexts: Record<number, string> = {};

/** 2026-11-01T01:06:00-06:00. Formatting each by pattern would be half the work of an export. */
function localIso(at: Instant): string {
  const time = dayjs(at);
  const offset = time.utcOffset();
  const wallClock = new Date(at + offset * MINUTE).toISOString().slice(0, 19);
  return wallClock + (offsetTexts[offset] ??= time.format("Z"));
}

function toRecord(entry: Entry, kindNames: Map<string, string>): CsvRecord {
  if (entry.type === "reading") {
    const { measuredAt, systolic, diastolic, pulse, arm, position, notes } = entry;
    return {
      type: "blood_pressure",
      start_iso: localIso(measuredAt),
      systolic,
      diastolic,
      pulse,
      arm,
      position,
      notes,
    };
  }
  const { kindId, startAt, endAt, severity, notes } = entry;
  return {
    type: "event",
    kind: kindNames.get(kindId),
    start_iso: localIso(startAt),
    end_iso: endAt === null ? null : localIso(endAt),
    duration_min: endAt === null ? null : Math.round(((endAt - startAt) * 100) / MINUTE) / 100,
    severity,
    notes,
  };
}

export function csvLines(entries: Entry[], kindNames: Map<string, string>): string {
  const records = entries.map((entry) => toRecord(entry, kindNames));
  return Papa.unparse(records, DIALECT) + NEWLINE;
}
