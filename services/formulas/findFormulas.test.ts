import { findFormulas } from './findFormulas';

const listFormulas = (text) => findFormulas(text).map((match) => match.formula);

test.each([
  'N 52° 22.A(B+1)C E 004° 53.(A*2)BC',
  'N 52 2A.BCD E 004 5E.FGH',
  'N52°22.abc E004°53.def',
  'N 52° 22.123 E 004° 53.4AB',
  'N 52° 22. (A + B) (C - 2) [D x 3] E 004° 53. (E + 1) F (A - C)',
  'S 33° 51.(A*B)+12 W 070° 29.DEF + 100',
  'N 52° 22.ABC and E 004° 53.DEF',
  'N52° 22.xxx | E004° 53.yyy',
  'N 52°. 22.ABC; E 004°. 53.DEF',
  'N 52° 22.123 + A E 004° 53.456 - B',
  'N 52° 22.abc+10 E 004° 53.def+a',
  'N 52° 22.A x 100 + B E 004° 53.D x 100 + B',
  'N 52° 22.ABC E 004° 53.(DE)(F) x 2',
  'N 52° 22.ABC E 004° 53.400+10xD',
  'N 52° 22.A+1 B-1 C+2 E 004° 53.A+1 B+1 C+1',
  'N 52° 22.123 E 004° 53.456 + A',
  'Nord 52° 22.ABC Ost 004° 53.DEF',
  'N: 52° 22.ABC E: 004° 53.DEF',
  'N 52° 22.ABC - E 004° 53.DEF',
  'N AB° CD.EFG E HIJ° KL.MNO',
  'N 52° 22.digitsum(A)BC E 004° 53.AB digitsum(C)',
])('the scan finds %s in a sentence', (formula) => {
  expect(listFormulas(`The final is at ${formula} and it is dry.`)).toEqual([formula]);
});

test.each([
  '. A is the year',
  ' (see the hint)',
  ' - good luck',
  ' - a tree hides it',
  ' - A tree hides it',
  '\n- A = 4',
  ', E is 5',
])('a formula ends before %j', (suffix) => {
  expect(listFormulas(`N 52° 22.ABC E 004° 53.DEF${suffix}`)).toEqual(['N 52° 22.ABC E 004° 53.DEF']);
});

test('a formula may span two lines', () => {
  expect(listFormulas('(N 52° 22.ABC\nE 004° 53.DEF)')).toEqual(['N 52° 22.ABC E 004° 53.DEF']);
});

test('consecutive formulas stay apart', () => {
  expect(listFormulas('N 52° 22.ABC E 004° 53.DEF N 52° 23.GHI E 004° 54.JKL')).toHaveLength(2);
});

test('a repeated formula is listed once', () => {
  expect(listFormulas('N 52° 22.ABC E 004° 53.DEF or N52 22.ABC E004 53.DEF')).toHaveLength(1);
});

test.each([
  'N 52° 22.123 E 004° 53.456 is the start',
  'N 52° 22.123 E 004° 53.456 - A bench',
  'N 52° 22.123 E 004° 53.456 (A)',
  'N 52° 22.123 E 004° 53.45 a bench',
  'N 52° 22.123 Longitude E 004° 53.456',
  'N 52° 22.123 and E 004° 53.456',
  'N 52° 22.123 East 004° 53.456',
  'N 52o 22.123 E 4o 53.456',
  'N 52° Clue 1. Clue 4 E 13° Clue 2. Clue 3',
  'N 52° 31.North, E 013° 22.East',
  'North 52° 22.123 East 004° 53.456',
  'N 52° 22.123 - E 004° 53.456',
  'SEE THE MAP. GO E TO THE END.NOW',
  'Take the N7 to town, then E 40 to exit.Two miles',
])('%j holds no formula', (text) => {
  expect(listFormulas(text)).toEqual([]);
});
