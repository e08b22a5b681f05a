import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { createTestAdapters, createTestServices } from '../../tests/support/services';
import { COMPASS_TIMEOUT_MS, MAX_POSITION_AGE_MS } from './locationService';

afterEach(() => jest.useRealTimers());

async function startLocation(initialState) {
  const platform = createTestAdapters({ location: createFakeLocation(initialState) });
  const { location } = await createTestServices(platform);
  await location.refresh();
  async function setForeground(isForeground) {
    platform.foreground.setForeground(isForeground);
    await location.refresh();
  }
  return { location, provider: platform.location, setForeground, getState: location.store.getState };
}

test.each([
  [{}, 'tracking'],
  [{ position: null }, 'searching'],
  [{ access: 'denied' }, 'denied'],
  [{ access: 'servicesOff' }, 'servicesOff'],
  [{ access: 'undetermined', promptAnswer: 'granted' }, 'tracking'],
  [{ access: 'undetermined', promptAnswer: 'denied' }, 'denied'],
])('a phone with %j has the status %s', async (initialState, expectedStatus) => {
  const { getState } = await startLocation(initialState);

  expect(getState().status).toBe(expectedStatus);
});

test('a dismissed permission prompt is not shown again on return', async () => {
  const { provider, setForeground } = await startLocation({
    access: 'undetermined',
    promptAnswer: 'undetermined',
  });
  const requestPermission = jest.spyOn(provider, 'requestPermission');

  await setForeground(false);
  await setForeground(true);

  expect(requestPermission).not.toHaveBeenCalled();
});

test('location and heading stop in the background and resume on return', async () => {
  const { location, provider, setForeground } = await startLocation();
  location.retainHeading();

  await setForeground(false);
  expect(provider.getWatchCounts()).toEqual({ position: 0, heading: 0 });
  await setForeground(true);
  expect(provider.getWatchCounts()).toEqual({ position: 1, heading: 1 });
});

test('the compass stops when its last user has released it', async () => {
  const { location, provider } = await startLocation();
  const releases = [location.retainHeading(), location.retainHeading()];

  releases[0]();
  await location.refresh();
  expect(provider.getWatchCounts().heading).toBe(1);
  releases[1]();
  await location.refresh();
  expect(provider.getWatchCounts().heading).toBe(0);
});

test('a compass that sends no reading is reported as missing', async () => {
  const { location, getState } = await startLocation({ heading: null });
  jest.useFakeTimers();
  location.retainHeading();

  await jest.advanceTimersByTimeAsync(COMPASS_TIMEOUT_MS);

  expect(getState().heading).toEqual({ degrees: null, hasCompass: false });
});

test('switching location services off removes the position', async () => {
  const { location, provider } = await startLocation();

  provider.setAccess('servicesOff');
  await location.refresh();

  expect(location.getPosition()).toBeNull();
});

test('with location services off, openSettings opens their switch', async () => {
  const { location, provider } = await startLocation({ access: 'servicesOff' });

  await location.openSettings();

  expect(provider.getServiceSettingsOpenCount()).toBe(1);
});

test.each([
  [10_000, 'tracking'],
  [MAX_POSITION_AGE_MS + 1, 'searching'],
])('after %i ms in the background and with no new fix, the status is %s', async (pauseMs, expectedStatus) => {
  const { provider, setForeground, getState } = await startLocation();
  jest.useFakeTimers();
  await setForeground(false);
  provider.watchPosition = async () => () => undefined;

  jest.advanceTimersByTime(pauseMs);
  await setForeground(true);

  expect(getState().status).toBe(expectedStatus);
});
