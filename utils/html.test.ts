import { extractText } from './html';

test('inline tags leave no gap', () => {
  expect(extractText('22.<b>1</b>23')).toBe('22.123');
});

test('block tags become line breaks', () => {
  expect(extractText('one<br>two')).toBe('one\ntwo');
});

test('entities are decoded once', () => {
  expect(extractText('52&deg; &amp;lt;')).toBe('52° &lt;');
});

test('scripts, styles and comments are not text', () => {
  expect(extractText('<script>a()</script><style>p{}</style><!-- b -->c')).toBe('c');
});
