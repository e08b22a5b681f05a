import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { PlatformAdapters } from '../PlatformAdapters';
import { nativeAuthenticationBrowser } from './authenticationBrowser';
import { createNativeBackupStorage } from './backupStorage';
import { nativeConnectivity } from './connectivity';
import { nativeExternalApps } from './externalApps';
import { nativeFileStorage } from './fileStorage';
import { nativeForeground } from './foreground';
import { createNativeIncomingFiles } from './incomingFiles';
import { createNativeLocation } from './location';
import { createMapboxAdapter } from './map';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createMapboxOfflinePacks } from './offlinePacks';
import { nativeSecureStorage } from './secureStorage';
import { openAppDatabase } from './sqlDriver';
import { createNativeTcpServer } from './tcpServer';

/** The `extra` field of app.config.ts. */
interface BuildSettings {
  apiUrl?: string;
  mapboxAccessToken?: string;
}

export function createNativeAdapters(): PlatformAdapters {
  const { apiUrl, mapboxAccessToken } = (Constants.expoConfig?.extra ?? {}) as BuildSettings;
  return {
    openDatabase: openAppDatabase,
    createUuid: randomUUID,
    backend: apiUrl ? { baseURL: apiUrl } : null,
    files: nativeFileStorage,
    incomingFiles: createNativeIncomingFiles(),
    backupStorage: createNativeBackupStorage(),
    secureStorage: nativeSecureStorage,
    connectivity: nativeConnectivity,
    foreground: nativeForeground,
    location: createNativeLocation(),
    tcpServer: createNativeTcpServer(),
    authenticationBrowser: nativeAuthenticationBrowser,
    externalApps: nativeExternalApps,
    offlinePacks: createMapboxOfflinePacks(mapboxAccessToken ?? ''),
    map: createMapboxAdapter(mapboxAccessToken ?? null),
    DateTimePicker: NativeDateTimePicker,
  };
}
