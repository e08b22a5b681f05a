import { STAGED_BACKUP_PATH, STAGING_DIRECTORY } from '../../config/backup';
import { connectDatabase, type DatabaseConnection } from '../../database/connection';
import type { ExternalFile } from '../../platform/files';
import { createChanges } from '../changes';
import { holdRestoredLogs } from '../logs/restoredLogs';
import type { ServiceContext } from '../ServiceContext';
import { createSettingsService } from '../settings/settingsService';
import { countLostLogs, type DataSummary, readDataSummary } from './dataSummary';
import { assignFilePaths } from './overlayFiles';
import { createDamagedBackupError, validateContent, validateHeader } from './validateBackup';
import { validateValues } from './validateValues';

export interface RestorePreview {
  backup: DataSummary;
  current: DataSummary;
  /** Unsent logs and unsaved log texts on this phone that the backup does not have. */
  lostLogCount: number;
}

/** Opens and migrates the staged backup for the duration of callback. */
export async function withStagedDatabase<T>(
  { platform }: ServiceContext,
  fileName: string,
  callback: (staged: DatabaseConnection) => Promise<T>,
): Promise<T> {
  const staged = await connectDatabase(await platform.backupStorage.openDatabase(fileName));
  return callback(staged).finally(() => staged.closeDatabase());
}

/** A restore must neither post a log nor open a port. */
async function disableNetworkActivity(context: ServiceContext, staged: DatabaseConnection): Promise<void> {
  const stagedSettings = createSettingsService({ ...context, ...staged, changes: createChanges() });
  await stagedSettings.get().catch((error: unknown) => {
    throw createDamagedBackupError(error);
  });
  await stagedSettings.update({ remoteApiOn: false });
  await holdRestoredLogs(staged.database);
}

/** Copies, validates and migrates file. The app's own data is only read. */
export async function stageBackup(context: ServiceContext, file: ExternalFile): Promise<RestorePreview> {
  const { files, backupStorage } = context.platform;
  await files.deletePath(STAGING_DIRECTORY);
  await files.copyExternalFile(file, STAGED_BACKUP_PATH);
  await validateHeader(files, STAGED_BACKUP_PATH);

  return backupStorage.withDatabaseFile(STAGED_BACKUP_PATH, async (fileName) => {
    await validateContent(backupStorage, fileName);
    return withStagedDatabase(context, fileName, async (staged) => {
      await validateValues(staged.database);
      await disableNetworkActivity(context, staged);
      await assignFilePaths(staged.database);
      return {
        backup: await readDataSummary(staged.database),
        current: await readDataSummary(context.database),
        lostLogCount: await countLostLogs(context.database, staged.database),
      };
    });
  });
}
