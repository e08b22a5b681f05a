import type { BackupStorage } from '../backupStorage';

export function createNativeBackupStorage(): BackupStorage {
  return {};
}
