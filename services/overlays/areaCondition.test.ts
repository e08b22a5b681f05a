import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import { waypoints } from '../../database/schema/waypoints';
import { createBackup, restoreBackup } from '../../tests/support/backups';
import { importText } from '../../tests/support/imports';
import {
  createKml,
  createLine,
  createPlacemark,
  createPolygon,
  createRectangle,
  findFileId,
} from '../../tests/support/kml';
import { createTestServices } from '../../tests/support/services';
import { insertWaypoint } from '../../tests/support/waypoints';
import { EMPTY_FILTER } from '../../types/filter';
import { getDestination } from '../../utils/geodesy';
import { buildFilterCondition } from '../waypoints/filterCondition';
import { createPolygonMatcher } from './area/polygonMatcher';

const POLYGON_WITH_HOLE = createPolygon(createRectangle(4, 50, 7, 53), createRectangle(5, 51, 6, 52));
const ISLAND = createPolygon(createRectangle(10, 50, 11, 51));

let services;
let fileId;
beforeEach(async () => {
  services = await createTestServices();
});

async function importArea(...geometries) {
  await importText(
    services,
    'area.kml',
    createKml(createPlacemark(`<MultiGeometry>${geometries.join('')}</MultiGeometry>`)),
  );
  fileId = await findFileId(services, 'area.kml');
}

async function insertWaypoints(positionsByCode) {
  for (const [code, { lat, lon }] of Object.entries(positionsByCode))
    await insertWaypoint(services, { code, lat, lon });
}

async function getMatchingCodes(mode, distanceM = 0) {
  const condition = await buildFilterCondition(services.context, {
    ...EMPTY_FILTER,
    area: { fileId, mode, distanceM },
  });
  const rows = await services.context.database
    .select()
    .from(waypoints)
    .where(condition)
    .orderBy(waypoints.code);
  return rows.map(({ code }) => code);
}

describe('polygons', () => {
  beforeEach(async () => {
    await importArea(POLYGON_WITH_HOLE, ISLAND);
    await insertWaypoints({
      LAND: { lat: 50.5, lon: 4.5 },
      HOLE: { lat: 51.5, lon: 5.5 },
      ISLAND: { lat: 50.5, lon: 10.5 },
      SEA: { lat: 50.5, lon: 8 },
      UNKNOWN: { lat: null, lon: null },
    });
  });

  test('inside covers every polygon and no hole', async () => {
    expect(await getMatchingCodes('inside')).toEqual(['ISLAND', 'LAND']);
  });

  test('outside covers holes and no waypoint without coordinates', async () => {
    expect(await getMatchingCodes('outside')).toEqual(['HOLE', 'SEA']);
  });

  test('corrected coordinates decide', async () => {
    await insertWaypoint(services, {
      code: 'SOLVED',
      lat: 50.5,
      lon: 8,
      correctedLat: 50.5,
      correctedLon: 4.5,
    });

    expect(await getMatchingCodes('inside')).toContain('SOLVED');
  });

  test('a disabled overlay still filters', async () => {
    await services.files.setEnabled(fileId, false);

    expect(await getMatchingCodes('inside')).toEqual(['ISLAND', 'LAND']);
  });

  describe('after the filter has been used', () => {
    beforeEach(() => getMatchingCodes('inside'));

    test('an imported waypoint matches', async () => {
      await importText(services, 'new.gpx', '<gpx><wpt lat="50.6" lon="4.6"><name>NEW</name></wpt></gpx>');

      expect(await getMatchingCodes('inside')).toEqual(['ISLAND', 'LAND', 'NEW']);
    });

    test('moved waypoints change sides', async () => {
      const { database } = services.context;
      await database.update(waypoints).set({ displayLon: 8 }).where(eq(waypoints.code, 'LAND'));
      await database.update(waypoints).set({ displayLon: 4.5 }).where(eq(waypoints.code, 'SEA'));

      expect(await getMatchingCodes('inside')).toEqual(['ISLAND', 'SEA']);
    });

    test('a waypoint does not inherit the match of a deleted one with the same rowid', async () => {
      await services.context.database.delete(waypoints);
      await insertWaypoints({ SEA: { lat: 50.5, lon: 8 } });

      expect(await getMatchingCodes('inside')).toEqual([]);
    });

    test('restored waypoints match by their restored positions', async () => {
      const backupPath = await createBackup(services);
      await services.context.database.update(waypoints).set({ displayLon: 8 });
      await getMatchingCodes('inside');

      await restoreBackup(services, backupPath);

      expect(await getMatchingCodes('inside')).toEqual(['ISLAND', 'LAND']);
    });

    test('a new version of the overlay applies', async () => {
      await importArea(ISLAND);

      expect(await getMatchingCodes('inside')).toEqual(['ISLAND']);
    });

    test.each(['inside', 'outside'])('%s a deleted overlay matches nothing', async (mode) => {
      await services.files.delete(fileId);

      expect(await getMatchingCodes(mode)).toEqual([]);
    });
  });
});

