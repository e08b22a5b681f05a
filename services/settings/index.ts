import { createOfflineMapService, type OfflineMapService } from '../offlineMaps/offlineMapService';
import type { ServiceContext } from '../ServiceContext';
import { createSettingsService, type SettingsService } from './settingsService';

export interface SettingsServices {
  settings: SettingsService;
  offlineMaps: OfflineMapService;
}

export function createSettingsServices(context: ServiceContext): SettingsServices {
  return { settings: createSettingsService(context), offlineMaps: createOfflineMapService(context) };
}
