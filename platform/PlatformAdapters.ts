import type { CreateAxiosDefaults } from 'axios';
import type { ComponentType } from 'react';

import type { SqlDriver } from '../types/sql';
import type { BackupStorage } from './backupStorage';
import type {
  AuthenticationBrowser,
  Connectivity,
  ExternalApps,
  ForegroundState,
  SecureStorage,
} from './device';
import type { FileStorage } from './files';
import type { IncomingFiles } from './incomingFiles';
import type { LocationProvider } from './location';
import type { MapAdapter } from './map';
import type { OfflinePacks } from './offlinePacks';
import type { TcpServer } from './tcpServer';

/** What the services need. It includes no React, so the command line and the benchmark can supply it. */
export interface ServiceAdapters {
  openDatabase(): Promise<SqlDriver>;
  createUuid(): string;
  /** null in a build that has no server address. */
  backend: Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'> | null;
  files: FileStorage;
  incomingFiles: IncomingFiles;
  backupStorage: BackupStorage;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  foreground: ForegroundState;
  location: LocationProvider;
  tcpServer: TcpServer;
  authenticationBrowser: AuthenticationBrowser;
  externalApps: ExternalApps;
  offlinePacks: OfflinePacks;
}

/** Mounting it shows the picker. The parent unmounts it after onClose. */
export interface DateTimePickerProps {
  value: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  onClose: () => void;
}

export interface PlatformAdapters extends ServiceAdapters {
  map: MapAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
