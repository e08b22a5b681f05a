import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlBatch, SqlDriver, SqlValue } from '../types/sql';
import { migrateDatabase } from './migrate';
import { commitStatements, runInTransaction } from './transaction';

/** Drizzle's own transactions would let concurrent queries join them. Use runTransaction. */
export type Database = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export interface DatabaseConnection {
  database: Database;
  /** Inside callback, use only its arguments: `database` waits for the transaction to end. */
  runTransaction<T>(callback: (transaction: Database, driver: SqlDriver) => Promise<T>): Promise<T>;
  /** Holds the connection for statements that cannot run in a transaction, such as VACUUM and ATTACH. */
  runExclusive<T>(callback: (driver: SqlDriver) => Promise<T>): Promise<T>;
  /** Holds the connection while buildBatch reads from reader, and then commits its statements as one transaction. */
  commitBatch<T>(buildBatch: (reader: Database) => Promise<SqlBatch<T>>): Promise<T>;
  /** Resolves when all work but commitBatch that is now queued has ended. An import calls it, so that queued queries run first. */
  waitForQueries(): Promise<void>;
  /** Copies the WAL into the database file after CHECKPOINT_DELAY_MS. */
  scheduleCheckpoint(): void;
  closeDatabase(): Promise<void>;
}

/** Long enough for the screens to query again after a write. */
export const CHECKPOINT_DELAY_MS = 1000;

const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // A commit survives a power loss. It is the phone's default, and not that of every SQLite build.
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
  // Android gives SQLite no directory for temporary files.
  'PRAGMA temp_store = MEMORY',
  // In KiB. The phone's default of 2 MB is smaller than the map's index.
  'PRAGMA cache_size = -16000',
  // In bytes. Without it the WAL file keeps the size of the largest transaction.
  'PRAGMA journal_size_limit = 67108864',
].join(';');

function createDatabase(execute: SqlDriver['execute']): Database {
  return drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await execute(sql, parameters);
      // For method "get", drizzle expects the first row, or undefined, in place of the array of rows.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

/** Migrates the database behind driver. On failure it closes driver, and the file is unchanged. */
export async function connectDatabase(driver: SqlDriver): Promise<DatabaseConnection> {
  try {
    // Fewer descriptions overflow a larger page, which makes imports faster. It affects only a new file.
    await driver.executeScript('PRAGMA page_size = 16384');
    await migrateDatabase(driver);
    await driver.executeScript(CONNECTION_PRAGMAS);
  } catch (error) {
    await driver.close();
    throw error;
  }

  const mutex = new Mutex();
  let checkpointTimer: ReturnType<typeof setTimeout> | undefined;
  let lastQueryEnd = Promise.resolve();
  function enqueue<T>(callback: () => Promise<T>): Promise<T> {
    const result = mutex.runExclusive(callback);
    lastQueryEnd = Promise.allSettled([result]).then(() => undefined);
    return result;
  }

  const transaction = createDatabase((sql, parameters) => driver.execute(sql, parameters));
  return {
    database: createDatabase((sql, parameters) => enqueue(() => driver.execute(sql, parameters))),
    runTransaction: (callback) =>
      enqueue(() => runInTransaction(driver, () => callback(transaction, driver))),
    runExclusive: (callback) => enqueue(() => callback(driver)),
    commitBatch: (buildBatch) =>
      mutex.runExclusive(async () => {
        const { statements, result } = await buildBatch(transaction);
        await commitStatements(driver, statements);
        return result;
      }),
    waitForQueries: () => lastQueryEnd,
    scheduleCheckpoint() {
      clearTimeout(checkpointTimer);
      checkpointTimer = setTimeout(() => {
        // A failed checkpoint loses nothing, and SQLite repeats it after a later commit.
        enqueue(() => driver.executeScript('PRAGMA wal_checkpoint')).catch(() => undefined);
      }, CHECKPOINT_DELAY_MS);
    },
    closeDatabase: () =>
      mutex.runExclusive(() => {
        clearTimeout(checkpointTimer);
        return driver.close();
      }),
  };
}
