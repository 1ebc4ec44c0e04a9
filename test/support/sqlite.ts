import BetterSqlite from "better-sqlite3";

/**
 * Real SQLite behind the app's SQL interface. `before` sees each statement first, and can throw
 * to make it fail.
 */
export function openSqlite(path = ":memory:") {
  const raw = new BetterSqlite(path);
  // As on a phone, where the app must turn it on.
  raw.pragma("foreign_keys = OFF");

  const connection = {
    raw,
    before: (_statement, _params?) => {},
    async exec(script) {
      for (const statement of script.split(";").filter((part) => part.trim())) {
        connection.before(statement);
        raw.exec(statement);
      }
    },
    async query(statement, params = {}) {
      connection.before(statement, params);
      const prepared = raw.prepare(statement);
      if (prepared.reader) return prepared.all(bindings(params));
      prepared.run(bindings(params));
      return [];
    },
  };
  return connection;
}

export function bindings(params) {
  return Object.fromEntries(Object.entries(params).map(([name, value]) => [name.slice(1), value]));
}

/** Makes the nth statement from now fail. Gives a function that says whether that many have run. */
export function failOnce(connection, nth = 1) {
  let count = 0;
  connection.before = () => {
    if (++count === nth) throw new Error("disk I/O error");
  };
  return () => count >= nth;
}
