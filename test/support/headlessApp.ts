import { createBackup } from "../../src/backup/createBackup";
import { readBackup } from "../../src/backup/readBackup";
import { restoreBackup } from "../../src/backup/restoreBackup";
import { scanEntries } from "../../src/db/repositories/entries";
import { readSummary } from "../../src/db/repositories/summaries";
import { exportJournal } from "../../src/export/exportJournal";
import { createStore } from "../../src/store/store";
import { openJournal } from "../../src/store/writes/journal";
import { quickEntry } from "../../src/store/writes/timing";
import { createTestDevice } from "./testDevice";

export const unwatched = async () => {};

/** A picked file with these bytes, this text, or this object as JSON. */
export function fileOf(contents) {
  const isRaw = typeof contents === "string" || contents instanceof Uint8Array;
  const bytes = Buffer.from(isRaw ? contents : JSON.stringify(contents));
  return { size: bytes.length, bytes: async () => bytes, release: unwatched };
}

/** Everything but the screens. Launching again with the same device is a relaunch. */
export async function launch(device = createTestDevice()) {
  const { dispatch, getState } = createStore(device);
  await dispatch(openJournal());
  const db = await dispatch(async (_, __, services) => services.db);
  const withText = (file) => ({ ...file, text: device.seen.cache.get(file.uri) });

  const app = {
    device,
    db,
    dispatch,
    state: getState,
    kind: (name) => getState().journal.kinds.find((kind) => kind.name === name),
    running: () => getState().timers.running,
    async tap(name) {
      await dispatch(quickEntry(app.kind(name)));
      return getState().undo;
    },
    async entries(filter = {}) {
      const all = [];
      await scanEntries(db, filter, { notes: true }, (page) => void all.push(...page));
      return all;
    },
    async restore(contents, progress = unwatched) {
      await dispatch(restoreBackup(await readBackup(fileOf(contents), unwatched), progress));
      return app;
    },
    backUp: async (progress = unwatched) => withText((await dispatch(createBackup(progress))).file),
    export: async (format, selection, { notes = true, progress = unwatched } = {}) =>
      withText(await dispatch(exportJournal({ format, selection, notes }, progress))),
    summary: (selection) => readSummary(db, selection, Date.now(), unwatched),
    /** Every row as SQLite holds it, read without the app's code. */
    dump: () =>
      ["kinds", "events", "readings", "settings"].map((table) =>
        device.sqlite.raw.prepare(`SELECT * FROM ${table} ORDER BY id`).all(),
      ),
  };
  return app;
}

export async function launchWith(journal) {
  return (await launch()).restore(journal);
}
