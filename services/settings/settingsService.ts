import type { Database } from '../../database/connection';
import { type Settings, settingsSchema } from '../../types/settings';
import type { ServiceContext } from '../ServiceContext';
import { readStoredValue, writeStoredValue } from './storedValues';

const SETTINGS_KEY = 'settings';

export interface SettingsService {
  get(): Promise<Settings>;
  /** Rejects, and changes nothing, when a value is outside settingsSchema. */
  update(values: Partial<Settings>): Promise<void>;
}

export async function readSettings(database: Database): Promise<Settings> {
  return settingsSchema.parse((await readStoredValue(database, SETTINGS_KEY)) ?? {});
}

export function createSettingsService({
  database,
  runTransaction,
  changes,
}: ServiceContext): SettingsService {
  return {
    get: () => readSettings(database),

    async update(values) {
      await runTransaction(async (transaction) => {
        const settings = settingsSchema.parse({ ...(await readSettings(transaction)), ...values });
        await writeStoredValue(transaction, SETTINGS_KEY, settings);
      });
      changes.publish('settings');
    },
  };
}
