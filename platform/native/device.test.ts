import { startActivityAsync } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';
import { getNetworkStateAsync } from 'expo-network';
import { setItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState, Platform } from 'react-native';

import { nativeAuthenticationBrowser } from './authenticationBrowser';
import { nativeConnectivity } from './connectivity';
import { nativeExternalApps } from './externalApps';
import { nativeForeground } from './foreground';
import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const launchUrl = Platform.OS === 'android' ? startActivityAsync : openURL;

test('a URL goes to the system', async () => {
  launchUrl.mockResolvedValue(undefined);

  await nativeExternalApps.openUrl('waze://?ll=1,2');

  expect(launchUrl.mock.lastCall).toEqual(
    Platform.select({
      android: ['android.intent.action.VIEW', { data: 'waze://?ll=1,2', flags: 0x10000000 }],
      ios: ['waze://?ll=1,2'],
    }),
  );
});

test('a URL that no app handles gives false', async () => {
  launchUrl.mockRejectedValue(new Error('No Activity found to handle Intent'));

  expect(await nativeExternalApps.openUrl('waze://?ll=1,2')).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
  [{}, true],
])('with the network state %j, isOnline is %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await nativeConnectivity.isOnline()).toBe(expected);
});

test('the inactive state does not count as leaving the foreground', () => {
  const listener = jest.fn();
  nativeForeground.subscribe(listener);

  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a secret is stored for this device only', async () => {
  await nativeSecureStorage.setItem('session', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'secret', { keychainAccessible: 'this device only' });
});

test.each([
  [{ type: 'success', url: 'findline://connect?code=1' }, 'findline://connect?code=1'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('the authentication result %j gives %s', async (result, expectedUrl) => {
  openAuthSessionAsync.mockResolvedValue(result);

  expect(await nativeAuthenticationBrowser.openSession('https://example.org/authorize')).toBe(expectedUrl);
});
