import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { showMessage } from '../../contexts/snackbarStore';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { UserFacingError } from '../../services/errors';
import { closeApp, createAppAdapters, enterText, openScreen, press, renderApp } from '../support/app';
import { insertWaypoint } from '../support/waypoints';

/** The target is 111 m due north of the user. */
async function openCompass(platform = createAppAdapters()) {
  const services = await renderApp(platform);
  await act(async () => {
    await services.target.set(
      await insertWaypoint(services, { lat: 52.371, lon: 4.89, details: { hint: 'Under the root' } }),
    );
    platform.location.setPosition({ lat: 52.37, lon: 4.89, accuracyM: 4 });
  });
  await openScreen('Compass');
  return services;
}

describe('the compass', () => {
  test('shows the distance, the bearing and the accuracy', async () => {
    await openCompass();

    expect(await screen.findByText('111 m')).toBeOnTheScreen();
    expect(screen.getByText('Bearing 0° · GPS ±4 m')).toBeOnTheScreen();
  });

  test('points left when the user faces east of a target in the north', async () => {
    const services = await openCompass();
    const arrow = await screen.findByTestId('compass-arrow');

    await act(async () => services.platform.location.setHeading(90));

    await waitFor(() => expect(getAnimatedStyle(arrow).transform).toEqual([{ rotate: '-90deg' }]));
  });

  test('says so when the phone has no compass', async () => {
    await openCompass(createAppAdapters({ location: createFakeLocation({ heading: null }) }));

    expect(await screen.findByText(/This phone has no compass/)).toBeOnTheScreen();
  });

  test('shows the error when the target cannot be read', async () => {
    const services = await renderApp();
    jest.spyOn(services.target, 'get').mockRejectedValue(new UserFacingError('The target is unreadable.'));

    await openScreen('Compass');
    await act(async () => services.context.changes.publish('target'));

    expect(await screen.findByText('The target is unreadable.')).toBeOnTheScreen();
  });

  test('reveals the hint on request', async () => {
    await openCompass();

    await press(/Haqre gur ebbg/);

    expect(await screen.findByText('Under the root')).toBeOnTheScreen();
  });

  test('uses feet once Settings says imperial', async () => {
    await openCompass();
    await openScreen('Settings');

    await press(/Distance units/);
    await press(/Imperial/, 'radio');
    await press('Back');

    expect(await screen.findByText('365 ft')).toBeOnTheScreen();
  });
});

describe('Navigate externally', () => {
  async function navigateWithWaze(services) {
    await act(() => services.settings.update({ externalNav: 'waze' }));
    await press('More options');
    await press('Navigate externally');
  }

  test('opens the chosen app at the target', async () => {
    const services = await openCompass();

    await navigateWithWaze(services);

    expect(services.platform.externalApps.openedUrls).toEqual(['waze://?ll=52.371000,4.890000&navigate=yes']);
  });

  test('names the app when it is missing', async () => {
    const services = await openCompass();
    services.platform.externalApps.openUrl = async () => false;

    await navigateWithWaze(services);

    expect(await screen.findByText(/^Waze isn’t installed/)).toBeOnTheScreen();
  });
});

describe('a tile server', () => {
  async function addTileServer() {
    await openScreen('TileServer');
    await enterText('Name', 'Hiking trails');
    await enterText('Tile address', 'https://tiles.example.org/{z}/{x}/{y}.png');
    await press('Save');
    await screen.findByText('The map now uses Hiking trails.');
  }

  test('is still the map provider after a restart', async () => {
    const { platform } = await renderApp();
    await addTileServer();
    await closeApp();

    await renderApp(platform);
    await openScreen('MapProviders');

    expect(await screen.findByRole('radio', { name: /Hiking trails/ })).toBeChecked();
  });

  test('hides Offline maps, which it cannot download', async () => {
    await renderApp();
    await addTileServer();

    await openScreen('Settings');

    await screen.findByText('Map provider');
    expect(screen.queryByText('Offline maps')).not.toBeOnTheScreen();
  });
});

test('a circle radius that a screen reader sets is saved', async () => {
  const services = await renderApp();
  await openScreen('Settings');

  fireEvent(await screen.findByLabelText('Circle radius'), 'valueChange', 200);

  await waitFor(async () => expect(await services.settings.get()).toMatchObject({ circleRadiusM: 200 }));
});

test('a message appears above the keyboard', async () => {
  await renderApp();
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  await act(async () => showMessage('Saved.'));

  const margins = screen
    .getAllByTestId(/^snackbar/)
    .map(({ props }) => StyleSheet.flatten(props.style).marginBottom);
  expect(margins).toContain(384);
});
