import { randomUUID } from 'expo-crypto';

import { nativeConnectivity } from '../../platform/native/connectivity';
import { nativeForeground } from '../../platform/native/foreground';
import { openAppDatabase } from '../../platform/native/sqlDriver';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import { createFakeIncomingFiles } from '../fakes/fakeIncomingFiles';
import { createFakeOfflinePacks } from '../fakes/fakeOfflinePacks';
import { browserExternalApps, browserSecureStorage, popupAuthenticationBrowser } from './browserDevice';
import { browserFileStorage } from './browserFileStorage';
import { createFakeBackupStorage } from './fakeBackupStorage';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeTcpServer } from './fakeTcpServer';
import { createFakeMapAdapter } from './map';
import { createSimulatedLocation } from './simulatedLocation';
import { createSwitchableSqlDriver } from './switchableSqlDriver';

/** SQLite, connectivity and the foreground state are the phone's adapters, whose libraries also run in a browser. */
export function createPreviewAdapters(apiUrl: string): PlatformAdapters {
  return {
    openDatabase: async () => createSwitchableSqlDriver(await openAppDatabase()),
    createUuid: randomUUID,
    backend: { baseURL: apiUrl },
    files: browserFileStorage,
    incomingFiles: createFakeIncomingFiles(),
    backupStorage: createFakeBackupStorage(browserFileStorage),
    secureStorage: browserSecureStorage,
    connectivity: nativeConnectivity,
    foreground: nativeForeground,
    location: createSimulatedLocation(),
    tcpServer: createFakeTcpServer(),
    authenticationBrowser: popupAuthenticationBrowser,
    externalApps: browserExternalApps,
    offlinePacks: createFakeOfflinePacks(),
    map: createFakeMapAdapter(),
    DateTimePicker: FakeDateTimePicker,
  };
}
