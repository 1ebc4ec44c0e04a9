type SqlValue = string | number | null;

/** Values for a statement's `$name` parameters, keyed with the `$`. */
export type SqlParams = Record<`$${string}`, SqlValue>;

export interface Sql {
  /** Runs one statement to its end and gives its rows, if it has any. */
  query<Row>(statement: string, params?: SqlParams): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  /** Runs statements that take no parameters. */
  exec(script: string): Promise<void>;
}
