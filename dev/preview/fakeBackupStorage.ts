import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

import type { BackupStorage } from '../../platform/backupStorage';
import type { FileStorage } from '../../platform/files';
import { createExpoSqlDriver } from '../../platform/native/sqlDriver';

const TRANSFER_DATABASE_NAME = 'transfer.db';

async function loadTransferDatabase(files: FileStorage, path: string): Promise<void> {
  await deleteDatabaseAsync(TRANSFER_DATABASE_NAME);
  const reader = await files.openReader(path);
  if (reader.size === 0) return;
  const sourceDatabase = await deserializeDatabaseAsync(await reader.read(0, reader.size));
  const destDatabase = await openDatabaseAsync(TRANSFER_DATABASE_NAME);
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
  } finally {
    await destDatabase.closeAsync();
    await sourceDatabase.closeAsync();
  }
}

async function saveTransferDatabase(files: FileStorage, path: string): Promise<void> {
  const database = await openDatabaseAsync(TRANSFER_DATABASE_NAME);
  const bytes = await database.serializeAsync().finally(() => database.closeAsync());
  const writer = await files.openWriter(path);
  await writer.write(bytes);
  await writer.close();
}

/** In a browser, SQLite has a file system of its own, so a file is copied into it and back, through memory. */
export function createFakeBackupStorage(files: FileStorage): BackupStorage {
  return {
    async withDatabaseFile(path, callback) {
      await loadTransferDatabase(files, path);
      const result = await callback(TRANSFER_DATABASE_NAME);
      await saveTransferDatabase(files, path);
      return result;
    },
    openDatabase: async (fileName) => createExpoSqlDriver(await openDatabaseAsync(fileName)),
  };
}
