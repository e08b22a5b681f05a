import { measureTable } from './measureTable';

const measureColumns = (rows) => measureTable(rows).columnsByCellCount.get(rows[0].length);

test('a column is as wide as its longest word in any row', () => {
  expect(measureColumns([['N'], ['52° 31.092']])).toMatchObject([{ minWidth: 68 }]);
});

test('a blank column takes none of the remaining width', () => {
  expect(measureColumns([['Text', '\u00a0']])).toMatchObject([{ weight: 2 }, { weight: 0 }]);
});

test('a heading that spans the table does not widen the first column', () => {
  expect(measureColumns([['A', 'B'], ['Instructions']])).toMatchObject([{ minWidth: 18 }, { minWidth: 18 }]);
});

test('a table is at least as wide as its columns', () => {
  expect(measureTable([Array(26).fill('100')]).minWidth).toBe(988);
});
