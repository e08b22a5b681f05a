import { formatCache, formatGpx } from '../../dev/demo/pocketQueryXml';
import { importText } from '../../tests/support/imports';
import { createTestServices } from '../../tests/support/services';
import { findWaypoint, findWaypointId } from '../../tests/support/waypoints';
import { EMPTY_FILTER } from '../../types/filter';
import { buildEdit, getFormValues } from './waypointForm';

const LISTING = {
  code: 'GC1AAAA',
  name: 'Mill Pond',
  lat: 52.37,
  lon: 4.89,
  corrected: { lat: 52.380001, lon: 4.9 },
  note: 'Imported note',
};

let services;
let cacheId;

const importListing = (fields = {}) =>
  importText(services, 'cache.gpx', formatGpx([formatCache({ ...LISTING, ...fields })]));

beforeEach(async () => {
  services = await createTestServices();
  await importListing();
  cacheId = await findWaypointId(services, 'GC1AAAA');
});

test.each([
  [{ name: 'My pond' }, { name: 'Mill Pond', customName: 'My pond', sortName: 'my pond' }],
  [{ pin: 'red' }, { pin: 'red' }],
  [{ coordinates: { lat: 52.5, lon: 5 } }, { lat: 52.37, correctedLat: 52.5, displayLat: 52.5 }],
  [{ coordinates: null }, { correctedLat: null, displayLat: 52.37 }],
  [{ note: 'My note' }, { note: 'My note' }],
  [{ note: '' }, { note: null }],
])('the edit %j survives a re-import', async (edit, expected) => {
  await services.edits.update(cacheId, edit);

  await importListing();

  expect(await findWaypoint(services, 'GC1AAAA')).toMatchObject(expected);
});

test('after the user removes their own correction, an import supplies one again', async () => {
  await services.edits.setCorrectedCoordinates(cacheId, { lat: 52.5, lon: 5 });
  await services.edits.setCorrectedCoordinates(cacheId, null);

  await importListing();

  expect(await findWaypoint(services, 'GC1AAAA')).toMatchObject({ correctedLat: 52.380001 });
});

test('a note typed in the detail survives a re-import', async () => {
  await services.edits.setNote(cacheId, 'A = 7');

  await importListing();

  expect(await findWaypoint(services, 'GC1AAAA')).toMatchObject({ note: 'A = 7' });
});

test('a form that changes only the pin leaves the other fields to imports', async () => {
  const values = getFormValues(await services.details.get(cacheId));

  await services.edits.update(cacheId, buildEdit({ ...values, pin: 'red' }, values, null));

  expect(await findWaypoint(services, 'GC1AAAA')).toMatchObject({
    customName: null,
    correctedLat: 52.380001,
    isCorrectedByUser: false,
    isNoteEditedByUser: false,
  });
});

test('the search finds a cache by the user’s name for it', async () => {
  await services.edits.update(cacheId, { name: 'Mühle' });

  expect(await services.waypoints.count({ ...EMPTY_FILTER, search: 'muhle' })).toBe(1);
});

test('an empty name restores the listing’s', async () => {
  await services.edits.update(cacheId, { name: 'My pond' });

  await services.edits.update(cacheId, { name: ' ' });

  expect(await findWaypoint(services, 'GC1AAAA')).toMatchObject({ customName: null, sortName: 'mill pond' });
});

test('a listing’s own fields cannot be edited', async () => {
  await services.edits.update(cacheId, { typeImage: 'parking', description: 'Mine' });

  expect(await findWaypoint(services, 'GC1AAAA')).toMatchObject({ kind: 'cache', description: '' });
});

test('the user’s child survives a re-import', async () => {
  await services.edits.create(cacheId, { name: 'Gate', coordinates: { lat: 52.371, lon: 4.891 } });

  await importListing();

  expect(await findWaypoint(services, 'GC1AAAA-U1')).toMatchObject({
    kind: 'child',
    parentId: cacheId,
    name: 'Gate',
    displayLat: 52.371,
    isUserCreated: true,
  });
});

test('the user’s plain waypoints get consecutive codes', async () => {
  await services.edits.create(null, { name: 'Car', coordinates: { lat: 1, lon: 2 } });

  await services.edits.create(null, { name: 'Tent', coordinates: { lat: 3, lon: 4 } });

  expect(await findWaypoint(services, 'WP0002')).toMatchObject({ kind: 'plain', name: 'Tent' });
});

test('every field of the user’s own waypoint can be edited', async () => {
  const id = await services.edits.create(null, { name: 'Car', coordinates: { lat: 1, lon: 2 } });
  const fields = {
    name: 'Draft',
    size: 'micro',
    difficulty: 2,
    terrain: 3.5,
    description: 'Oak',
    hint: 'Low',
  };

  await services.edits.update(id, { ...fields, typeImage: 'multi', coordinates: { lat: 5, lon: 6 } });

  expect(await findWaypoint(services, 'WP0001')).toMatchObject({
    ...fields,
    type: 'multi',
    lat: 5,
    displayLon: 6,
  });
});

test('editing a deleted waypoint says so', async () => {
  await expect(services.edits.update('missing', { pin: 'red' })).rejects.toThrow(
    'This waypoint no longer exists',
  );
});
