import { act, screen, waitFor } from '@testing-library/react-native';

import { formatCache, formatGpx } from '../../dev/demo/pocketQueryXml';
import { enterText, openScreen, press, renderApp } from '../support/app';
import { importText } from '../support/imports';
import { findWaypoint, findWaypointId } from '../support/waypoints';

const MULTI_DESCRIPTION = `
  <p>Stage 1: N 52&deg; 22.250 E 004&deg; 53.400. A is the number of lanterns.</p>
  <p>Stage 2: N 52&deg; 22.(A&times;100) E 004&deg; 53.4A0. B is the year on the plaque.</p>
  <p>Stage 3: N 52&deg; 22.A<b>digitsum(B)</b> E 004&deg; 53.[B:4]. C is the word on the gate.</p>
  <p>The final is at N 52&deg; 22.(A+1)lettervalue(C) E 004&deg; 53.(B-1500)</p>`;

const createCache = (code, name, description = '') =>
  formatCache({ code, name, description, lat: 52.37, lon: 4.89 });

async function importCaches(services, caches, options) {
  await act(() => importText(services, 'caches.gpx', formatGpx(caches), options));
}

async function openDetail(services, code) {
  await openScreen('WaypointDetail', { waypointId: await findWaypointId(services, code) });
  await screen.findByRole('heading', { name: code });
}

async function expectTarget(services, lat, lon) {
  const expected = { displayLat: expect.closeTo(lat, 6), displayLon: expect.closeTo(lon, 6) };
  await waitFor(async () => expect(await services.target.get()).toMatchObject(expected));
}

test('a three-stage multi is solved from its description to the final', async () => {
  const services = await renderApp();
  await importCaches(services, [createCache('GC1MULT', 'Three Bridges', MULTI_DESCRIPTION)]);
  await openDetail(services, 'GC1MULT');
  await press('Scan for waypoints');
  await press('Add 4 waypoints');
  await press('Waypoints 4', 'radio');
  expect(await screen.findByText('Still missing: A, B, C')).toBeOnTheScreen();

  await enterText('Value of A', '3');
  expect(await screen.findByText('N 52° 22.300 E 004° 53.430')).toBeOnTheScreen();

  await enterText('Value of B', '1874');
  expect(await screen.findByText('A part comes to 468.5, which isn’t a whole number.')).toBeOnTheScreen();
  await enterText('Value of B', '1876');
  expect(await screen.findByText('N 52° 22.322 E 004° 53.469')).toBeOnTheScreen();

  await enterText('Value of C', 'Oak');
  expect(await screen.findByText('N 52° 22.427 E 004° 53.376')).toBeOnTheScreen();
  await press('Set Final as target');

  await expectTarget(services, 52.373783, 4.8896);
});

test('a bonus is solved from the values noted at three caches', async () => {
  const services = await renderApp();
  const listId = await act(() => services.lists.create('Dyke Walk'));
  const series = { GC1ONE: ['A', '4'], GC1TWO: ['B', '0'], GC1TRE: ['C', '7'] };
  const bonus = createCache('GC1BON', 'Bonus', 'The bonus is at N 52° 22.ABC E 004° 53.(C-A)BA');
  await importCaches(
    services,
    [...Object.keys(series).map((code) => createCache(code, `Walk ${code}`)), bonus],
    {
      listId,
    },
  );
  await openDetail(services, 'GC1BON');
  await press('Scan for waypoints');
  await press('Add 1 waypoint');
  await press('Waypoints 1', 'radio');
  expect(await screen.findByText('Still missing: A, B, C')).toBeOnTheScreen();
  await press('Back');

  for (const [code, [name, value]] of Object.entries(series)) {
    await openScreen('ListVariables', { listId });
    expect(await screen.findByText(new RegExp(`^Still missing: ${name}`))).toBeOnTheScreen();
    await press('Back');
    await openDetail(services, code);
    await press('Waypoints', 'radio');
    await press('Dyke Walk', 'checkbox');
    await press('Add a variable');
    await enterText('Letter', name);
    await press('Add');
    await enterText(`Value of ${name}`, value);
    await press('Back');
  }

  await openDetail(services, 'GC1BON');
  await press('Waypoints 1', 'radio');
  await press(/^Final/);
  await press('Use as corrected');

  await screen.findByText('Saved as the corrected coordinates.');
  expect(await findWaypoint(services, 'GC1BON')).toMatchObject({
    correctedLat: expect.closeTo(52.37345, 6),
    correctedLon: expect.closeTo(4.8884, 6),
    isCorrectedByUser: true,
  });
});

