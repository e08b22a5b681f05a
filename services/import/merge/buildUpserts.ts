import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqlStatement, SqlValue } from '../../../types/sql';
import { yieldToEventLoop } from '../eventLoop';

/** SQLite allows 32,766. A smaller statement holds the JS thread for less time. */
const MAX_PARAMETER_COUNT = 4000;

/**
 * Returns the statements that insert rows, which all have the same keys. A row that conflicts on conflictKeys updates the stored row.
 * Drizzle's query builder allocates several objects a parameter, which dominates an import without a JIT.
 */
export async function buildUpserts<Table extends SQLiteTable>(
  table: Table,
  rows: readonly Table['$inferInsert'][],
  conflictKeys: readonly (keyof Table['$inferInsert'] & string)[],
): Promise<SqlStatement[]> {
  if (!rows[0]) return [];
  const keys = Object.keys(rows[0]);
  const columns: Record<string, SQLiteColumn> = getTableColumns(table);
  const quoteKey = (key: string): string => `"${toSnakeCase(key)}"`;
  const assignments = keys
    .filter((key) => !conflictKeys.includes(key))
    .map((key) => `${quoteKey(key)} = excluded.${quoteKey(key)}`);
  const head = `INSERT INTO "${getTableName(table)}" (${keys.map(quoteKey).join()}) VALUES `;
  const tail = ` ON CONFLICT (${conflictKeys.map(quoteKey).join()}) DO UPDATE SET ${assignments.join()}`;
  const placeholders = `(${keys.map(() => '?').join()})`;
  const maxRowCount = Math.floor(MAX_PARAMETER_COUNT / keys.length);

  const statements: SqlStatement[] = [];
  for (let start = 0; start < rows.length;) {
    // Powers of two keep the number of distinct statements small enough for the driver's cache.
    const rowCount = 2 ** Math.floor(Math.log2(Math.min(maxRowCount, rows.length - start)));
    const statementRows: readonly Record<string, unknown>[] = rows.slice(start, start + rowCount);
    start += rowCount;
    const parameters: unknown[] = [];
    for (const row of statementRows) {
      for (const key of keys) {
        const value = row[key];
        const isSqlValue = value === null || typeof value === 'string' || typeof value === 'number';
        parameters.push(isSqlValue ? value : columns[key]?.mapToDriverValue(value));
      }
    }
    statements.push({
      sql: head + `${placeholders},`.repeat(rowCount - 1) + placeholders + tail,
      parameters: parameters as SqlValue[],
    });
    await yieldToEventLoop();
  }
  return statements;
}
