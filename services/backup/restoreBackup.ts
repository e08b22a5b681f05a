import { STAGED_BACKUP_PATH } from '../../config/backup';
import { CHANGE_TOPICS } from '../changes';
import { reportError } from '../errors';
import type { LogQueue } from '../logs/logQueue';
import type { ServiceContext } from '../ServiceContext';
import { extractFile, listStoredFiles, type StoredFile } from './overlayFiles';
import { replaceTables } from './replaceTables';
import { withStagedDatabase } from './stagedBackup';

/** Replaces the app's data with the backup that stageBackup prepared. When it rejects, the data is unchanged. */
export async function restoreStagedBackup(context: ServiceContext, logQueue: LogQueue): Promise<void> {
  const { files, backupStorage } = context.platform;
  // The extracted files until the commit, and the previous files after it. After a kill, start-up deletes them.
  let unusedFiles: StoredFile[] = [];
  try {
    await backupStorage.withDatabaseFile(STAGED_BACKUP_PATH, async (fileName) => {
      await withStagedDatabase(context, fileName, async (staged) => {
        unusedFiles = await listStoredFiles(staged.database);
        for (const file of unusedFiles) await extractFile(files, staged, file);
      });
      await logQueue.runWhileSendingPaused(async () => {
        await context.jobRunner.cancelAll();
        const previousFiles = await listStoredFiles(context.database);
        await context.runExclusive((driver) => replaceTables(driver, fileName));
        unusedFiles = previousFiles;
      });
    });
    context.changes.publish(...CHANGE_TOPICS);
  } finally {
    for (const { path } of unusedFiles) await files.deletePath(path).catch(reportError);
  }
}
