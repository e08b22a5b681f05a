export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Callers run one statement at a time. */
export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}
