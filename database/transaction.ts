import type { SqlDriver, SqlStatement } from '../types/sql';

async function rollBack(driver: SqlDriver): Promise<void> {
  // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
  // The caller needs the first error.
  await driver.executeScript('ROLLBACK').catch(() => undefined);
}

export async function runInTransaction<T>(driver: SqlDriver, callback: () => Promise<T>): Promise<T> {
  await driver.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    await rollBack(driver);
    throw error;
  }
}

/** Runs statements as one transaction, in one call to driver. */
export async function commitStatements(driver: SqlDriver, statements: SqlStatement[]): Promise<void> {
  try {
    await driver.executeStatements([
      { sql: 'BEGIN IMMEDIATE', parameters: [] },
      ...statements,
      { sql: 'COMMIT', parameters: [] },
    ]);
  } catch (error) {
    await rollBack(driver);
    throw error;
  }
}
