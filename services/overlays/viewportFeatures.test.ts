import { importText } from '../../tests/support/imports';
import {
  createKml,
  createLine,
  createPlacemark,
  createPoint,
  createPolygon,
  createRectangle,
  getAllFeatures,
} from '../../tests/support/kml';
import { createTestServices } from '../../tests/support/services';

/** 2,000 positions over two degrees, which zigzag by about 20 m. */
const ZIGZAG = Array.from({ length: 2000 }, (_, index) => [4 + index / 1000, 52 + (index % 2) * 0.0002]);

async function createServicesWithShapes(...geometries) {
  const services = await createTestServices();
  await importText(services, 'a.kml', createKml(...geometries.map((geometry) => createPlacemark(geometry))));
  return services;
}

async function getTypesInView(services, west, south, east, north) {
  const { features } = await services.overlays.getFeatures({ west, south, east, north }, 16);
  return features.map(({ geometry }) => geometry.type);
}

function countSegments(features) {
  return features.reduce((count, { geometry }) => count + geometry.coordinates.length - 1, 0);
}

test('shapes outside the view are left out', async () => {
  const services = await createServicesWithShapes(
    createPoint([4, 52]),
    createLine([
      [10, 52],
      [11, 52],
    ]),
  );

  expect(await getTypesInView(services, 3, 51, 5, 53)).toEqual(['Point']);
});

test('a polygon that surrounds the view is returned', async () => {
  const services = await createServicesWithShapes(createPolygon(createRectangle(0, 50, 10, 55)));

  expect(await getTypesInView(services, 4, 52, 4.01, 52.01)).toEqual(['Polygon']);
});

test('a view across the antimeridian has the shapes on both sides', async () => {
  const services = await createServicesWithShapes(
    createPoint([179, 0]),
    createPoint([0, 0]),
    createPoint([-179, 0]),
  );

  expect(await getTypesInView(services, 178, -1, -178, 1)).toEqual(['Point', 'Point']);
});

test('a polygon across the antimeridian does not span the rest of the world', async () => {
  const services = await createServicesWithShapes(createPolygon(createRectangle(179, 0, -179, 1)));

  expect([
    await getTypesInView(services, -179.6, 0, -179.4, 1),
    await getTypesInView(services, 0, 0, 1, 1),
  ]).toEqual([['Polygon'], []]);
});

test('a line has every segment exactly once at street level', async () => {
  const services = await createServicesWithShapes(createLine(ZIGZAG));

  expect(countSegments(await getAllFeatures(services, 16))).toBe(1999);
});

test('a line is simplified at country level', async () => {
  const services = await createServicesWithShapes(createLine(ZIGZAG));

  expect(countSegments(await getAllFeatures(services, 6))).toBeLessThan(10);
});

test('only the part of a long line that is in view is returned', async () => {
  const services = await createServicesWithShapes(createLine(ZIGZAG));

  expect(await getTypesInView(services, 4, 51.9, 4.01, 52.1)).toEqual(['LineString']);
});

test('points that would cover each other are drawn once', async () => {
  const services = await createServicesWithShapes(createPoint([4, 52]), createPoint([4.001, 52]));

  expect([(await getAllFeatures(services, 4)).length, (await getAllFeatures(services, 16)).length]).toEqual([
    1, 2,
  ]);
});
