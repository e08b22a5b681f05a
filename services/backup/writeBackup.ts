import { BACKUP_APPLICATION_ID, BACKUP_TIME_KEY } from '../../config/backup';
import { runInTransaction } from '../../database/transaction';
import type { SqlDriver } from '../../types/sql';
import { writeFile } from '../export/outputFiles';
import type { ServiceContext } from '../ServiceContext';
import { embedOverlayFiles } from './overlayFiles';

/** Removes what belongs to this run of the app, and the GPX files whose waypoints are stored anyway. */
async function deleteTransientRows(snapshot: SqlDriver): Promise<void> {
  await snapshot.executeScript(`
    PRAGMA foreign_keys = ON;
    DELETE FROM jobs WHERE kind = 'request' OR state IN ('queued', 'running');
    DELETE FROM overlays WHERE file_id IS NULL;
    DELETE FROM import_files WHERE kind = 'gpx' AND id NOT IN (SELECT file_id FROM overlays);
    PRAGMA foreign_keys = OFF;
  `);
}

/** A page can keep an old copy of a row in its unused space. Emptying the table zeroes all of its pages. */
async function rewriteTable(snapshot: SqlDriver, table: string): Promise<void> {
  await snapshot.executeScript(`
    CREATE TABLE backup_rows AS SELECT * FROM ${table};
    DELETE FROM ${table};
    INSERT INTO ${table} SELECT * FROM backup_rows;
    DROP TABLE backup_rows;
  `);
}

/** Tokens are in secure storage. The database's only secrets are the log passwords. */
async function eraseSecrets(snapshot: SqlDriver): Promise<void> {
  await snapshot.executeScript(`
    UPDATE logs SET password = '' WHERE password <> '';
    UPDATE unsaved_log_forms SET form_values = json_replace(form_values, '$.password', '');
    DELETE FROM sources;
  `);
  await rewriteTable(snapshot, 'logs');
  await rewriteTable(snapshot, 'unsaved_log_forms');
}

async function completeSnapshot(
  context: ServiceContext,
  snapshot: SqlDriver,
  createdAt: Date,
): Promise<void> {
  await snapshot.executeScript('PRAGMA secure_delete = ON');
  await deleteTransientRows(snapshot);
  await runInTransaction(snapshot, async () => {
    await eraseSecrets(snapshot);
    await embedOverlayFiles(context.platform.files, snapshot);
    await snapshot.execute('INSERT OR REPLACE INTO stored_values (key, value) VALUES (?, ?)', [
      BACKUP_TIME_KEY,
      JSON.stringify(createdAt.getTime()),
    ]);
    // Restore refuses a file without this id, so an interrupted backup cannot pass for a complete one.
    await snapshot.executeScript(`PRAGMA application_id = ${BACKUP_APPLICATION_ID}`);
  });
}

/** A backup is one SQLite file, so that SQLite copies the data and none of it passes through JavaScript. */
export async function writeBackup(context: ServiceContext, path: string, createdAt: Date): Promise<void> {
  const { files, backupStorage } = context.platform;
  // VACUUM INTO accepts an empty file, and does not create directories.
  await writeFile(files, path, async () => undefined);
  try {
    await backupStorage.withDatabaseFile(path, async (fileName) => {
      await context.runExclusive((driver) => driver.execute('VACUUM INTO ?', [fileName]));
      const snapshot = await backupStorage.openDatabase(fileName);
      await completeSnapshot(context, snapshot, createdAt).finally(() => snapshot.close());
    });
  } catch (error) {
    await files.deletePath(path);
    throw error;
  }
}
