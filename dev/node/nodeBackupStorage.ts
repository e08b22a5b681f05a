import path from 'node:path';

import type { BackupStorage } from '../../platform/backupStorage';
import { openNodeSqlDriver } from './nodeSqlDriver';

export function createNodeBackupStorage(storageDirectory: string): BackupStorage {
  return {
    withDatabaseFile: (relativePath, callback) => callback(path.join(storageDirectory, relativePath)),
    openDatabase: async (fileName) => openNodeSqlDriver(fileName),
  };
}
