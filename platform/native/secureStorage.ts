import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecureStorage } from '../device';

/** A log that is being sent when the phone locks still needs its token. No other phone can restore one. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => deleteItemAsync(key, OPTIONS),
};
