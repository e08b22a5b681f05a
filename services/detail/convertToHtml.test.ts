import { convertLogToHtml, convertTextToHtml } from './convertToHtml';

test('plain text keeps its angle brackets and line breaks', () => {
  expect(convertTextToHtml('A <b> B\r\nC')).toBe('A &lt;b&gt; B<br>C');
});

test('an address in plain text becomes a link without the full stop', () => {
  expect(convertTextToHtml('See https://example.com/a.')).toBe(
    'See <a href="https://example.com/a">https://example.com/a</a>.',
  );
});

test.each([
  ['Loved it <3\nThanks', 'Loved it &lt;3<br>Thanks'],
  ['[b]Found[/b] [color=red]it[/color]', 'Found it'],
  ['<p>Found</p>\n<p>it</p>', '<p>Found</p>\n<p>it</p>'],
])('the log %j becomes %j', (text, expected) => {
  expect(convertLogToHtml(text)).toBe(expected);
});
