import { BrokenXmlError } from './cutElements';
import { getAttribute, getChildText, parseElement } from './parseElement';

test('elements with the same template keep their own values', () => {
  const elements = ['1', 'B &amp; C', ''].map((value) =>
    parseElement(`<wpt lat="${value}"> <name>${value}</name> <type>0</type> </wpt>`),
  );

  expect(elements.map((element) => getAttribute(element, 'lat'))).toEqual(['1', 'B & C', null]);
  expect(elements.map((element) => getChildText(element, 'name'))).toEqual(['1', 'B & C', null]);
  expect(elements.map((element) => getChildText(element, 'type'))).toEqual(['0', '0', '0']);
});

test('quotes and ">" in values and processing instructions are not markup', () => {
  const element = parseElement(
    `<wpt a = 'x">' b="it's"><name>one "<?note a > b?>two' > 3</name><type>t</type></wpt>`,
  );

  expect(element.attributes).toEqual({ a: 'x">', b: "it's" });
  expect(element.children.map(({ text }) => text)).toEqual([`one "two' > 3`, 't']);
});

test('unbalanced tags are rejected on every call', () => {
  const parseUnbalancedElement = () => parseElement('<wpt><name>a</wpt>');

  expect(parseUnbalancedElement).toThrow(BrokenXmlError);
  expect(parseUnbalancedElement).toThrow(BrokenXmlError);
});
