import type { SqlDriver } from '../types/sql';

export async function runInTransaction<T>(driver: SqlDriver, callback: () => Promise<T>): Promise<T> {
  await driver.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    // The caller needs the first error.
    await driver.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
