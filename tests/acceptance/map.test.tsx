import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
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
  getSourceFeatures,
  layOutMap,
  pressMap,
  pressPin,
  sendCameraChange,
  sendMapChange,
} from '../support/map';
import {
  addCache,
  CACHE_POSITION,
  expectCameraAt,
  openMap,
  PARIS,
  waitForPinCount,
} from '../support/mapScenarios';

jest.mock('expo-haptics');

const SEARCH_LABEL = 'Name, code or coordinates';

beforeEach(() => {
  jest.clearAllMocks();
  useFilterStore.setState(useFilterStore.getInitialState());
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
