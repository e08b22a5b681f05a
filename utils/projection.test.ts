import { getDestination, getDistanceM } from './geodesy';
import { projectCoordinates } from './projection';

const EQUATOR = { lat: 0, lon: 0 };
/** The length of the degree of latitude at the equator on WGS 84. */
const FIRST_DEGREE_M = 110_574;

// The first row is Geoscience Australia's worked example. The next three are from Karney's geodesic test set.
test.each([
  [
    'Flinders Peak to Buninyong',
    [-37.95103342, 144.42486789],
    306.868158,
    54_972.271,
    [-37.65282114, 143.92649553],
  ],
  ['across the equator', [35.60777, -139.44815], 111.09874843, 8_935_244.56, [-11.17491, -69.95921]],
  ['across the antimeridian', [55.52454, 106.05087], 22.02005988, 4_105_086.171, [77.03196, -162.81766]],
  ['past the South Pole', [-66.99028, 112.2363], 173.73491241, 11_150_344.231, [-12.70631, -74.09656]],
  ['north from the equator', [0, 0], 0, FIRST_DEGREE_M, [1, 0]],
])(
  'the projection %s is within 1 m of the published position',
  (_name, origin, bearing, distanceM, expected) => {
    const result = projectCoordinates({ lat: origin[0], lon: origin[1] }, bearing, distanceM);

    expect(getDistanceM(result, { lat: expected[0], lon: expected[1] })).toBeLessThan(1);
  },
);

test('a sphere misses by more than 0.5% northwards at the equator', () => {
  const errorM = getDistanceM(getDestination(EQUATOR, 0, FIRST_DEGREE_M), { lat: 1, lon: 0 });

  expect(errorM / FIRST_DEGREE_M).toBeGreaterThan(0.005);
});
