import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { createNativeLocation } from './location';

jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

test.each([
  [true, { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [true, { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [true, { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [true, { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [false, { status: 'denied', granted: false, canAskAgain: false }, 'servicesOff'],
])('services enabled %s and permission %j give access %s', async (isEnabled, permission, expectedAccess) => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isEnabled);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);

  expect(await createNativeLocation().getAccess()).toBe(expectedAccess);
});

test('a fix becomes a position', async () => {
  const listener = jest.fn();
  await createNativeLocation().watchPosition(listener, jest.fn());

  jest
    .mocked(Location.watchPositionAsync)
    .mock.lastCall[1]({ coords: { latitude: 52.37, longitude: 4.89, accuracy: 6 } });

  expect(listener).toHaveBeenCalledWith({ lat: 52.37, lon: 4.89, accuracyM: 6 });
});

test.each([
  [{ trueHeading: 93, magHeading: 90 }, 93],
  [{ trueHeading: -1, magHeading: 90 }, 90],
  [{ trueHeading: -8, magHeading: 5 }, 352],
])('the reading %j is the heading %i', async (reading, expectedDegrees) => {
  const listener = jest.fn();
  await createNativeLocation().watchHeading(listener);

  jest.mocked(Location.watchHeadingAsync).mock.lastCall[0](reading);

  expect(listener).toHaveBeenCalledWith(expectedDegrees);
});

test("the service settings are the location switch on Android and the app's settings on iOS", async () => {
  await createNativeLocation().openServiceSettings();

  const calls = [jest.mocked(startActivityAsync).mock.calls, jest.mocked(openSettings).mock.calls];
  expect(calls).toEqual(
    Platform.OS === 'android' ? [[['android.settings.LOCATION_SOURCE_SETTINGS']], []] : [[], [[]]],
  );
});
