import fc from 'fast-check';

import { evaluateFormula } from './evaluateFormula';

const CACHE = { lat: 52.37, lon: 4.89 };
const VALUES = {
  A: '1',
  B: '2',
  C: '3',
  D: '4',
  E: '5',
  F: '6',
  G: '07',
  W: 'Éa b',
  x: '= y×100 + A',
  y: '=B+C',
  P: '=Q',
  Q: '=P+1',
  R: '=A+',
  S: '=Z',
};

const evaluateDecimals = (decimals) => evaluateFormula(`N 52° 22.${decimals} E 004° 53.456`, VALUES, CACHE);

test('a formula gives its position', () => {
  const { coordinates } = evaluateFormula('N 52° 22.A(B+1)C E 004° 53.(A*2)BC', VALUES, CACHE);

  expect(coordinates).toEqual({ lat: expect.closeTo(52.368883, 6), lon: expect.closeTo(4.88705, 6) });
});

test.each([
  ['ABC', '123'],
  ['A B C', '123'],
  ['[A+B][C-A]{F/B}', '323'],
  ['(B×C)(F÷B)(F:C)', '632'],
  ['(B x C)(BxB)0', '640'],
  ['(B X C)00', '600'],
  ['Quersumme(DEF)0', '150'],
  ['(A+B*C)00', '700'],
  ['([A+B]*C)00', '900'],
  ['(AB+100)', '112'],
  ['(-AB+200)', '188'],
  ['ABC + 100', '223'],
  ['A+1 B+1 C+1', '234'],
  ['GA', '071'],
  ['AAA', '111'],
  ['xxx', '501'],
  ['(A+B) x 100', '300'],
  ['Bx60-10', '110'],
  ['(A/49*49)00', '100'],
  ['(D*1.5)(D*0,5)0', '620'],
  ['digitsum(DEF)0', '150'],
  ['QS(DE)digitroot[DEF]0', '960'],
  ['lettervalue(W)00', '800'],
  ["lettervalue('oak')0", '270'],
])('the decimals %s are %s', (decimals, expected) => {
  expect(evaluateDecimals(decimals).text).toBe(`N 52° 22.${expected} E 004° 53.456`);
});

test.each([
  ['N 52 2A.BCD E 004 5E.DEF', 'N 52° 21.234 E 004° 55.456'],
  ['N 52 22. C D E E 004 53. D E F', 'N 52° 22.345 E 004° 53.456'],
  ['N EB° (A+20).CDE E 00D° EC.(E - A)EF', 'N 52° 21.345 E 004° 53.456'],
  ['Nord 52° 22.ABC O 004° 53.DEF', 'N 52° 22.123 E 004° 53.456'],
  ['N: 52° 22.ABC E: 004° 53.DEF', 'N 52° 22.123 E 004° 53.456'],
  ['N 52° 22.ABC - E 004° 53.DEF', 'N 52° 22.123 E 004° 53.456'],
  ['N 52° 22.DEF - E E 004° 53.DEF', 'N 52° 22.451 E 004° 53.456'],
  ["N52°22,ABC', E004°53,DEF'", 'N 52° 22.123 E 004° 53.456'],
])('%s is %s', (formula, expected) => {
  expect(evaluateFormula(formula, VALUES, CACHE).text).toBe(expected);
});

test.each(['S 12° C0.000 W 000° AE.000', 'South 12° C0.000 West 000° AE.000'])(
  '%s is negative',
  (formula) => {
    expect(evaluateFormula(formula, VALUES, null).coordinates).toEqual({
      lat: -12.5,
      lon: -0.25,
    });
  },
);

test.each([
  ['AXY', 'missing', 'X, Y'],
  ['abc', 'missing', 'a, b, c'],
  ['(C/B)00', 'fraction', '1.5'],
  ['(A-C)00', 'negative', '-2'],
  ['(A/(B-B))00', 'divisionByZero', ''],
  ['W00', 'notNumber', 'Éa b'],
  ['lettervalue(A)', 'notWord', '1'],
  ['(99999999*99999999*99999999)', 'tooLarge', ''],
  ['S00', 'missing', 'Z'],
  ['P00', 'circular', 'P'],
  ['R00', 'variableSyntax', 'R'],
  ['(A+', 'syntax', ''],
  ['(A+)BC', 'syntax', ''],
  ['()BC', 'syntax', ''],
  ['(A?B:C)', 'syntax', ''],
  ['(A.constructor)', 'syntax', ''],
])('the decimals %s have no position, because of %s', (decimals, kind, value) => {
  expect(evaluateDecimals(decimals)).toMatchObject({ coordinates: null, problem: { kind, value } });
});

test('minutes of 60 or more have no position', () => {
  expect(evaluateFormula('N 52° F0.000 E 004° 53.456', VALUES, CACHE)).toMatchObject({
    coordinates: null,
    problem: { kind: 'minutesRange' },
  });
});

test.each([
  ['AB', '12'],
  ['yyy', '5'],
  ['AB(D*E)', '1220'],
])('the decimals %s are flagged and shown as %s', (decimals, expected) => {
  expect(evaluateDecimals(decimals)).toMatchObject({
    text: `N 52° 22.${expected} E 004° 53.456`,
    warnings: ['decimalCount'],
  });
});

test('a result far from the cache is flagged', () => {
  expect(evaluateFormula('N 5A° 22.123 E 004° 53.456', VALUES, CACHE).warnings).toEqual(['far']);
});

test('any input gives either a position or a problem', () => {
  const decimals = fc.string({ unit: fc.constantFrom(...'ABWx019 +-*/:()[].,\'"'), maxLength: 12 });
  fc.assert(
    fc.property(decimals, (text) => {
      const { coordinates, problem } = evaluateDecimals(text);
      expect(Number.isFinite(coordinates?.lat)).toBe(problem === null);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
