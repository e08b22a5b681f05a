import { findTileUrlProblem } from './tileServers';

test.each([
  ['https://tiles.example.org/{z}/{x}/{y}.png?key=1', null],
  ['http://tiles.example.org/{z}/{x}/{y}.png', 'urlNotHttps'],
  ['file:///tiles/{z}/{x}/{y}.png', 'urlNotHttps'],
  ['https://tiles.example.org/{z}/{x}.png', 'urlPlaceholders'],
  ['https://{s}.example.org/{z}/{x}/{y}.png', 'urlPlaceholders'],
])('the problem of %s is %s', (urlTemplate, expectedProblem) => {
  expect(findTileUrlProblem(urlTemplate)).toBe(expectedProblem);
});
