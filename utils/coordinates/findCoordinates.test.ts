import fc from 'fast-check';

import { getDistanceM } from '../geodesy';
import { COORDINATE_FORMATS, formatCoordinates, parseCoordinates, readCoordinates, scanCoordinates } from '.';

const scanAsText = (html) => scanCoordinates(html).map((coordinates) => formatCoordinates(coordinates));

test.each([
  'N 52° 22.125 E 004° 53.450',
  'N52°22.125E004°53.450',
  'N52 22.125 E4 53.45',
  'n 52 22,125 e 4 53,450',
  'N 52º 22.125′, E 004º 53.450′',
  'N 52˚ 22.125 / O 004˚ 53.450',
  'N 52* 22.125 E 004* 53.450',
  'N 52o 22.125 E 4o 53.450',
  'N: 52° 22. 125 E: 004° 53. 450',
  'N 52 22 125 E 004 53 450',
  'N52.22.125 E004.53.450',
  'North 52° 22.125 East 4° 53.450',
  'Latitude: N 52° 22.125 Longitude: E 004° 53.450',
  "52° 22.125' N 4° 53.450' E",
  'N&nbsp;52&deg;&nbsp;22.125<br>E&#160;004&#176; 53.450',
  '<b>Final</b>N 52° 22.<i>125</i> E 004°\r\n   53.450',
  '<tr><td>N 52° 22.125</td><td>E 004° 53.450</td></tr>',
  'N 52° 22\' 07.5" E 004° 53\' 27"',
  '52°22′7.5″N 4°53′27″E',
  "N 52° 22' 7,5'' E 4° 53' 27''",
  'N 52.36875° E 4.890833°',
  '52.36875N, 4.890833E',
  "it's 52.36875, 4.890833",
  'lat 52.36875 lon 4.890833',
  '52,36875 4,890833',
  '(N 52° 22.125 E 004° 53.450)',
  'N 52° 22.125 — E 004° 53.450',
  'N 52° 22.125 -- E 004° 53.450',
  'N 52° 22.125. E 004° 53.450',
  'N 52° 22.125 · E 004° 53.450',
  'Noord 52° 22.125 en Oost 004° 53.450',
  'N 52 deg 22.125 E 4 deg 53.450',
  'N 52 Grad 22.125 Ost 4 Grad 53.450',
  'N 52-22.125 E 004-53.450',
  "N 52°22'.125 E 004°53'.450",
  'N 52Â° 22.125 E 004Â° 53.450',
  'N 52\ufffd 22.125 E 004\ufffd 53.450',
  'lat=52.36875&amp;lon=4.890833',
  'N 52° 22.125 E 004° 53.45 (parking)',
  'N 52° 22.125 E 004° 53.45 A bench is there',
])('the scan reads %j', (notation) => {
  expect(scanAsText(`<p>Go to ${notation}. Then rest.</p>`)).toEqual(['N 52° 22.125 E 004° 53.450']);
});

test.each([
  ['S 12° 30.000 W 000° 15.000', { lat: -12.5, lon: -0.25 }],
  ['Sud 12° 30.000 et Ouest 000° 15.000', { lat: -12.5, lon: -0.25 }],
  ['Norte 12° 30.000 Oeste 000° 15.000', { lat: 12.5, lon: -0.25 }],
  ['Sur 12° 30.000 Este 000° 15.000', { lat: -12.5, lon: 0.25 }],
  ['Zuid 12° 30.000 Oost 000° 15.000', { lat: -12.5, lon: 0.25 }],
  ['12.5000 South, 0.2500 West', { lat: -12.5, lon: -0.25 }],
  ['−12.5000, –0.2500', { lat: -12.5, lon: -0.25 }],
  ["N 12° 30' E 0° 15'", { lat: 12.5, lon: 0.25 }],
])('the scan gives %j its signs', (notation, expected) => {
  expect(scanCoordinates(notation)).toEqual([expected]);
});

