import { Mutex } from "async-mutex";

import type { Sql, SqlConnection } from "../device/sql";

export interface Database extends Sql {
  /** Runs `work` alone, and keeps all of it or none. Inside it, query through `sql` only. */
  transaction<T>(work: (sql: SqlConnection) => Promise<T>): Promise<T>;
}

// The rollback journal is kept over WAL, whose log holds deleted text until a checkpoint.
export const PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;
  PRAGMA busy_timeout = 5000;`;

/** One connection, opened at first use, that serves one caller at a time in the order of asking. */
export function createDatabase(connect: () => Promise<SqlConnection>): Database {
  const queue = new Mutex();
  let connection: SqlConnection | undefined;
  let configured = false;

  function inTurn<T>(work: (sql: SqlConnection) => Promise<T>): Promise<T> {
    return queue.runExclusive(async () => {
      connection ??= await connect();
      if (!configured) await connection.exec(PRAGMAS);
      configured = true;
      return work(connection);
    });
  }

  return {
    query: (statement, params) => inTurn((sql) => sql.query(statement, params)),
    transaction: (work) =>
      inTurn(async (sql) => {
        await sql.exec("BEGIN");
        try {
          const result = await work(sql);
          await sql.exec("COMMIT");
          return result;
        } catch (error) {
          // After some faults SQLite has rolled back already. The first error is the one to tell.
          await sql.exec("ROLLBACK").catch(() => {});
          throw error;
        }
      }),
  };
}
