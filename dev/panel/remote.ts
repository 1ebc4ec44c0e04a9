import { readBackup } from "../../src/backup/readBackup";
import { restoreBackup } from "../../src/backup/restoreBackup";
import { openDatabase } from "../../src/device/expo/sql";
import type { Store } from "../../src/store/store";
import { browser } from "../standIns/browser";
import { setSwitches, switches } from "../switches";

const unwatched = async () => {};

/** Replaces the journal with a backup's text, by the same way as Restore. */
export async function loadJournal(dispatch: Store["dispatch"], text: string) {
  const bytes = new TextEncoder().encode(text);
  const file = { size: bytes.length, bytes: async () => bytes, release: unwatched };
  await dispatch(restoreBackup(await readBackup(file, unwatched), unwatched));
}

/** Gives the browser tests and the benchmark the panel's controls, as `window.preview`. */
export function exposeRemote(dispatch: Store["dispatch"]) {
  const load = (text: string) => loadJournal(dispatch, text);
  Object.assign(window, {
    preview: { load, switches, setSwitches, openDatabase, device: browser },
  });
}
