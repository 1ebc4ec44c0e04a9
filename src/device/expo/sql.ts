import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "../sql";

export async function openDatabase(name = "journal.db"): Promise<SqlConnection> {
  // On Android a shared connection can be freed under a handle that is still in use.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    exec: (script) => database.execAsync(script),
    query: (statement, params = {}) => database.getAllAsync(statement, params),
  };
}
