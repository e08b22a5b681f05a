export type SqlValue = string | number | null | Uint8Array;

export interface SqlStatement {
  sql: string;
  parameters: SqlValue[];
}

/** The writes of a transaction, and the value that it returns when they are committed. */
export interface SqlBatch<T> {
  statements: SqlStatement[];
  result: T;
}

/** One SQLite connection. Callers run one statement at a time. */
export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs statements that return no rows, in order, and stops at the first that fails. */
  executeStatements(statements: SqlStatement[]): Promise<void>;
  /** Runs statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}
