/** The average width of a bold character of body text. */
const CHARACTER_WIDTH = 10;
const CELL_PADDING = 8;
/** A longer word, such as a web address, may break. */
const MAX_WORD_LENGTH = 14;

export interface ColumnSize {
  /** The width of the longest word, so that no number breaks across lines. */
  minWidth: number;
  /** The column's share of the remaining width. */
  weight: number;
}

export interface TableSize {
  minWidth: number;
  /** Rows with different numbers of cells span different columns, so each number has its own sizes. */
  columnsByCellCount: Map<number, ColumnSize[]>;
}

function measureCell(text: string): ColumnSize {
  const words = text.split(/\s+/);
  const wordLength = words.reduce((length, word) => Math.max(length, word.length), 0);
  return {
    minWidth: CELL_PADDING + CHARACTER_WIDTH * Math.min(wordLength, MAX_WORD_LENGTH),
    weight: Math.sqrt(words.join(' ').trim().length),
  };
}

/** rows holds the text of each cell. The renderer alone would make all columns equally wide. */
export function measureTable(rows: string[][]): TableSize {
  const columnsByCellCount = new Map<number, ColumnSize[]>();
  for (const cells of rows) {
    const previousColumns = columnsByCellCount.get(cells.length);
    const columns = cells.map(measureCell).map(({ minWidth, weight }, index) => ({
      minWidth: Math.max(minWidth, previousColumns?.[index]?.minWidth ?? 0),
      weight: Math.max(weight, previousColumns?.[index]?.weight ?? 0),
    }));
    columnsByCellCount.set(cells.length, columns);
  }
  const rowWidths = [...columnsByCellCount.values()].map((columns) =>
    columns.reduce((width, column) => width + column.minWidth, 0),
  );
  return { minWidth: Math.max(0, ...rowWidths), columnsByCellCount };
}
