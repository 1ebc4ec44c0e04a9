import type { Sql } from "../device/sql";

/** A record as SQLite gives it back, with 0 and 1 for its booleans. */
export type Stored<T> = { [Field in keyof T]: T[Field] extends boolean ? number : T[Field] };

/**
 * The writes that every table needs. Columns are named as their fields. Values travel as one
 * JSON parameter, so a thousand rows cost one call and iOS can't turn integers into doubles.
 */
export function defineTable<T extends { id: string | number }>(
  name: string,
  columns: readonly (keyof T & string)[],
) {
  const columnList = columns.join(", ");
  const insertion = `INSERT INTO ${name} (${columnList})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join(", ")} FROM json_each($rows)`;

  return {
    columns,
    columnList,

    async insert(sql: Sql, records: readonly T[]): Promise<void> {
      const rows = records.map((record) => columns.map((column) => record[column]));
      await sql.query(insertion, { $rows: JSON.stringify(rows) });
    },

    /** Writes only the fields given. Gives the row as it now stands, if there is one. */
    async update(sql: Sql, id: T["id"], fields: Partial<T>): Promise<Stored<T> | undefined> {
      const assignments = columns
        .filter((column) => fields[column] !== undefined)
        .map((column) => `${column} = $fields ->> '${column}'`);
      const [row] = await sql.query<Stored<T>>(
        `UPDATE ${name} SET ${assignments.join(", ")} WHERE id = $id RETURNING ${columnList}`,
        { $id: id, $fields: JSON.stringify(fields) },
      );
      return row;
    },

    async remove(sql: Sql, id: T["id"]): Promise<void> {
      await sql.query(`DELETE FROM ${name} WHERE id = $id`, { $id: id });
    },
  };
}
