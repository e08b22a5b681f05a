import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { type Waypoint, waypoints } from '../../database/schema/waypoints';
import type { SqlValue } from '../../types/sql';

// Drizzle inspects the class of a column for every value that it maps. Without a JIT, that takes
// several times as long as the query of a page.

const COLUMNS = Object.entries(getTableColumns(waypoints));

/** Every column of waypoints, in the order that parseWaypoint expects. */
export const WAYPOINT_COLUMNS = sql.raw(COLUMNS.map(([key]) => `"${toSnakeCase(key)}"`).join());

export function parseWaypoint(values: SqlValue[]): Waypoint {
  const waypoint: Record<string, unknown> = {};
  COLUMNS.forEach((entry, index) => {
    const value = values[index];
    waypoint[entry[0]] = value === null ? null : entry[1].mapFromDriverValue(value);
  });
  return waypoint as Waypoint;
}

/** Runs a query whose only column is a waypoint id. */
export async function readIds(query: { values(): Promise<unknown> }): Promise<string[]> {
  return ((await query.values()) as [string][]).flat();
}
