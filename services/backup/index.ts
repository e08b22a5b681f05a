import { Mutex } from 'async-mutex';
import { format } from 'date-fns/format';

import {
  BACKUP_EXTENSION,
  BACKUP_TIME_KEY,
  STAGED_BACKUP_PATH,
  STAGING_DIRECTORY,
} from '../../config/backup';
import type { ExternalFile } from '../../platform/files';
import { CHANGE_TOPICS } from '../changes';
import { reportError } from '../errors';
import { getExportPath } from '../export/outputFiles';
import type { LogServices } from '../logs';
import type { ServiceContext } from '../ServiceContext';
import { writeStoredValue } from '../settings/storedValues';
import { type DataSummary, readDataSummary } from './dataSummary';
import { deleteUnusedFiles, extractOverlayFiles, listFilePaths } from './overlayFiles';
import { replaceTables } from './replaceTables';
import { type RestorePreview, stageBackup, withStagedDatabase } from './stagedBackup';
import { writeBackup } from './writeBackup';

export interface BackupService {
  getSummary(): Promise<DataSummary>;
  /** Writes a backup and opens the share sheet. */
  shareBackup(): Promise<void>;
  /** Validates file and keeps a migrated copy for restore. The current data is not changed. */
  prepareRestore(file: ExternalFile): Promise<RestorePreview>;
  cancelRestore(): Promise<void>;
  /** Replaces the current data with the prepared backup. When it rejects, the data is unchanged. */
  restore(): Promise<void>;
}

export interface BackupServices {
  backups: BackupService;
}

export function createBackupServices(context: ServiceContext, { logs }: LogServices): BackupServices {
  const { database, changes, jobRunner } = context;
  const { files, backupStorage } = context.platform;
  const mutex = new Mutex();
  let isRestorePrepared = false;

  /** Never rejects, because it also runs after a restore has been committed. */
  async function deleteRestoreFiles(previousPaths: string[] = []): Promise<void> {
    isRestorePrepared = false;
    await files.deletePath(STAGING_DIRECTORY).catch(reportError);
    await deleteUnusedFiles(context, previousPaths).catch(reportError);
  }

  async function shareBackup(): Promise<void> {
    const createdAt = new Date();
    const path = getExportPath(`backup-${format(createdAt, 'yyyy-MM-dd')}`, BACKUP_EXTENSION);
    await writeBackup(context, path, createdAt);
    await files.shareFile(path, 'application/octet-stream');
    await writeStoredValue(database, BACKUP_TIME_KEY, createdAt.getTime());
    changes.publish('settings');
  }

  async function prepareRestore(file: ExternalFile): Promise<RestorePreview> {
    try {
      const preview = await stageBackup(context, file);
      isRestorePrepared = true;
      return preview;
    } catch (error) {
      await deleteRestoreFiles();
      throw error;
    }
  }

  async function replaceData(fileName: string): Promise<void> {
    await withStagedDatabase(context, fileName, (staged) => extractOverlayFiles(context, staged));
    await logs.runWhileSendingPaused(async () => {
      await jobRunner.cancelAll();
      await context.runExclusive((driver) => replaceTables(driver, fileName));
    });
  }

  async function restore(): Promise<void> {
    if (!isRestorePrepared) throw new Error('restore requires a successful prepareRestore');
    const previousPaths = await listFilePaths(context);
    try {
      await backupStorage.withDatabaseFile(STAGED_BACKUP_PATH, replaceData);
      changes.publish(...CHANGE_TOPICS);
    } finally {
      await deleteRestoreFiles(previousPaths);
    }
  }

  // Removes what a restore left behind when the app was killed.
  context.onStart(() => deleteRestoreFiles());

  return {
    backups: {
      getSummary: () => readDataSummary(database),
      shareBackup: () => mutex.runExclusive(shareBackup),
      prepareRestore: (file) => mutex.runExclusive(() => prepareRestore(file)),
      cancelRestore: () => mutex.runExclusive(() => deleteRestoreFiles()),
      restore: () => mutex.runExclusive(restore),
    },
  };
}
