import type { ServiceContext } from '../ServiceContext';

export interface BackupServices {}

export function createBackupServices(context: ServiceContext): BackupServices {
  return {};
}
