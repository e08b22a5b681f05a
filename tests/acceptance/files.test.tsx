import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useFilterStore } from '../../contexts/filterStore';
import { formatCache, formatGpx } from '../../dev/demo/pocketQueryXml';
import { EMPTY_FILTER } from '../../types/filter';
import { createAppAdapters, openFromGlobalMenu, openScreen, press, renderApp } from '../support/app';
import { importFixture, importText } from '../support/imports';
import { createKml, createPlacemark, createPolygon, createRectangle, RESERVE_KML } from '../support/kml';
import { getPins, getSourceFeatures, layOutMap } from '../support/map';
import { getFixturePath, writeTemporaryFile } from '../support/services';
import { insertWaypoint } from '../support/waypoints';

afterEach(() => act(() => useFilterStore.getState().setFilter(EMPTY_FILTER)));

async function importThroughPicker(services, ...filePaths) {
  services.platform.files.setPickedFiles(filePaths);
  await openFromGlobalMenu('Files');
  await press('Import a file');
}

/** Returns the value above label in the counts of the only job. */
function getCount(label) {
  let item = screen.getByText(label);
  while (!item.props.accessible) item = item.parent;
  return item.children[0].props.children;
}

async function renderAppWithOverlay() {
  const services = await renderApp();
  await layOutMap();
  await importThroughPicker(services, writeTemporaryFile('reserve.kml', RESERVE_KML));
  await press('Show on map');
  await waitFor(() => expect(getSourceFeatures('overlays')).toHaveLength(1));
  await openFromGlobalMenu('Files');
  return services;
}

async function deleteFile(name) {
  await press(`Options for ${name}`);
  await press('Delete');
  await screen.findByText(`Delete ${name}?`);
  await press('Delete');
  await screen.findByText(`Deleted ${name}.`);
}

test('check 1: importing 3 caches shows added=3 in Info and 3 pins on the map', async () => {
  const services = await renderApp();
  await layOutMap();

  await importThroughPicker(services, getFixturePath('three-caches.gpx'));

  await screen.findByText(/^Done/);
  expect(getCount('Added')).toBe('3');
  await press('Show on map');
  await waitFor(() => expect(getPins()).toHaveLength(3));
});

test('check 3: a text file renamed to .gpx fails with "Not a GPX file."', async () => {
  const services = await renderApp();

  await importThroughPicker(services, writeTemporaryFile('notes.gpx', 'Bring a pen.'));

  expect(await screen.findByText('Not a GPX file.')).toBeOnTheScreen();
});

test('check 12: deleting an enabled KML file removes its overlay, and the app keeps running', async () => {
  await renderAppWithOverlay();

  await deleteFile('reserve.kml');

  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  await press('Back');
  await waitFor(() => expect(getSourceFeatures('overlays')).toEqual([]));
});

test('switching an overlay off removes it from the map', async () => {
  await renderAppWithOverlay();

  const toggle = await screen.findByLabelText('Draw reserve.kml on the map');
  await act(async () => fireEvent(toggle, 'valueChange', false));

  await press('Back');
  await waitFor(() => expect(getSourceFeatures('overlays')).toEqual([]));
});

test('several files are imported at once', async () => {
  const services = await renderApp();

  await importThroughPicker(
    services,
    getFixturePath('three-caches.gpx'),
    writeTemporaryFile('a.kml', RESERVE_KML),
  );

  await waitFor(() => expect(screen.getAllByText(/^Done/)).toHaveLength(2));
});

test('tapping a GPX file imports it again', async () => {
  const services = await renderApp();
  await act(() => importFixture(services, 'three-caches.gpx'));
  await act(() => services.jobs.clearFinished());
  await openFromGlobalMenu('Files');

  await press(/^three-caches\.gpx/);

  await screen.findByText(/^Done/);
  expect(getCount('Updated')).toBe('3');
});

test('a file that launches the app is imported and shown in Info', async () => {
  const platform = createAppAdapters();
  platform.incomingFiles.openUrl(getFixturePath('three-caches.gpx'));

  await renderApp(platform);

  await screen.findByText(/^Done/);
  expect(getCount('Added')).toBe('3');
});

test('a file with no name that is opened while the app runs is imported by its content', async () => {
  const services = await renderApp();

  await act(async () => services.platform.incomingFiles.openUrl(writeTemporaryFile('1042', RESERVE_KML)));

  await screen.findByText(/^Done/);
  expect(screen.getByText('1 area')).toBeOnTheScreen();
});

test('a moved cache opens from the change report', async () => {
  const services = await renderApp();
  const createGpx = (lat) => formatGpx([formatCache({ code: 'GC1AAAA', name: 'Mill Pond', lat, lon: 4.89 })]);
  await act(() => importText(services, 'weekend.gpx', createGpx(52.37)));
  await act(() => services.jobs.clearFinished());
  await act(() => importText(services, 'weekend.gpx', createGpx(52.371)));
  await openScreen('Info');
  await screen.findByText('1 moved');

  await press(/^weekend\.gpx/);
  await screen.findByText('GC1AAAA · Moved 111 m');
  await press(/^Mill Pond/);

  expect(await screen.findByRole('button', { name: 'Set as target' })).toBeOnTheScreen();
});

test('a running job can be cancelled from Info', async () => {
  const services = await renderApp();
  const run = ({ signal }) => new Promise((resolve) => signal.addEventListener('abort', resolve));
  await act(() => services.context.jobRunner.enqueue({ kind: 'download', title: 'Map area', run }));
  await openScreen('Info');

  await press('Cancel Map area');

  expect(await screen.findByText(/^Cancelled/)).toBeOnTheScreen();
});

describe('area filter', () => {
  beforeEach(async () => {
    const services = await renderApp();
    await act(async () => {
      await importText(
        services,
        'park.kml',
        createKml(createPlacemark(createPolygon(createRectangle(4, 52, 5, 53)))),
      );
      await insertWaypoint(services, { code: 'GC1AAAA', name: 'In the park' });
      await insertWaypoint(services, { code: 'GC1BBBB', name: 'In town', lon: 6 });
    });
    await openFromGlobalMenu('Waypoints');
    await press(/^Filter/);
    await press('park.kml', 'checkbox');
    await press('Outside', 'radio');
    await press(/^Show 1 /);
    await waitFor(() => expect(screen.queryByText('In the park')).toBeNull());
  });

  test('the list shows the caches outside an overlay', async () => {
    expect(await screen.findByText('In town')).toBeOnTheScreen();
  });

  test('deleting the overlay clears the filter', async () => {
    await openScreen('Files');
    await deleteFile('park.kml');

    await press('Back');

    expect(await screen.findByText('In the park')).toBeOnTheScreen();
  });
});
