import { max } from "d3-array";

import { builtInKinds } from "../data/builtInKinds";
import { NO_FLAGS } from "../data/flags";
import { nameKey } from "../data/kindNames";
import type { EventKind } from "../data/types";
import { BULK_PAGE } from "../db/repositories/entries";
import { insertEvents } from "../db/repositories/events";
import { emptyJournal } from "../db/repositories/journal";
import { insertKinds } from "../db/repositories/kinds";
import { insertReadings } from "../db/repositories/readings";
import type { Sql } from "../device/sql";
import { rewriteJournal } from "../store/writes/journal";
import { inGroupsOf } from "../utils/inGroupsOf";
import type { Progress } from "../utils/progress";
import type { Backup } from "./readBackup";

const RESTORED = { ...NO_FLAGS, restoredSinceBackup: true };

export function sizeOf({ events, readings }: Backup): number {
  return events.length + readings.length;
}

/** The built-in kinds whose id and name are both absent, placed after the rest. */
function missingBuiltIns(kinds: EventKind[]): EventKind[] {
  const taken = new Set(kinds.flatMap(({ id, name }) => [id, nameKey(name)]));
  const next = (max(kinds, (kind) => kind.sortOrder) ?? -1) + 1;
  return builtInKinds(Date.now())
    .filter(({ id, name }) => !taken.has(id) && !taken.has(nameKey(name)))
    .map((kind, index) => ({ ...kind, sortOrder: next + index }));
}

/** Replaces every kind and entry, or on any failure none. Settings stay as they are. */
export const restoreBackup = (backup: Backup, progress: Progress) =>
  rewriteJournal(async (sql) => {
    let done = 0;
    async function insertAll<T>(records: T[], insert: (sql: Sql, page: T[]) => Promise<void>) {
      for (const page of inGroupsOf(BULK_PAGE, records)) {
        await insert(sql, page);
        done += page.length;
        await progress(done / sizeOf(backup));
      }
    }

    await emptyJournal(sql);
    await insertKinds(sql, [...backup.kinds, ...missingBuiltIns(backup.kinds)]);
    await insertAll(backup.events, insertEvents);
    await insertAll(backup.readings, insertReadings);
  }, RESTORED);
