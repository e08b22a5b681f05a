import { buildNavigationUrl, listNavigationApps } from './navigationUrls';

const SYDNEY = { lat: -33.86, lon: 151.21 };

test.each([
  ['android', 'system', 'geo:-33.860000,151.210000?q=-33.860000,151.210000(Gum%20Tree)'],
  ['android', 'googleMaps', 'google.navigation:q=-33.860000,151.210000'],
  ['android', 'waze', 'waze://?ll=-33.860000,151.210000&navigate=yes'],
  ['android', 'osmAnd', 'osmand.navigation:q=-33.860000,151.210000'],
  ['android', 'organicMaps', 'om://map?v=1&ll=-33.860000,151.210000&n=Gum%20Tree'],
  ['ios', 'appleMaps', 'https://maps.apple.com/?daddr=-33.860000,151.210000'],
  ['ios', 'googleMaps', 'comgooglemaps://?daddr=-33.860000,151.210000'],
  ['ios', 'osmAnd', 'osmandmaps://navigate?lat=-33.860000&lon=151.210000&title=Gum%20Tree'],
])('on %s, %s opens %s', (operatingSystem, app, expectedUrl) => {
  expect(buildNavigationUrl(app, operatingSystem, SYDNEY, 'Gum Tree')).toBe(expectedUrl);
});

test('a name cannot add a parameter or end the label', () => {
  expect(buildNavigationUrl('system', 'android', SYDNEY, 'A&z=1 (#2)')).toMatch(
    /\(A%26z%3D1%20%28%232%29\)$/,
  );
});

test('a longitude next to zero is not written with an exponent', () => {
  expect(buildNavigationUrl('waze', 'ios', { lat: 51.5, lon: 1e-7 }, '')).toContain('ll=51.500000,0.000000');
});

test('Android does not offer Apple Maps', () => {
  expect(listNavigationApps('android')).toEqual(['system', 'googleMaps', 'waze', 'osmAnd', 'organicMaps']);
});
