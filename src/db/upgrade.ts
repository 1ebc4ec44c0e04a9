import type { Sql } from "../device/sql";
import { Refusal } from "../utils/refusal";
import type { Database } from "./database";
import { SCHEMA_STEPS } from "./schema";

/** Brings the database to today's schema. The steps, a new one's seed and the version commit as one. */
export function upgradeSchema(
  db: Database,
  seed: (sql: Sql) => Promise<void>,
  steps = SCHEMA_STEPS,
): Promise<void> {
  return db.transaction(async (sql) => {
    const [header] = await sql.query<{ user_version: number }>("PRAGMA user_version");
    const version = header!.user_version;
    if (version === steps.length) return;
    if (version > steps.length) {
      throw new Refusal("It was saved by a newer version of Ebbnote. Update the app to open it.");
    }
    for (const step of steps.slice(version)) await sql.exec(step);
    if (version === 0) await seed(sql);
    await sql.exec(`PRAGMA user_version = ${steps.length}`);
  });
}
