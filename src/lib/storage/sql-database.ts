export type SqlValue = string | number | null;

/** One SQLite connection. Calls must not overlap. */
export interface SqlDatabase {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, if it has any. `sql` may stay prepared, so values go in `parameters`. */
  executeQuery<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
