import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import { NativeModules, processColor } from 'react-native';

import { useFilterStore } from '../../contexts/filterStore';
import { navigationRef } from '../../contexts/navigationRef';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { createMapboxAdapter } from '../../platform/native/map';
import {
  closeApp,
  createAppAdapters,
  enterText,
  openFromGlobalMenu,
  openScreen,
  press,
  renderApp,
} from '../support/app';
import { importFixture } from '../support/imports';
import {
  getLastCameraStop,
  getLayerProperty,
  getNativeMapView,
  getPins,
  getSourceFeatures,
  getSourceShape,
  layOutMap,
  longPressLocationButton,
  pressMap,
  pressPin,
  sendCameraChange,
  sendMapChange,
} from '../support/map';
import { insertWaypoint } from '../support/waypoints';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const PARIS = { lat: 48.85, lon: 2.35 };
/** 222 m north of the fake position. */
const CACHE_POSITION = { lat: 52.372, lon: 4.89 };
const SEARCH_LABEL = 'Name, code or coordinates';

beforeEach(() => {
  jest.clearAllMocks();
  useFilterStore.setState(useFilterStore.getInitialState());
});

async function openMap(overrides, options) {
  const services = await renderApp(createAppAdapters(overrides));
  await layOutMap(options);
  return services;
}

async function addCache(services, columns = {}) {
  let id;
  await act(async () => {
    id = await insertWaypoint(services, { ...CACHE_POSITION, ...columns });
  });
  return id;
}

async function addTarget(services, columns) {
  const id = await addCache(services, columns);
  await act(() => services.target.set(id));
  return id;
}

function moveUser(services, position) {
  return act(async () => services.platform.location.setPosition(position));
}

function waitForPinCount(count) {
  return waitFor(() => expect(getPins()).toHaveLength(count));
}

function getLocationButton() {
  return screen.getByRole('switch', { name: 'Follow my location' });
}