test('a polygon across the antimeridian covers both sides of it', async () => {
  await importArea(createPolygon(createRectangle(179, -18, -179, -16)));
  await insertWaypoints({
    EAST: { lat: -17, lon: 179.5 },
    WEST: { lat: -17, lon: -179.5 },
    FAR: { lat: -17, lon: 30 },
  });

  expect(await getMatchingCodes('inside')).toEqual(['EAST', 'WEST']);
});

test('more waypoints than one batch are all tested', async () => {
  await importArea(ISLAND);
  const records = Array.from(
    { length: 2500 },
    (_, index) => `<wpt lat="50.5" lon="${index % 2 ? 10.5 : 12}"><name>W${index}</name></wpt>`,
  );
  await importText(services, 'many.gpx', `<gpx>${records.join('')}</gpx>`);

  expect(await getMatchingCodes('inside')).toHaveLength(1250);
});

describe('lines', () => {
  beforeEach(async () => {
    await importArea(
      createLine([
        [5, 60],
        [5, 61],
      ]),
    );
    await insertWaypoints({
      BESIDE490: getDestination({ lat: 60.5, lon: 5 }, 90, 490),
      BESIDE510: getDestination({ lat: 60.5, lon: 5 }, 270, 510),
      BEYOND490: getDestination({ lat: 61, lon: 5 }, 0, 490),
      DIAGONAL600: getDestination({ lat: 61, lon: 5 }, 45, 600),
    });
  });

  test('near measures to the nearest point of a segment', async () => {
    expect(await getMatchingCodes('near', 500)).toEqual(['BESIDE490', 'BEYOND490']);
  });

  test('a distance that was evicted from the cache gives the same result', async () => {
    for (let distanceM = 500; distanceM <= 1500; distanceM += 100) await getMatchingCodes('near', distanceM);

    expect(await getMatchingCodes('near', 500)).toEqual(['BESIDE490', 'BEYOND490']);
  });

  test('outside matches nothing when the overlay has no polygon', async () => {
    expect(await getMatchingCodes('outside')).toEqual([]);
  });
});

test('the quadtree agrees with a test against the whole polygon', () => {
  const createRing = (radii) =>
    [...radii, radii[0]].map((radius, index) => {
      const angle = (2 * Math.PI * (index % radii.length)) / radii.length;
      return [radius * Math.cos(angle), radius * Math.sin(angle)];
    });
  const radii = (min, max) =>
    fc.array(fc.double({ min, max, noNaN: true }), { minLength: 40, maxLength: 200 });
  const gridPositions = Array.from({ length: 41 * 41 }, (_, index) => [
    (index % 41) / 4 - 4.99,
    Math.floor(index / 41) / 4 - 4.99,
  ]);

  fc.assert(
    fc.property(radii(2.1, 5), radii(0.5, 2), (outlineRadii, holeRadii) => {
      const polygon = { type: 'Polygon', coordinates: [createRing(outlineRadii), createRing(holeRadii)] };
      const isInside = createPolygonMatcher([polygon]);

      expect(
        gridPositions.filter(
          ([lon, lat]) => isInside(lat, lon) !== booleanPointInPolygon([lon, lat], polygon),
        ),
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 30 },
  );
});
