import type { SqlDriver } from '../types/sql';
import { MIGRATIONS } from './migrations.generated';
import { runInTransaction } from './transaction';

export class NewerDatabaseError extends Error {
  constructor(version: number, latestVersion: number) {
    super(`user_version must be at most ${latestVersion}, got ${version}`);
    this.name = 'NewerDatabaseError';
  }
}

export async function getSchemaVersion(driver: SqlDriver): Promise<number> {
  const [row] = await driver.execute('PRAGMA user_version');
  return Number(row?.[0]);
}

/** Applies all pending migrations in one transaction, so that a failure leaves the file unchanged. */
export async function migrateDatabase(
  driver: SqlDriver,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const version = await getSchemaVersion(driver);
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);
  if (version === migrations.length) return;

  // With foreign keys on, a migration that rebuilds a table would cascade deletes.
  await driver.executeScript('PRAGMA foreign_keys = OFF');
  await runInTransaction(driver, async () => {
    for (const migration of migrations.slice(version)) await driver.executeScript(migration);
    await driver.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
