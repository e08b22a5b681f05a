import { act, screen, waitFor } from '@testing-library/react-native';
import { Image, StyleSheet } from 'react-native';

import { useUnsavedTextStore } from '../../contexts/unsavedTextStore';
import { formatCache, formatGpx } from '../../dev/demo/pocketQueryXml';
import { closeApp, enterText, openScreen, press, renderApp } from '../support/app';
import { importFixture, importText } from '../support/imports';
import { findWaypoint, findWaypointId } from '../support/waypoints';

async function openListing(fields = {}) {
  const services = await renderApp();
  const listing = formatCache({ code: 'GC1AAAA', name: 'Mill Pond', lat: 52.37, lon: 4.89, ...fields });
  await act(() => importText(services, 'cache.gpx', formatGpx([listing])));
  const waypointId = await findWaypointId(services, 'GC1AAAA');
  await openScreen('WaypointDetail', { waypointId });
  await screen.findByRole('heading', { name: 'Mill Pond' });
  return { services, waypointId };
}

test('check 2: a pin set through Edit stays red after a re-import', async () => {
  const services = await renderApp();
  await act(() => importFixture(services, 'three-caches.gpx'));
  await openScreen('WaypointDetail', { waypointId: await findWaypointId(services, 'GC1AAAA') });
  await press('Edit');
  await press('Red', 'radio');
  await press('Save');
  await screen.findByText('Waypoint saved.');

  const job = await act(() => importFixture(services, 'three-caches.gpx'));

  expect(job).toMatchObject({ added: 0, updated: 3 });
  await press('Edit');
  expect(await screen.findByRole('radio', { name: 'Red' })).toBeChecked();
});

test('check 4: a scan creates 1 child waypoint, and a second scan creates none', async () => {
  const { services, waypointId } = await openListing({ description: 'Start at N 52° 22.123 E 004° 53.456.' });

  await press('Scan for waypoints');
  await press('Add 1 waypoint');
  await screen.findByRole('radio', { name: 'Waypoints 1' });
  await press('Scan for waypoints');

  expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
  expect((await services.details.get(waypointId)).children).toMatchObject([
    { lat: expect.closeTo(52.368717, 6), lon: expect.closeTo(4.890933, 6) },
  ]);
});

test('a far-off scan result starts unticked', async () => {
  await openListing({ description: 'Its twin is at N 48° 51.500 E 002° 17.670.' });

  await press('Scan for waypoints');

  expect(await screen.findByRole('checkbox', { name: /N 48° 51.500/ })).not.toBeChecked();
});

test('Edit says what is wrong with coordinates and saves nothing', async () => {
  const { services } = await openListing();
  await press('Edit');

  await enterText('Corrected coordinates', 'N 52 72.100 E 4 53.100');
  await press('Save');

  expect(await screen.findByText('Minutes and seconds must be below 60.')).toBeOnTheScreen();
  expect(await findWaypoint(services, 'GC1AAAA')).toMatchObject({ correctedLat: null });
});

test('corrected coordinates are shown beside the original ones', async () => {
  await openListing();
  await press('Edit');

  await enterText('Corrected coordinates', 'n52 22,5 e4 53,25');
  await press('Save');

  await screen.findByText('Original');
  expect(screen.getByText('N 52° 22.500 E 004° 53.250')).toBeOnTheScreen();
  expect(screen.getByText('N 52° 22.200 E 004° 53.400')).toBeOnTheScreen();
});

