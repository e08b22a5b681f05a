import type { BackupStorage } from '../../platform/backupStorage';

export function createFakeBackupStorage(): BackupStorage {
  return {};
}
