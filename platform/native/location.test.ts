import * as Location from 'expo-location';

import { createNativeLocation } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

test.each([
  [true, 'granted', 'granted'],
  [true, 'undetermined', 'undetermined'],
  [true, 'denied', 'denied'],
  [false, 'denied', 'servicesOff'],
])('services enabled %s and permission %s give access %s', async (isEnabled, status, expectedAccess) => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isEnabled);
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue({ status, granted: status === 'granted' });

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
