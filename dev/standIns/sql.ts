import { openDatabase } from "../../src/device/expo/sql";
import type { SqlConnection } from "../../src/device/sql";
import { Refusal } from "../../src/utils/refusal";
import { setSwitches, switches } from "../switches";

let claimed = false;

/** A browser lets one tab at a time open the database. A tab that is reloading gets a moment to let go. */
function claimJournal(): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdUntilClosed = () => new Promise(() => resolve());
    navigator.locks
      .request("journal", { signal: AbortSignal.timeout(1500) }, holdUntilClosed)
      .catch(() =>
        reject(new Refusal("The preview is open in another tab. Close that tab first.")),
      );
  });
}

function failIfAsked(statement: string) {
  if (!switches.current.failNextWrite || !/^\s*(INSERT|UPDATE|DELETE)/.test(statement)) return;
  setSwitches({ failNextWrite: false });
  throw new Error("database or disk is full");
}

/** Real SQLite, which the panel can make fail. */
export async function openPreviewDatabase(): Promise<SqlConnection> {
  if (!claimed) await claimJournal();
  claimed = true;
  const connection = await openDatabase();
  return {
    async exec(script) {
      failIfAsked(script);
      return connection.exec(script);
    },
    async query(statement, params) {
      failIfAsked(statement);
      return connection.query(statement, params);
    },
  };
}
