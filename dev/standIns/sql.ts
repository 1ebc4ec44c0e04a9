import { openDatabase } from "../../src/device/expo/sql";
import type { SqlConnection } from "../../src/device/sql";
import { Refusal } from "../../src/utils/refusal";
import { setSwitches, switches } from "../switches";

let claimed = false;

/** A browser lets one tab at a time open the database. The lock is held until this tab closes. */
function tryClaim(): Promise<boolean> {
  return new Promise((resolve) => {
    void navigator.locks.request("journal", { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    });
  });
}

async function claimJournal() {
  if (await tryClaim()) return;
  // A tab that is closing or reloading gets a moment to let go.
  await new Promise((resolve) => setTimeout(resolve, 1000));
  if (!(await tryClaim()))
    throw new Refusal("The preview is open in another tab, which must be closed first.");
}

function failIfAsked(statement: string) {
  if (!switches.get().failNextWrite || !/^\s*(INSERT|UPDATE|DELETE)/.test(statement)) return;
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
