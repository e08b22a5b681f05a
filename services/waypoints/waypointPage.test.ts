import fc from 'fast-check';

import { waypoints } from '../../database/schema/waypoints';
import { createTestServices } from '../../tests/support/services';
import { insertWaypoint } from '../../tests/support/waypoints';
import { EMPTY_FILTER, WAYPOINT_SORTS } from '../../types/filter';
import { getDestination, getDistanceM } from '../../utils/geodesy';
import { InvalidCursorError } from './cursor';
import { computeDerivedColumns } from './derivedColumns';
import { findNearestWaypoint } from './waypointPage';

// With a small limit, a few rows exercise both the index ranges and the table scan.
jest.mock('../../config/waypointLimits', () => ({
  ...jest.requireActual('../../config/waypointLimits'),
  MAX_RANGE_ROW_COUNT: 25,
}));

const ORIGIN = { lat: 52.37, lon: 4.89 };

async function replaceWaypoints(services, columnSets) {
  await services.context.runTransaction(async (transaction) => {
    await transaction.delete(waypoints);
    const rows = columnSets.map((columns, index) => {
      const row = {
        id: `id-${index}`,
        kind: 'cache',
        code: `GC${index}`,
        name: 'Mill Pond',
        type: 'traditional',
        typeImage: 'traditional',
        updatedAt: new Date(),
        ...ORIGIN,
        ...columns,
      };
      return { ...row, ...computeDerivedColumns(row) };
    });
    while (rows.length > 0) await transaction.insert(waypoints).values(rows.splice(0, 500));
  });
}

