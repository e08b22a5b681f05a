import { createStore } from 'zustand/vanilla';

import type {
  AuthenticationBrowser,
  Connectivity,
  ExternalApps,
  ForegroundState,
  SecureStorage,
} from '../../platform/device';

export function createFakeSecureStorage(): SecureStorage & { items: Map<string, string> } {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

export function createFakeConnectivity(): Connectivity & { setOnline(isOnline: boolean): void } {
  const store = createStore<boolean>(() => true);
  return { isOnline: async () => store.getState(), subscribe: store.subscribe, setOnline: store.setState };
}

export function createFakeForeground(): ForegroundState & { setForeground(isForeground: boolean): void } {
  const store = createStore<boolean>(() => true);
  return { isForeground: store.getState, subscribe: store.subscribe, setForeground: store.setState };
}

/** The user closes the browser, unless a test replaces openSession. */
export function createFakeAuthenticationBrowser(): AuthenticationBrowser {
  return { returnUrl: 'findline://connect', openSession: async () => null };
}

export interface FakeExternalApps extends ExternalApps {
  /** Opened URLs, with "settings:" for the system settings. */
  openedUrls: string[];
  sharedTexts: string[];
}

export function createFakeExternalApps(): FakeExternalApps {
  const openedUrls: string[] = [];
  const sharedTexts: string[] = [];
  return {
    operatingSystem: 'android',
    openedUrls,
    sharedTexts,
    async openUrl(url) {
      openedUrls.push(url);
      return true;
    },
    openSystemSettings: async () => void openedUrls.push('settings:'),
    shareText: async (text) => void sharedTexts.push(text),
  };
}
