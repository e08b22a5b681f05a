import { convertLogToHtml, convertTextToHtml, sanitizeHtml } from './sanitizeHtml';

const sanitize = (html) => sanitizeHtml(html, (colour) => (colour === 'red' ? '#C00' : null)).html;

test.each([
  '<script>alert(1)</script>',
  '<style>p { color: red }</style>',
  '<iframe src="https://example.com"><b>frame</b></iframe>',
  '<svg><text>vector</text></svg>',
  '<!-- comment -->',
  '<img src="https://example.com/counter.gif" width="1" height="1">',
  '<img src="file:///data/findline.db">',
])('%s is removed', (html) => {
  expect(sanitize(`a${html}b`)).toBe('ab');
});

test('an unknown element keeps its text', () => {
  expect(sanitize('<font face="Arial">A = <o:p>7</o:p></font>')).toBe('A = 7');
});

test('attributes and styles are removed', () => {
  expect(sanitize('<p onclick="go()" style="position:absolute;color:#fff">a</p>')).toBe('<p>a</p>');
});

test('a colour is replaced by its legible equivalent', () => {
  expect(sanitize('<font color="red">A</font>')).toBe('<span style="color:#C00">A</span>');
});

test.each([
  'javascript:go()',
  ' JaVaScRiPt:go()',
  'tel:0900',
  'intent://scan',
  'findline://auth',
  '/relative',
])('a link to %s becomes text', (url) => {
  expect(sanitize(`<a href="${url}">a</a>`)).toBe('a');
});

test.each(['http://example.com/', 'https://example.com/', 'mailto:owner@example.com'])(
  'a link to %s is kept',
  (url) => {
    expect(sanitize(`<a href="${url}">a</a>`)).toBe(`<a href="${url}">a</a>`);
  },
);

test('escaped markup stays text', () => {
  expect(sanitize('&lt;img src=x&gt;')).toBe('&lt;img src=x&gt;');
});

test('remote images are counted, and embedded ones are not', () => {
  const html = '<img src="http://example.com/a.jpg"><img src="data:image/png;base64,AAAA">';

  expect(sanitizeHtml(html, () => null).remoteImageCount).toBe(1);
});

test('deep nesting is flattened and keeps its text', () => {
  expect(sanitize(`${'<b>'.repeat(2000)}clue`)).toBe(`${'<b>'.repeat(24)}clue${'</b>'.repeat(24)}`);
});

test('a document with too many tags becomes plain text', () => {
  expect(sanitize('<b>a</b>'.repeat(4000))).toBe('a'.repeat(4000));
});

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
