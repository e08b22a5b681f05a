import { getMapRegion, getRegionBounds } from './mapRegion';
import { getBoundsOfPair, getFittedCamera, getVisibleBounds, isPinUncovered } from './mercator';

const SIZE = { width: 512, height: 512 };
const INSETS = { top: 100, bottom: 200 };
const ANTIMERIDIAN_CAMERA = { center: { lat: 0, lon: 179 }, zoom: 6 };

test('a view across the antimeridian has west greater than east', () => {
  expect(getVisibleBounds(ANTIMERIDIAN_CAMERA, SIZE)).toMatchObject({ west: 176.1875, east: -178.1875 });
});

test('a view wider than the world covers every longitude', () => {
  const bounds = getVisibleBounds({ center: { lat: 0, lon: 90 }, zoom: 1 }, { width: 1200, height: 800 });

  expect(bounds).toMatchObject({ west: -180, east: 180 });
});

test('the region of a view across the antimeridian ends on both sides of it', () => {
  const { west, east } = getRegionBounds(getMapRegion(ANTIMERIDIAN_CAMERA, SIZE, 0));

  expect([Math.round(west), Math.round(east)]).toEqual([175, -176]);
});

test('two points on either side of the antimeridian are fitted across it', () => {
  const bounds = getBoundsOfPair({ lat: 0, lon: -179 }, { lat: 0, lon: 177 });

  expect(getFittedCamera(bounds, SIZE, INSETS).center.lon).toBe(179);
});

test('a fitted box has its corners between the insets', () => {
  const camera = getFittedCamera({ south: 47, west: 6, north: 55, east: 15 }, SIZE, INSETS);

  expect(isPinUncovered({ lat: 47, lon: 6 }, camera, SIZE, INSETS)).toBe(true);
  expect(isPinUncovered({ lat: 54.99, lon: 15 }, camera, SIZE, INSETS)).toBe(true);
});

test('a single point is fitted at street level', () => {
  expect(getFittedCamera({ south: 52, west: 4, north: 52, east: 4 }, SIZE, INSETS).zoom).toBe(16);
});
