import { sanitizeHtml } from './sanitizeHtml';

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

test('a document with too many tags becomes one text node', () => {
  expect(sanitize('<p>a</p>'.repeat(4000))).toBe(`<div style="white-space:pre">${'a\n'.repeat(3999)}a</div>`);
});

test('nested small text is made smaller once', () => {
  expect(sanitize('<small><small><sub>clue')).toBe('<small>clue</small>');
});

test('nested quotations are indented three times', () => {
  expect(sanitize(`${'<blockquote>'.repeat(4)}clue`)).toBe(
    `${'<blockquote>'.repeat(3)}<br>clue${'</blockquote>'.repeat(3)}`,
  );
});

test('the cells of a flattened table stay apart', () => {
  expect(sanitize(`${'<div>'.repeat(24)}<table><tr><td>1</td><td>2</td></tr></table>`)).toContain('<br> 1 2');
});
