import { getTableColumns, getTableName, type SQL, sql, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { waypoints } from '../../database/schema/waypoints';
import type { SqlValue } from '../../types/sql';

export interface RowMapper<Row> {
  /** Every column of the table, in the order that parseRow expects. */
  columns: SQL;
  columnCount: number;
  /** offset is the index in values of the table's first column. */
  parseRow(values: SqlValue[], offset?: number): Row;
}

/**
 * Maps the result of a query's values(). Drizzle's own mapping inspects the class of a column for every
 * value, which takes several times as long as the query without a JIT.
 */
export function createRowMapper<T extends Table>(table: T): RowMapper<T['$inferSelect']> {
  const fields = Object.entries(getTableColumns(table)).map(([key, column], index) => ({
    key,
    column,
    index,
  }));
  return {
    columns: sql.raw(fields.map(({ key }) => `"${getTableName(table)}"."${toSnakeCase(key)}"`).join()),
    columnCount: fields.length,
    parseRow(values, offset = 0) {
      const row: Record<string, unknown> = {};
      for (const { key, column, index } of fields) {
        const value = values[offset + index];
        row[key] = value === null ? null : column.mapFromDriverValue(value);
      }
      return row as T['$inferSelect'];
    },
  };
}

export const waypointMapper = createRowMapper(waypoints);

/** Runs a query whose only column is a waypoint id. */
export async function readIds(query: { values(): Promise<unknown> }): Promise<string[]> {
  return ((await query.values()) as [string][]).flat();
}
