import { type Flags, NO_FLAGS, parseFlags } from "../../data/flags";
import { readRunningEvents } from "../../db/repositories/events";
import { eraseJournal, seedJournal, scrubFile } from "../../db/repositories/journal";
import { readKinds } from "../../db/repositories/kinds";
import { readSettings } from "../../db/repositories/settings";
import { upgradeSchema } from "../../db/upgrade";
import type { SqlConnection } from "../../device/sql";
import { explain } from "../../utils/refusal";
import { journalOpened } from "../changes";
import { flagsSet } from "../slices/flags";
import { openingFailed } from "../slices/journal";
import type { Thunk } from "../store";

/** Never rejects: a journal that won't open is left as it is, and the cause is shown. */
export const openJournal =
  (newFlags?: Flags): Thunk =>
  async (dispatch, _, { db, device }) => {
    try {
      await upgradeSchema(db, (sql) => seedJournal(sql, device.locale().uses24HourClock));
      const [kinds, settings, running, flags] = await Promise.all([
        readKinds(db),
        readSettings(db),
        readRunningEvents(db),
        newFlags ?? device.flagStorage.read().then(parseFlags, () => NO_FLAGS),
      ]);
      dispatch(journalOpened({ kinds, settings, running, flags }));
    } catch (error) {
      // Opening binds no journal text, so SQLite's own words are safe to show.
      dispatch(
        openingFailed(explain(error, `The database reported “${(error as Error).message}”.`)),
      );
    }
  };

/** Changes the whole journal in one transaction, then starts the app's state over from it. */
export const rewriteJournal =
  (rewrite: (sql: SqlConnection) => Promise<void>, flags = NO_FLAGS): Thunk =>
  async (dispatch, _, { db }) => {
    await db.transaction(rewrite);
    // Saved now, in case the journal then fails to open.
    dispatch(flagsSet(flags));
    await dispatch(openJournal(flags));
  };

export const eraseEverything =
  (): Thunk =>
  async (dispatch, _, { db, device }) => {
    // First, so that "erased" is never said while a copy is left in the cache.
    await device.files.sweep(Infinity);
    await dispatch(rewriteJournal((sql) => eraseJournal(sql, device.locale().uses24HourClock)));
    // Whole tables are overwritten already, and the next launch cancels a reminder that is left over.
    await Promise.allSettled([scrubFile(db), device.reminders.schedule("off")]);
  };
