import path from 'node:path';

import { openNodeSqlDriver } from './nodeSqlDriver';
import type { BackupStorage } from '../../platform/backupStorage';

export function createNodeBackupStorage(storageDirectory: string): BackupStorage {
  return {
    withDatabaseFile: (relativePath, callback) => callback(path.join(storageDirectory, relativePath)),
    openDatabase: async (fileName) => openNodeSqlDriver(fileName),
  };
}
