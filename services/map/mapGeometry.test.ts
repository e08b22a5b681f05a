import { buildCircleRing, buildDirectLine, getUnitRing } from './mapGeometry';

/** The straight distance between two points on the WGS 84 ellipsoid, through earth-centred coordinates. */
function getChordM(first, second) {
  const [from, to] = [first, second].map(([lon, lat]) => {
    const [phi, lambda] = [lat, lon].map((degrees) => (degrees * Math.PI) / 180);
    const axisRatioSquared = (6_356_752.314 / 6_378_137) ** 2;
    const normalM = 6_378_137 / Math.sqrt(Math.cos(phi) ** 2 + axisRatioSquared * Math.sin(phi) ** 2);
    return [
      normalM * Math.cos(phi) * Math.cos(lambda),
      normalM * Math.cos(phi) * Math.sin(lambda),
      normalM * axisRatioSquared * Math.sin(phi),
    ];
  });
  return Math.hypot(...from.map((value, index) => value - to[index]));
}

test.each([
  [0, 10],
  [0, 161],
  [0, 500],
  [70, 10],
  [70, 161],
  [70, 500],
])('at latitude %i, the vertices and edges of a circle of %i m are within 0.5%%', (lat, radiusM) => {
  const ring = buildCircleRing({ lat, lon: 20 }, radiusM, getUnitRing(1));
  const edgeMiddles = ring
    .slice(1)
    .map((vertex, index) => vertex.map((value, axis) => (value + ring[index][axis]) / 2));

  const errors = [...ring, ...edgeMiddles].map((point) =>
    Math.abs(getChordM([20, lat], point) / radiusM - 1),
  );

  expect(Math.max(...errors)).toBeLessThan(0.005);
});

test('a circle on the antimeridian stays in one piece', () => {
  const longitudes = buildCircleRing({ lat: 0, lon: 179.9999 }, 161, getUnitRing(1)).map(([lon]) => lon);

  expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeCloseTo(0.0029, 4);
});

test.each([
  [179.99, -179.99, 180.01],
  [-179.99, 179.99, -180.01],
])('a line from longitude %d to %d takes the short way', (fromLon, toLon, expectedLon) => {
  expect(buildDirectLine({ lat: -16.8, lon: fromLon }, { lat: -16.8, lon: toLon })).toEqual([
    [fromLon, -16.8],
    [expect.closeTo(expectedLon, 9), -16.8],
  ]);
});

test('a line from Amsterdam to Vancouver passes over Greenland', () => {
  const line = buildDirectLine({ lat: 52.37, lon: 4.89 }, { lat: 49.28, lon: -123.12 });

  expect(Math.max(...line.map(([, lat]) => lat))).toBeCloseTo(70.4, 0);
});
