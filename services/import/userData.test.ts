import { formatCache, formatChild } from '../../dev/demo/pocketQueryXml';
import { createFakeCache } from '../../dev/fakes/fakeBackendData';
import { importRecords, listWaypoints } from '../../tests/support/imports';
import { createTestServices } from '../../tests/support/services';
import { findWaypoint, findWaypointId } from '../../tests/support/waypoints';
import { mapLiveCache } from '../sources/liveCacheMapping';
import { mergeWaypoints } from './mergeWaypoints';

const CACHE = { code: 'GC1AAAA', name: 'Mill Pond', lat: 52.37, lon: 4.89, type: 'Multi-cache' };
const FINAL = { code: 'FN1AAAA', name: 'Final', lat: 0, lon: 0, type: 'Final Location' };
const LOG = { id: 1, date: '2022-05-01', type: 'Found it', finder: 'muddyboots', text: 'Thanks.' };
const FORMULA = 'N 52° 22.A00 E 004° 53.400';
const SOLVED_POSITION = { lat: 52.375, lon: 4.895 };

let services;
let cacheId;
let finalId;
beforeEach(async () => {
  services = await createTestServices();
  await importListing();
  cacheId = await findWaypointId(services, CACHE.code);
  finalId = await findWaypointId(services, FINAL.code);
});

function importListing(cacheFields = {}, finalFields = {}) {
  return importRecords(services, [
    formatCache({ ...CACHE, logs: [LOG], ...cacheFields }),
    formatChild({ ...FINAL, ...finalFields }),
  ]);
}

function setVariable(value) {
  return services.formulas.setVariable({ kind: 'cache', id: cacheId }, 'A', value);
}

test('an edited child keeps its name, position and note', async () => {
  await services.edits.update(finalId, { name: 'Oak', coordinates: SOLVED_POSITION, note: 'Bring a torch' });
  await importListing({}, { name: 'The end', lat: 52.1, lon: 4.1 });
  expect(await findWaypoint(services, FINAL.code)).toMatchObject({
    name: 'The end',
    customName: 'Oak',
    displayLat: SOLVED_POSITION.lat,
    note: 'Bring a torch',
  });
});

describe.each([
  ['an imported child', 'FN1AAAA', () => finalId],
  ['an own child', 'GC1AAAA-U1', () => undefined],
])('the formula of %s', (_, code, getWaypointId) => {
  beforeEach(async () => {
    const child = { parentId: cacheId, waypointId: getWaypointId(), name: 'Final', typeImage: 'final' };
    await services.formulas.save({ ...child, formula: FORMULA });
    await setVariable('3');
    await importListing({ name: 'Renamed' });
  });

  test('keeps its result', async () => {
    expect((await findWaypoint(services, code)).displayLat).toBeCloseTo(52 + 22.3 / 60, 6);
  });

  test('still follows its variable', async () => {
    await setVariable('6');
    expect((await findWaypoint(services, code)).displayLat).toBeCloseTo(52 + 22.6 / 60, 6);
  });
});

test('variables survive', async () => {
  await setVariable('3');
  const expectedScopes = await services.formulas.getScopes(cacheId);
  await importListing({ name: 'Renamed' });
  expect(await services.formulas.getScopes(cacheId)).toEqual(expectedScopes);
});

test('an imported correction that the user removed stays removed', async () => {
  await importListing({ corrected: SOLVED_POSITION });
  await services.edits.setCorrectedCoordinates(cacheId, null);
  await importListing({ corrected: SOLVED_POSITION });
  expect(await findWaypoint(services, CACHE.code)).toMatchObject({ correctedLat: null });
});

test.each([true, false])('a cleared found flag follows a file in which isFound is %s', async (isFound) => {
  await importListing({ isFound: true });
  await services.lists.removeMembers('found', { waypointIds: [cacheId] });
  await importListing({ isFound });
  expect(await findWaypoint(services, CACHE.code)).toMatchObject({ found: isFound });
});

test('edits made during an import survive it', async () => {
  const records = Array.from({ length: 600 }, (_, index) => formatCache({ ...CACHE, code: `GC${index}` }));
  await importRecords(services, records);
  const ids = await Promise.all(records.map((_, index) => findWaypointId(services, `GC${index}`)));

  const finished = importRecords(services, records);
  for (const id of ids) await services.edits.update(id, { coordinates: SOLVED_POSITION, note: 'Mine' });
  await finished;

  const editedCaches = (await listWaypoints(services)).filter(
    ({ correctedLat, note }) => correctedLat === SOLVED_POSITION.lat && note === 'Mine',
  );
  expect(editedCaches).toHaveLength(600);
});

test('a live result and a GPX file share their cache, child and log', async () => {
  const liveLog = { id: 'GL9', type: 'found', rawType: 'Found it', date: LOG.date, author: LOG.finder };
  const liveCache = createFakeCache({
    logs: [{ ...liveLog, text: '<p>Thanks.</p>', textIsHtml: true }],
    children: [{ ...FINAL, rawType: FINAL.type, description: null }],
  });
  await mergeWaypoints(services.context, mapLiveCache(liveCache), { listedAt: null });
  await importListing();
  expect(await listWaypoints(services)).toMatchObject([
    { code: CACHE.code, logCount: 1 },
    { code: FINAL.code, parentCode: CACHE.code },
  ]);
});

test('a position marked as customcoords corrects the stored original one', async () => {
  const record = formatCache({ ...CACHE, ...SOLVED_POSITION });
  await importRecords(services, [record.replace(' archived=', ' customcoords="true" archived=')]);
  expect(await findWaypoint(services, CACHE.code)).toMatchObject({
    lat: CACHE.lat,
    correctedLat: SOLVED_POSITION.lat,
  });
});

test('an older c:geo export adds the solution of every cache, wherever a batch ends', async () => {
  const codes = Array.from({ length: 400 }, (_, index) => `GC${index}`);
  await importRecords(
    services,
    codes.map((code) => formatCache({ ...CACHE, code })),
  );
  const records = codes.flatMap((code) => [
    formatCache({ ...CACHE, ...SOLVED_POSITION, code }),
    formatChild({ ...FINAL, parent: code }),
    formatChild({ ...CACHE, code: '00', type: 'Original Coordinates', parent: code }),
  ]);
  await importRecords(services, records, { time: '2020-01-01T00:00:00Z' });
  const solvedCaches = (await listWaypoints(services)).filter(({ correctedLat }) => correctedLat !== null);
  expect(solvedCaches).toHaveLength(400);
});