test.each([
  'N 91° 00.000 E 004° 53.450',
  'N 52° 22.125 E 181° 00.000',
  'N 52° 60.000 E 004° 53.450',
  'N 52° 22\' 60" E 004° 53\' 27"',
  'N 52° 22.125 E 004° 53.4AB',
  'N 52° 22.125 E 004° 53.4EF',
  'N 52° 22.125 E 004° 53.45(A+1)',
  'N 52° 22.125 E 004° 53.4??',
  'N 52° 22.125',
  'N 52° 22.125 E 004° 53.4 A B',
  'N 52° 22.125 E 004° 53.4 5 6',
  'N 52° 22.125 E 004° 53.45 (A+1)',
  'N 52° 22.125 E 004° 53.4 _ _',
  'N 52° 22.125 E 004° 53.4...',
  'N 52° 22.125 E 004° 53.4##',
  'N 52° 22.125 E 004° 53.450 + A',
  'N 00° 00.000 E 000° 00.000',
  'S 33.8568, 151.2153',
  'S: 33.8568, 151.2153',
  'South 33.8568, 151.2153',
  '33.8568, 70.6483 West',
  'Tickets are 4.50, 2.25 for children.',
  'Checked 03.04.2021 10.30',
  '<script>go(52.36875, 4.890833)</script>',
  '<img alt="N 52° 22.125 E 004° 53.450">',
])('the scan finds nothing in %j', (html) => {
  expect(scanCoordinates(html)).toEqual([]);
});

test('the scan lists positions in text order', () => {
  expect(scanAsText('First 50.5000, 4.5000 then N 51 00.000 E 5 00.000 N 52 00.000 E 6 00.000')).toEqual([
    'N 50° 30.000 E 004° 30.000',
    'N 51° 00.000 E 005° 00.000',
    'N 52° 00.000 E 006° 00.000',
  ]);
});

test('the scan lists a position in two notations once', () => {
  expect(scanCoordinates('N 52° 22.125 E 004° 53.450 or 52.368750, 4.890833')).toHaveLength(1);
});

test('a field accepts decimal degrees with few decimals', () => {
  expect(parseCoordinates(' 52.37, -4.9 ')).toEqual({ lat: 52.37, lon: -4.9 });
});

test('a field accepts words around a pasted position', () => {
  expect(parseCoordinates('Correct! N 52° 30.000 E 004° 15.000.')).toEqual({ lat: 52.5, lon: 4.25 });
});

test('"O" is west beside a cache in the western hemisphere', () => {
  expect(readCoordinates('N 40° 30.000 O 003° 45.000', { lat: 40, lon: -3 }).coordinates.lon).toBe(-3.75);
});

test.each([
  ['N 95° 00.000 E 004° 00.000', 'latitudeRange'],
  ['52.1, 190.5', 'longitudeRange'],
  ['N 52° 72.000 E 004° 00.000', 'minutesRange'],
  ['N 52° 22.125', 'unrecognised'],
  ['N 52° 22.125 E 004° 53.450 7', 'unrecognised'],
  ['52 22.125 4 53.450', 'unrecognised'],
])('a field refuses %j as %s', (text, problem) => {
  expect(readCoordinates(text)).toEqual({ coordinates: null, problem });
});

test('formatting carries rounded minutes into the degrees', () => {
  expect(formatCoordinates({ lat: 52.9999999, lon: -0.0000001 })).toBe('N 53° 00.000 E 000° 00.000');
});

test.each(COORDINATE_FORMATS)('text in the format %s parses to within 3 m', (format) => {
  const angle = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);
  fc.assert(
    fc.property(angle(90), angle(180), (lat, lon) => {
      expect(
        getDistanceM(parseCoordinates(formatCoordinates({ lat, lon }, format)), { lat, lon }),
      ).toBeLessThan(3);
    }),
    { seed: 1, numRuns: 500 },
  );
});
