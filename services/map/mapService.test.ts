import fc from 'fast-check';

import { waypoints } from '../../database/schema/waypoints';
import { createTestServices } from '../../tests/support/services';
import { insertWaypoint } from '../../tests/support/waypoints';
import { EMPTY_FILTER } from '../../types/filter';
import { getMapRegion } from './mapRegion';
import { addScreenOffset } from './mercator';

const SIZE = { width: 390, height: 844 };
const AMSTERDAM = { lat: 52.37, lon: 4.89 };

function getMarkers(services, camera, filter = {}) {
  return services.map.getMarkers({ ...EMPTY_FILTER, ...filter }, getMapRegion(camera, SIZE, 161));
}

async function insertAll(services, rows) {
  const ids = [];
  for (const [index, row] of rows.entries())
    ids.push(await insertWaypoint(services, { code: `GC${index}`, ...row }));
  return ids;
}

test('every waypoint on screen is one pin or is counted in one cluster', async () => {
  const services = await createTestServices();
  const cameras = fc.record({
    center: fc.record({
      lat: fc.integer({ min: -80, max: 80 }),
      lon: fc.oneof(fc.integer({ min: -180, max: 179 }), fc.constantFrom(-180, 0, 179.9999)),
    }),
    zoom: fc.integer({ min: 10, max: 200 }).map((tenths) => tenths / 10),
  });
  const offsets = fc.array(
    fc.record({ x: fc.integer({ min: -195, max: 195 }), y: fc.integer({ min: -422, max: 422 }) }),
    {
      minLength: 25,
      maxLength: 40,
    },
  );

  await fc.assert(
    fc.asyncProperty(cameras, offsets, async (camera, screenOffsets) => {
      await services.context.database.delete(waypoints);
      await insertAll(
        services,
        screenOffsets.map((offset) => addScreenOffset(camera.center, offset, camera.zoom)),
      );

      const { pins, clusters } = await getMarkers(services, camera);

      expect(clusters.reduce((total, { count }) => total + count, pins.length)).toBe(screenOffsets.length);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a view on the antimeridian has the pins of both sides only', async () => {
  const services = await createTestServices();
  await insertAll(
    services,
    [179.999, -179.999, 180, 0].map((lon) => ({ lat: -16.8, lon })),
  );

  const { pins } = await getMarkers(services, { center: { lat: -16.8, lon: -180 }, zoom: 14 });

  expect(pins.map(({ lon }) => lon).sort()).toEqual([-179.999, 179.999, 180]);
});

test('a cache outside the screen is loaded when its circle reaches in', async () => {
  const services = await createTestServices();
  await insertWaypoint(services, { lat: 52.3714, lon: 4.89 });

  const { pins } = await getMarkers(services, { center: AMSTERDAM, zoom: 20 });

  expect(pins).toHaveLength(1);
});

test('a cluster counts only what the filter matches', async () => {
  const services = await createTestServices();
  await insertAll(
    services,
    Array.from({ length: 9 }, (_, index) => ({ type: index < 6 ? 'multi' : 'traditional' })),
  );

  const markers = await getMarkers(services, { center: AMSTERDAM, zoom: 6 }, { types: ['multi'] });

  expect(markers).toMatchObject({ pins: [], clusters: [{ count: 6 }] });
});

test('a cluster of one position lists all of its waypoints', async () => {
  const services = await createTestServices();
  await insertAll(services, Array(7).fill({}));
  const { clusters } = await getMarkers(services, { center: AMSTERDAM, zoom: 20 });

  expect(await services.map.listClusterWaypoints(EMPTY_FILTER, clusters[0])).toHaveLength(7);
});

test('a solved and highlighted cache has its pin at the corrected coordinates', async () => {
  const services = await createTestServices();
  const id = await insertWaypoint(services, { lat: 10, lon: 10, correctedLat: 52.37, correctedLon: 4.89 });
  await services.lists.addMembers('highlighted', { waypointIds: [id] });

  const { pins } = await getMarkers(services, { center: AMSTERDAM, zoom: 15 });

  expect(pins).toMatchObject([{ ...AMSTERDAM, isSolved: true, isHighlighted: true }]);
});

test('the family of a child is its cache and the children that have coordinates', async () => {
  const services = await createTestServices();
  const [parentId] = await insertAll(services, [{}, {}]);
  const [stageId, parkingId] = await insertAll(services, [
    { kind: 'child', parentId },
    { kind: 'child', parentId },
    { kind: 'child', parentId, lat: null, lon: null },
  ]);

  const pins = await services.map.getFamilyPins([stageId]);

  expect(pins.map(({ id }) => id).sort()).toEqual([parentId, stageId, parkingId].sort());
});

test.each([
  ['the prime meridian', [-1, 2], { west: -1, east: 2 }],
  ['the antimeridian', [178, 179, -179], { west: 178, east: -179 }],
])('the bounds of caches around %s are the narrow box', async (_, longitudes, expectedEdges) => {
  const services = await createTestServices();
  await insertAll(
    services,
    longitudes.map((lon) => ({ lat: 5, lon })),
  );

  expect(await services.map.getBounds(EMPTY_FILTER)).toEqual({ south: 5, north: 5, ...expectedEdges });
});

test('waypoints with no coordinates have no bounds', async () => {
  const services = await createTestServices();
  await insertWaypoint(services, { lat: null, lon: null });

  expect(await services.map.getBounds(EMPTY_FILTER)).toBeNull();
});
