import { runInTransaction } from '../../database/transaction';
import type { SqlDriver } from '../../types/sql';
import { reportError } from '../errors';
import { createDamagedBackupError } from './validateBackup';

/** sources describes the tokens in this phone's secure storage, which a restore leaves as they are. */
const REPLACED_TABLES_QUERY = `
  SELECT name FROM main.sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name <> 'sources'`;

/** What was sent or exported since the backup cannot be taken back, and a backup has no passwords. */
const KEEP_LOG_DELIVERY_SCRIPT = `
  UPDATE staged.logs AS restored
  SET exported_at = coalesce(restored.exported_at, existing.exported_at),
    unconfirmed_user_id = coalesce(existing.unconfirmed_user_id, restored.unconfirmed_user_id),
    password = existing.password
  FROM main.logs AS existing WHERE existing.id = restored.id;

  UPDATE staged.logs AS restored
  SET status = 'sent', remote_id = existing.remote_id, error = NULL, requires_review = 0,
    text = existing.text, favourite = existing.favourite, has_unsent_edit = existing.has_unsent_edit
  FROM main.logs AS existing WHERE existing.id = restored.id AND existing.status = 'sent';`;

async function copyTables(driver: SqlDriver): Promise<void> {
  // The names come from the app's own schema, never from the backup.
  for (const [table] of await driver.execute(REPLACED_TABLES_QUERY)) {
    // OR ROLLBACK needs no statement journal, which the phone would hold in memory.
    await driver.executeScript(`
      DELETE FROM main."${table}";
      INSERT OR ROLLBACK INTO main."${table}" SELECT * FROM staged."${table}";`);
  }
  const [violation] = await driver.execute(
    `SELECT "table" FROM pragma_foreign_key_check(NULL, 'main') LIMIT 1`,
  );
  if (violation) throw createDamagedBackupError(`foreign key violation in ${violation[0]}`);
}

/**
 * Replaces the app's tables with those of the database in fileName, in one transaction: after an
 * error, a full disk or a kill, SQLite returns to the previous data.
 */
export async function replaceTables(driver: SqlDriver, fileName: string): Promise<void> {
  await driver.execute('ATTACH ? AS staged', [fileName]);
  try {
    // With foreign keys off, the order of the tables does not matter and SQLite copies whole b-trees.
    await driver.executeScript('PRAGMA foreign_keys = OFF');
    await driver.executeScript(KEEP_LOG_DELIVERY_SCRIPT);
    await runInTransaction(driver, () => copyTables(driver));
  } finally {
    // The checkpoint frees the write-ahead log, which has grown to the size of the data. It can fail on
    // a full disk, but the outcome of the transaction stands.
    await driver
      .executeScript('PRAGMA foreign_keys = ON; DETACH staged; PRAGMA wal_checkpoint(TRUNCATE);')
      .catch(reportError);
  }
}
