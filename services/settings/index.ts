import type { ServiceContext } from '../ServiceContext';
import { createSettingsService, type SettingsService } from './settingsService';

export interface SettingsServices {
  settings: SettingsService;
}

export function createSettingsServices(context: ServiceContext): SettingsServices {
  return { settings: createSettingsService(context) };
}
