import { getHost } from './links';

test.each([
  ['https://www.example.com:8080/a?b', 'example.com'],
  ['https://geocaching.com@example.com/', 'example.com'],
  ['https://example.com\\@geocaching.com/', 'example.com'],
])('the host of %s is %s', (url, expected) => {
  expect(getHost(url)).toBe(expected);
});