async function readAllPages(services, request) {
  const rows = [];
  let cursor = null;
  do {
    const page = await services.waypoints.getPage({
      filter: EMPTY_FILTER,
      origin: ORIGIN,
      ...request,
      cursor,
    });
    rows.push(...page.waypoints);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

async function readNames(services, request) {
  return (await readAllPages(services, request)).map((row) => row.name);
}

const double = (min, max) => fc.double({ min, max, noNaN: true });
const originArbitrary = fc.record({
  lat: fc.oneof(double(-90, 90), double(88, 90), double(-90, -88)),
  lon: fc.oneof(double(-180, 180), double(179.9, 180), double(-180, -179.9)),
});
// Distances are spread over every order of magnitude from 1 m to 16,000 km.
const offsetArbitrary = fc.record({
  bearing: fc.integer({ min: 0, max: 359 }),
  distanceM: fc.integer({ min: 0, max: 720 }).map((exponent) => 10 ** (exponent / 100)),
});
const cacheArbitrary = fc.record({
  original: offsetArbitrary,
  corrected: fc.option(offsetArbitrary, { freq: 2 }),
});

test('distance order equals haversine order of the corrected coordinates, anywhere on Earth', async () => {
  const services = await createTestServices();
  const property = fc.asyncProperty(
    originArbitrary,
    fc.array(cacheArbitrary, { minLength: 10, maxLength: 40 }),
    fc.integer({ min: 1, max: 8 }),
    async (origin, caches, limit) => {
      const locate = (offset) => offset && getDestination(origin, offset.bearing, offset.distanceM);
      const points = caches.map((cache) => ({
        original: locate(cache.original),
        corrected: locate(cache.corrected),
      }));
      await replaceWaypoints(
        services,
        points.map(({ original, corrected }) => ({
          ...original,
          correctedLat: corrected?.lat,
          correctedLon: corrected?.lon,
        })),
      );
      const distancesM = points.map(({ original, corrected }) => getDistanceM(origin, corrected ?? original));

      const rows = await readAllPages(services, { sort: 'distance', origin, limit });

      const expectedM = [...distancesM].sort((first, second) => first - second);
      expect(rows.map((row) => distancesM[Number(row.code.slice(2))])).toEqual(
        expectedM.map((distanceM) => expect.closeTo(distanceM, 3)),
      );
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 60 });
});

describe.each(WAYPOINT_SORTS)('sort %s', (sort) => {
  test.each([false, true])(
    'reaches ties and missing values exactly once (isReversed: %s)',
    async (isReversed) => {
      const services = await createTestServices();
      const complete = { difficulty: 2, terrain: 2, favouritePoints: 7, hiddenDate: '2020-05-01' };
      const incomplete = { lat: null, lon: null, name: '' };
      await replaceWaypoints(services, [...Array(7).fill(complete), ...Array(7).fill(incomplete)]);

      const rows = await readAllPages(services, { sort, isReversed, limit: 3 });

      expect(rows).toHaveLength(14);
      expect(new Set(rows.map((row) => row.id)).size).toBe(14);
    },
  );
});

test.each(['distance', 'name'])('sort %s finds rare matches beyond the index range', async (sort) => {
  const services = await createTestServices();
  await replaceWaypoints(
    services,
    Array.from({ length: 130 }, (_, index) => ({
      name: `Cache ${index}`,
      lat: ORIGIN.lat + index / 10_000,
      pin: index % 60 === 5 ? 'green' : 'default',
    })),
  );

  const names = await readNames(services, { sort, filter: { ...EMPTY_FILTER, pins: ['green'] }, limit: 2 });

  expect(names).toEqual(['Cache 5', 'Cache 65', 'Cache 125']);
});

test.each([
  ['distance', { lat: 52.38 }, { lat: 53 }, { lat: null, lon: null }],
  ['difficulty', { difficulty: 1.5 }, { difficulty: 4 }, {}],
  ['terrain', { terrain: 1 }, { terrain: 1.5 }, {}],
  ['favouritePoints', { favouritePoints: 120 }, { favouritePoints: 0 }, {}],
  ['hiddenDate', { hiddenDate: '2024-01-02' }, { hiddenDate: '2003-12-31' }, {}],
])('sort %s puts a missing value last in both directions', async (sort, first, second, missing) => {
  const services = await createTestServices();
  await replaceWaypoints(services, [
    { name: 'Missing', ...missing },
    { name: 'Second', ...second },
    { name: 'The first', ...first },
  ]);

  expect(await readNames(services, { sort })).toEqual(['The first', 'Second', 'Missing']);
  expect(await readNames(services, { sort, isReversed: true })).toEqual(['Second', 'The first', 'Missing']);
});

test('name order ignores case and accents', async () => {
  const services = await createTestServices();
  await replaceWaypoints(services, [{ name: 'Zoo' }, { name: 'Église' }, { name: 'abbey' }]);

  expect(await readNames(services, { sort: 'name' })).toEqual(['abbey', 'Église', 'Zoo']);
});

test('name order compares numbers by value', async () => {
  const services = await createTestServices();
  await replaceWaypoints(services, [{ name: 'Towpath #10' }, { name: 'Towpath #2' }]);

  expect(await readNames(services, { sort: 'name' })).toEqual(['Towpath #2', 'Towpath #10']);
});

test('distance order without a position is name order', async () => {
  const services = await createTestServices();
  await replaceWaypoints(services, [{ name: 'Zoo' }, { name: 'Abbey', lat: 10 }]);

  expect(await readNames(services, { sort: 'distance', origin: null, limit: 1 })).toEqual(['Abbey', 'Zoo']);
});

test('a page holds the same values as a query through drizzle', async () => {
  const services = await createTestServices();
  await insertWaypoint(services, { found: true, listedAt: new Date('2024-05-01') });

  const rows = await readAllPages(services, { sort: 'name' });

  expect(rows).toEqual(await services.context.database.select().from(waypoints));
});

test('a malformed cursor is rejected', async () => {
  const services = await createTestServices();

  const page = services.waypoints.getPage({ filter: EMPTY_FILTER, sort: 'name', cursor: '[1]' });

  await expect(page).rejects.toThrow(InvalidCursorError);
});

test('findNearest skips excluded ids', async () => {
  const services = await createTestServices();
  const nearestId = await insertWaypoint(services, { name: 'Nearest' });
  await insertWaypoint(services, { name: 'Next', lat: 52.4 });
  await insertWaypoint(services, { name: 'Far', lat: 53 });

  expect(await findNearestWaypoint(services.context, EMPTY_FILTER, ORIGIN, [nearestId])).toMatchObject({
    name: 'Next',
  });
});

test('findNearest never returns a waypoint without coordinates', async () => {
  const services = await createTestServices();
  await insertWaypoint(services, { lat: null, lon: null });

  expect(await findNearestWaypoint(services.context, EMPTY_FILTER, ORIGIN)).toBeNull();
});