test('one tap saves a typed formula and makes its result the target', async () => {
  const services = await renderApp();
  await importCaches(services, [createCache('GC1MULT', 'Three Bridges')]);
  await openScreen('Formula', { parentId: await findWaypointId(services, 'GC1MULT') });
  await enterText('Formula', 'N 52 22.A00 E 4 53.A00');
  await enterText('Value of A', '3');

  await press('Set as target');

  await expectTarget(services, 52.371667, 4.888333);
});

test('the result follows a typed value while the database is busy', async () => {
  const services = await renderApp();
  await importCaches(services, [createCache('GC1MULT', 'Three Bridges')]);
  await openScreen('Formula', { parentId: await findWaypointId(services, 'GC1MULT') });
  await enterText('Formula', 'N 52 22.A00 E 004 53.400');
  let releaseDatabase;
  void services.context.runExclusive(() => new Promise((resolve) => (releaseDatabase = resolve)));

  await enterText('Value of A', '3');

  expect(await screen.findByText('N 52° 22.300 E 004° 53.400')).toBeOnTheScreen();
  await act(async () => releaseDatabase());
});

test('a result with two decimals is flagged and not padded', async () => {
  const services = await renderApp();
  await importCaches(services, [createCache('GC1MULT', 'Three Bridges')]);
  await openScreen('Formula', { parentId: await findWaypointId(services, 'GC1MULT') });

  await enterText('Formula', 'N 52 22.(5*5) E 004 53.400');

  expect(await screen.findByText('N 52° 22.25 E 004° 53.400')).toBeOnTheScreen();
  expect(screen.getByText(/don’t have three decimals/)).toBeOnTheScreen();
});

test('the detail of a flagged formula waypoint says so beside its coordinates', async () => {
  const services = await renderApp();
  await importCaches(services, [createCache('GC1MULT', 'Three Bridges')]);
  const parentId = await findWaypointId(services, 'GC1MULT');
  const formula = 'N 52 22.(5*5) E 004 53.400';
  await act(() => services.formulas.save({ parentId, name: 'Final', typeImage: 'final', formula }));

  await openDetail(services, 'GC1MULT-U1');

  expect(await screen.findByText('Doubtful result: check your values')).toBeOnTheScreen();
});

test('a projection from a cache becomes its child', async () => {
  const services = await renderApp();
  await importCaches(services, [createCache('GC1MULT', 'Three Bridges')]);
  const waypointId = await findWaypointId(services, 'GC1MULT');
  await openScreen('Projection', { waypointId });
  await enterText('Bearing', '0');
  await enterText('Distance', '1854.6');

  await press('Add waypoint');

  await screen.findByText('Part of GC1MULT');
  expect(screen.getByText('N 52° 23.200 E 004° 53.400')).toBeOnTheScreen();
});

test('a projection can start from the current position', async () => {
  const services = await renderApp();
  await act(async () => services.platform.location.setPosition({ lat: 0, lon: 0 }));
  await openScreen('Projection');
  await enterText('Bearing', '90');
  await enterText('Distance', '111,3195');
  await press('km', 'radio');

  await press('Add waypoint');

  await screen.findByRole('heading', { name: 'WP0001' });
  expect(screen.getByText('N 00° 00.000 E 001° 00.000')).toBeOnTheScreen();
});