test('closing Edit with typed text asks first', async () => {
  await openListing();
  await press('Edit');
  await enterText('Personal note', 'A = 7');

  await press('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a typed note survives the app being closed at once', async () => {
  const { services, waypointId } = await openListing();
  await press('Notes', 'radio');
  await enterText('Personal note', 'A = 7');

  await closeApp();

  await renderApp(services.platform);
  await openScreen('WaypointDetail', { waypointId });
  await press(/^Notes/, 'radio');
  expect(screen.getByLabelText('Personal note')).toHaveDisplayValue('A = 7');
});

describe('a note that cannot be stored', () => {
  let services;
  let waypointId;
  let consoleError;

  const setReadOnly = (isReadOnly) =>
    services.context.runExclusive((driver) => driver.executeScript(`PRAGMA query_only = ${isReadOnly}`));

  beforeEach(async () => {
    ({ services, waypointId } = await openListing());
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await setReadOnly(true);
    await press('Notes', 'radio');
    await enterText('Personal note', 'A = 7');
    await screen.findByText(/^Not saved\./);
    await setReadOnly(false);
  });

  afterEach(() => {
    consoleError.mockRestore();
    return act(async () => useUnsavedTextStore.setState({}, true));
  });

  test('stays in its field', () => {
    expect(screen.getByLabelText('Personal note')).toHaveDisplayValue('A = 7');
  });

  test('can be saved after the user left the screen and came back', async () => {
    await press('Back');
    await openScreen('WaypointDetail', { waypointId });
    await press(/^Notes/, 'radio');

    await press('Try again');

    await waitFor(() => expect(screen.queryByText(/^Not saved\./)).toBeNull());
    expect(await findWaypoint(services, 'GC1AAAA')).toMatchObject({ note: 'A = 7' });
  });

  test('is saved by Edit', async () => {
    await press('Edit');

    await press('Save');

    await screen.findByText('Waypoint saved.');
    expect(await findWaypoint(services, 'GC1AAAA')).toMatchObject({ note: 'A = 7' });
  });
});

test('saving Edit keeps what an import changed while the form was open', async () => {
  const { services } = await openListing();
  await press('Edit');
  await press('Red', 'radio');
  const listing = {
    code: 'GC1AAAA',
    name: 'Mill Race',
    lat: 52.37,
    lon: 4.89,
    corrected: { lat: 52.5, lon: 5 },
  };
  await act(() => importText(services, 'newer.gpx', formatGpx([formatCache(listing)])));

  await press('Save');

  await screen.findByText('Waypoint saved.');
  expect(await findWaypoint(services, 'GC1AAAA')).toMatchObject({
    pin: 'red',
    name: 'Mill Race',
    customName: null,
    correctedLat: 52.5,
  });
});

test('the columns of a table are as wide as their words', async () => {
  await openListing({ description: '<table> <tr> <td>N</td> <td>31.092</td> </tr> </table>' });

  const [narrowWidth, wideWidth] = (await screen.findAllByTestId('td')).map(
    (cell) => StyleSheet.flatten(cell.props.style).flexBasis,
  );

  expect(wideWidth).toBeGreaterThan(3 * narrowWidth);
});

test('Navigate hands the corrected coordinates to the navigation app', async () => {
  const { services } = await openListing({ corrected: { lat: 52.5, lon: 5.25 } });

  await press('Navigate externally');

  expect(services.platform.externalApps.openedUrls).toEqual([expect.stringMatching(/52\.50*(,|%2C)5\.25/)]);
});

test('a description opens its web links and no others', async () => {
  const { services } = await openListing({
    description: '<p><a href="https://example.com/checker">checker</a></p><p><a href="tel:0900">call</a></p>',
  });

  await press('checker', 'link');

  expect(services.platform.externalApps.openedUrls).toEqual(['https://example.com/checker']);
  expect(screen.queryByRole('link', { name: 'call' })).toBeNull();
});

test('a remote picture is requested only after a tap', async () => {
  const getSize = jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(64, 48));
  await openListing({ description: '<img src="https://example.com/gate.jpg" alt="Gate">' });
  await screen.findByText('Tap to load from example.com');
  expect(getSize).not.toHaveBeenCalled();

  await press(/^Gate/);

  expect(await screen.findByRole('img', { name: 'Gate' })).toBeOnTheScreen();
});

test('logs are shown a page at a time', async () => {
  const logs = Array.from({ length: 25 }, (_, index) => ({
    id: index + 1,
    date: `2026-01-${String(index + 1).padStart(2, '0')}`,
    type: 'Found it',
    finder: `finder${index + 1}`,
    text: 'Thanks',
  }));
  await openListing({ logs });
  await press('Logs 25', 'radio');
  expect(await screen.findAllByText('Thanks')).toHaveLength(20);

  await press('Show older logs');

  expect(await screen.findByText('finder1')).toBeOnTheScreen();
});

test('sharing a solved cache does not give away the solution', async () => {
  const { services } = await openListing({
    corrected: { lat: 52.5, lon: 5 },
    url: 'https://example.com/GC1AAAA',
  });

  await press('Share');

  expect(services.platform.externalApps.sharedTexts).toEqual([
    'Mill Pond (GC1AAAA)\nN 52° 22.200 E 004° 53.400\nhttps://example.com/GC1AAAA',
  ]);
});

test('Delete asks, deletes the cache and leaves its detail', async () => {
  const { services } = await openListing();
  await press('More');
  await press('Delete');
  await screen.findByText(/^Delete .*Mill Pond/);

  await press('Delete');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Back' })).toBeNull());
  expect(await findWaypoint(services, 'GC1AAAA')).toBeUndefined();
});
