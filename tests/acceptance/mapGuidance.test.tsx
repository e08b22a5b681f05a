import { act, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';

import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { press } from '../support/app';
import {
  getLastCameraStop,
  getPins,
  getSourceFeatures,
  getSourceShape,
  longPressLocationButton,
  pressPin,
  sendCameraChange,
} from '../support/map';
import { addCache, expectCameraAt, openMap, PARIS, waitForPinCount } from '../support/mapScenarios';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

async function addTarget(services, columns) {
  const id = await addCache(services, columns);
  await act(() => services.target.set(id));
  return id;
}

function moveUser(services, position) {
  return act(async () => services.platform.location.setPosition(position));
}

function getLocationButton() {
  return screen.getByRole('switch', { name: 'Follow my location' });
}

describe('target', () => {
  test('check 5: a target draws a line, and Remove target removes it', async () => {
    const services = await openMap();
    await pressPin(await addCache(services));

    await press('Set as target');
    await waitFor(() =>
      expect(getSourceFeatures('targetLine')[0].geometry.coordinates).toEqual([
        [4.89, 52.372],
        [4.89, 52.37],
      ]),
    );
    await press('More options');
    await press(/^Remove target/);

    await waitFor(() => expect(getSourceFeatures('targetLine')).toEqual([]));
  });

  test('the card gives the distance to the corrected coordinates', async () => {
    await addTarget(await openMap(), { correctedLat: 52.371, correctedLon: 4.89 });

    expect(await screen.findByText('111 m')).toBeOnTheScreen();
  });

  test('the hint shows only on request', async () => {
    await addTarget(await openMap(), { details: { hint: 'Under the willow' } });
    await screen.findByRole('button', { name: 'Show hint' });
    expect(screen.queryByText('Under the willow')).toBeNull();

    await press('Show hint');

    expect(screen.getByText('Under the willow')).toBeOnTheScreen();
  });

  test('arrival vibrates once, although the position drifts', async () => {
    const services = await openMap();
    await addTarget(services);
    await screen.findByText('222 m');

    for (const lat of [52.3715, 52.37195, 52.37185, 52.372]) await moveUser(services, { lat, lon: 4.89 });

    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('a position update does not rebuild the pin source', async () => {
    const services = await openMap();
    await addTarget(services);
    await waitFor(() => expect(getPins()[0].properties.scale).toBe(1.3));
    await act(() => new Promise((resolve) => setTimeout(resolve, 500)));
    const pinShape = getSourceShape('pins');

    await moveUser(services, { lat: 52.371, lon: 4.89 });

    expect(screen.getByText('111 m')).toBeOnTheScreen();
    expect(getSourceShape('pins')).toBe(pinShape);
  });
});

describe('location button', () => {
  test('check 10: a long press recentres the map and follow mode stays off', async () => {
    const services = await openMap();
    await moveUser(services, PARIS);

    await longPressLocationButton();
    await moveUser(services, { lat: 40, lon: -3 });

    expectCameraAt(PARIS);
    expect(getLocationButton()).not.toBeChecked();
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  test('a tap makes the camera follow each fix', async () => {
    const services = await openMap();

    await press('Follow my location', 'switch');
    await moveUser(services, PARIS);

    expectCameraAt(PARIS);
  });

  test('the screen stays on until a second tap', async () => {
    await openMap();
    await press('Follow my location', 'switch');
    expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalledWith('followMode');

    await press('Follow my location', 'switch');

    expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalledWith('followMode');
  });

  test('panning ends follow mode', async () => {
    await openMap();
    await press('Follow my location', 'switch');

    await sendCameraChange({ ...getLastCameraStop(), center: { lat: 52.37, lon: 4.895 } });

    expect(getLocationButton()).not.toBeChecked();
  });

  test('the animation of the camera keeps follow mode', async () => {
    await openMap();
    await press('Follow my location', 'switch');

    await sendCameraChange({ ...getLastCameraStop(), center: { lat: 52.37, lon: 4.895 } }, false);

    expect(getLocationButton()).toBeChecked();
  });
});

describe('with the location permission denied', () => {
  function openDeniedMap() {
    return openMap({ location: createFakeLocation({ access: 'denied' }) });
  }

  test('the map has pins, no position dot and no distance', async () => {
    await addTarget(await openDeniedMap());

    expect(await screen.findByText('—')).toBeOnTheScreen();
    await waitForPinCount(1);
    expect(getSourceFeatures('position')).toEqual([]);
  });

  test('the banner opens the system settings, and clears on return', async () => {
    const { platform } = await openDeniedMap();
    await screen.findByText(/Location access is off/);
    await press('Settings');
    expect(platform.externalApps.openedUrls).toEqual(['settings:']);

    await act(async () => platform.foreground.setForeground(false));
    platform.location.setAccess('granted');
    await act(async () => platform.foreground.setForeground(true));

    await waitFor(() => expect(screen.queryByText(/Location access is off/)).toBeNull());
    expect(getSourceFeatures('position')).not.toEqual([]);
  });
});
