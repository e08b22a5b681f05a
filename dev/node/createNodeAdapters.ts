import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { DATABASE_FILE_NAME } from '../../config/storage';
import type { ServiceAdapters } from '../../platform/PlatformAdapters';
import {
  createFakeAuthenticationBrowser,
  createFakeConnectivity,
  createFakeExternalApps,
  createFakeForeground,
  createFakeSecureStorage,
} from '../fakes/fakeDevice';
import { createFakeIncomingFiles } from '../fakes/fakeIncomingFiles';
import { createFakeLocation } from '../fakes/fakeLocation';
import { createFakeOfflinePacks } from '../fakes/fakeOfflinePacks';
import { createNodeBackupStorage } from './nodeBackupStorage';
import { createNodeFileStorage } from './nodeFileStorage';
import { openNodeSqlDriver } from './nodeSqlDriver';
import { createNodeTcpServer } from './nodeTcpServer';
import { openWorkerSqlDriver } from './workerSqlDriver';

/** The adapters of the tests, the command line and the benchmark. The result exposes each fake's controls. */
export function createNodeAdapters(storageDirectory: string) {
  return {
    openDatabase: async () => openNodeSqlDriver(path.join(storageDirectory, DATABASE_FILE_NAME)),
    createUuid: (): string => randomUUID(),
    backend: null as ServiceAdapters['backend'],
    files: createNodeFileStorage(storageDirectory),
    incomingFiles: createFakeIncomingFiles(),
    backupStorage: createNodeBackupStorage(storageDirectory),
    secureStorage: createFakeSecureStorage(),
    connectivity: createFakeConnectivity(),
    foreground: createFakeForeground(),
    location: createFakeLocation(),
    tcpServer: createNodeTcpServer(),
    authenticationBrowser: createFakeAuthenticationBrowser(),
    externalApps: createFakeExternalApps(),
    offlinePacks: createFakeOfflinePacks(),
  } satisfies ServiceAdapters;
}

/** As createNodeAdapters, with SQLite on its own thread. An import then parses while SQLite writes. */
export function createThreadedAdapters(storageDirectory: string): ServiceAdapters {
  return {
    ...createNodeAdapters(storageDirectory),
    openDatabase: async () => openWorkerSqlDriver(path.join(storageDirectory, DATABASE_FILE_NAME)),
  };
}
