import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { BackupStorage } from '../backupStorage';
import { createExpoSqlDriver } from './sqlDriver';

export function createNativeBackupStorage(): BackupStorage {
  return {
    // expo-sqlite does not enable URI file names, so ATTACH and VACUUM INTO need a plain path.
    withDatabaseFile: (path, callback) =>
      callback(decodeURIComponent(new File(Paths.document, path).uri.replace(/^file:\/\//, ''))),

    // expo-sqlite joins the directory and the name, and leaves ":memory:" as it is.
    openDatabase: async (fileName) =>
      createExpoSqlDriver(await openDatabaseAsync(fileName, { useNewConnection: true }, '/')),
  };
}
