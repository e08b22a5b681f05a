import type { BackupStorage } from '../../platform/backupStorage';

export function createNodeBackupStorage(storageDirectory: string): BackupStorage {
  return {};
}
