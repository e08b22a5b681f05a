import fc from 'fast-check';

import { getBearing, getDestination, getDistanceM, normalizeBearing, normalizeLongitude } from './geodesy';

const FLINDERS_PEAK = { lat: -37.95103342, lon: 144.42486789 };
const BUNINYONG = { lat: -37.65282114, lon: 143.92649553 };

test('the distance from Flinders Peak to Buninyong is 54.9 km', () => {
  expect(getDistanceM(FLINDERS_PEAK, BUNINYONG) / 1000).toBeCloseTo(54.9, 1);
});

test('the bearing from Flinders Peak to Buninyong is 307°', () => {
  expect(getBearing(FLINDERS_PEAK, BUNINYONG)).toBeCloseTo(307, 0);
});

test('the distance across the antimeridian takes the short way', () => {
  expect(getDistanceM({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBeCloseTo(222.4, 1);
});

test('a destination is at the given distance from its origin', () => {
  const integer = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      integer(-89, 89),
      integer(-180, 179),
      integer(0, 359),
      integer(1, 1e6),
      (lat, lon, bearing, distanceM) => {
        expect(getDistanceM({ lat, lon }, getDestination({ lat, lon }, bearing, distanceM))).toBeCloseTo(
          distanceM,
          1,
        );
      },
    ),
    { seed: 1 },
  );
});

test('a bearing of -90° is 270°', () => {
  expect(normalizeBearing(-90)).toBe(270);
});

test('a longitude of 190° is -170°', () => {
  expect(normalizeLongitude(190)).toBe(-170);
});
