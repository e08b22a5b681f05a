import { Mutex } from 'async-mutex';
import { format } from 'date-fns/format';

import { BACKUP_EXTENSION, BACKUP_TIME_KEY, STAGING_DIRECTORY } from '../../config/backup';
import type { ExternalFile } from '../../platform/files';
import { reportError } from '../errors';
import { getExportPath } from '../export/outputFiles';
import type { LogServices } from '../logs';
import type { ServiceContext } from '../ServiceContext';
import { writeStoredValue } from '../settings/storedValues';
import { type DataSummary, readDataSummary } from './dataSummary';
import { restoreStagedBackup } from './restoreBackup';
import { type RestorePreview, stageBackup } from './stagedBackup';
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
  const { database, changes } = context;
  const { files } = context.platform;
  const mutex = new Mutex();
  let isRestorePrepared = false;

  /** Never rejects, because it also runs after a restore has been committed. */
  async function deleteStagedBackup(): Promise<void> {
    isRestorePrepared = false;
    await files.deletePath(STAGING_DIRECTORY).catch(reportError);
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
      await deleteStagedBackup();
      throw error;
    }
  }

  async function restore(): Promise<void> {
    if (!isRestorePrepared) throw new Error('restore requires a successful prepareRestore');
    await restoreStagedBackup(context, logs).finally(deleteStagedBackup);
  }

  // Removes what a restore left behind when the app was killed.
  context.onStart(deleteStagedBackup);

  return {
    backups: {
      getSummary: () => readDataSummary(database),
      shareBackup: () => mutex.runExclusive(shareBackup),
      prepareRestore: (file) => mutex.runExclusive(() => prepareRestore(file)),
      cancelRestore: () => mutex.runExclusive(deleteStagedBackup),
      restore: () => mutex.runExclusive(restore),
    },
  };
}