/** The camera's centre is up to 60 points north of position, which is in the middle of the uncovered map. */
function expectCameraAt({ lat, lon }) {
  const { center } = getLastCameraStop();
  expect(Math.abs(center.lat - lat)).toBeLessThan(0.003);
  expect(center.lon).toBeCloseTo(lon, 5);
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

test('check 6: the circle colour #FF0000 redraws all circles in red', async () => {
  const services = await openMap();
  await addCache(services);
  await addCache(services, { code: 'GC1BBBB', lat: 52.368 });

  await openFromGlobalMenu('Settings');
  await press(/^Circle colour/);
  await enterText('Hex code', '#FF0000');
  await press('Save');
  await press('Back');

  await waitFor(() => expect(getLayerProperty('circle-line', 'lineColor')).toBe(processColor('red')));
  expect(getLayerProperty('circle-fill', 'fillColor')).toBe(processColor('red'));
  await waitFor(() => expect(getSourceFeatures('circles')).toHaveLength(2));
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

describe('map style', () => {
  const OUTDOORS_URL = 'mapbox://styles/mapbox/outdoors-v12';

  test('a style that fails gives way to Blank, with the pins', async () => {
    await addCache(await openMap({}, { loadsStyle: false }));

    await sendMapChange('MapLoadingError');

    expect(JSON.parse(getNativeMapView().props.styleURL).sources).toEqual({});
    expect(screen.getByText('The Outdoors map didn’t load.')).toBeOnTheScreen();
    await waitForPinCount(1);
  });

  test('a style that never answers gives way to Blank', async () => {
    await openMap({}, { loadsStyle: false });

    await waitFor(() => expect(JSON.parse(getNativeMapView().props.styleURL).sources).toEqual({}));
  });

  test('a failed style is tried again when the network returns', async () => {
    const { platform } = await openMap({}, { loadsStyle: false });
    await act(async () => platform.connectivity.setOnline(false));
    await sendMapChange('MapLoadingError');
    expect(getNativeMapView().props.styleURL).not.toBe(OUTDOORS_URL);

    await act(async () => platform.connectivity.setOnline(true));

    expect(getNativeMapView().props.styleURL).toBe(OUTDOORS_URL);
  });

  test('a failed tile keeps the style', async () => {
    await openMap();

    await sendMapChange('MapLoadingError');

    expect(getNativeMapView().props.styleURL).toBe(OUTDOORS_URL);
  });

  test('the local menu changes the provider', async () => {
    await openMap();

    await press('More options');
    await press(/^Map provider/);
    await press(/^Streets/, 'radio');

    await waitFor(() => expect(getNativeMapView().props.styleURL).toBe('mapbox://styles/mapbox/streets-v12'));
  });

  test('a build with no access token explains itself and never calls Mapbox', async () => {
    await renderApp(createAppAdapters({ map: createMapboxAdapter(null) }));

    expect(await screen.findByText('This build has no map')).toBeOnTheScreen();
    expect(NativeModules.RNMBXModule.setAccessToken).not.toHaveBeenCalled();
  });
});

describe('pins', () => {
  test('the map fits an import that is far from the user', async () => {
    const services = await openMap({
      location: createFakeLocation({ position: { ...PARIS, accuracyM: 4 } }),
    });
    await screen.findByText('Let’s find some caches');

    await act(() => importFixture(services, 'three-caches.gpx'));

    await waitForPinCount(3);
    expect(screen.queryByText('Let’s find some caches')).toBeNull();
  });

  test('overlapping pins offer a choice', async () => {
    const services = await openMap();
    const id = await addCache(services);
    await addCache(services, { code: 'GC1BBBB', name: 'Twin' });
    await waitForPinCount(2);

    await pressPin(id);

    expect(await screen.findByRole('heading', { name: '2 waypoints here' })).toBeOnTheScreen();
  });

  test('a selected cache shows its children', async () => {
    const services = await openMap();
    const parentId = await addCache(services);
    await addCache(services, { kind: 'child', code: 'PK1AAAA', typeImage: 'parking', lat: 52.369, parentId });
    await waitForPinCount(1);

    await pressPin(parentId);

    await waitForPinCount(2);
  });

  test('a tap on a cluster zooms in to its pins', async () => {
    const services = await openMap();
    for (let index = 0; index < 5; index++)
      await addCache(services, { code: `GC${index}`, lat: 52.372 + index * 0.001 });
    await sendCameraChange({ center: CACHE_POSITION, zoom: 5 });
    const [lon, lat] = await waitFor(() => getSourceFeatures('clusters')[0].geometry.coordinates);

    await pressMap({ lat, lon });

    await waitForPinCount(5);
  });

  test('a long press on the map starts a waypoint there', async () => {
    await openMap();

    await pressMap(PARIS, 'onLongPress');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'WaypointEdit',
      params: { coordinates: PARIS },
    });
  });
});

describe('camera', () => {
  test('it is restored after a restart', async () => {
    const services = await openMap();
    await sendCameraChange({ center: PARIS, zoom: 11 });
    await waitFor(async () => expect(await services.map.getCamera()).toMatchObject({ zoom: 11 }));
    await closeApp();
    jest.clearAllMocks();

    await renderApp(services.platform);
    await layOutMap();

    expect(getLastCameraStop()).toEqual({ center: PARIS, zoom: 11 });
  });

  test('another screen can show a waypoint on the map', async () => {
    const services = await openMap();
    const waypointId = await addCache(services, PARIS);

    await openScreen('Map', { focus: { waypointId } });

    await waitFor(() => expectCameraAt(PARIS));
  });
});

describe('search', () => {
  test('typed coordinates move the map there and hide no pins', async () => {
    await addCache(await openMap(), PARIS);

    await enterText(SEARCH_LABEL, 'N 48° 51.000 E 002° 21.000');
    await act(async () => fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing'));

    expectCameraAt(PARIS);
    await waitForPinCount(1);
  });

  test('a result opens its cache', async () => {
    await addCache(await openMap(), { ...PARIS, name: 'Pont Neuf' });

    await enterText(SEARCH_LABEL, 'neuf');
    await press(/^Pont Neuf/);

    await waitFor(() => expectCameraAt(PARIS));
    expect(await screen.findByRole('button', { name: 'Set as target' })).toBeOnTheScreen();
  });
});
