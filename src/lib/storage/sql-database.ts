export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlDatabase {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, if it has any. */
  executeQuery<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
