import { desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '../../database/connection';
import {
  type ListingLog,
  listingLogs,
  type WaypointDetails,
  waypointDetails,
} from '../../database/schema/listings';
import { type Waypoint, waypoints } from '../../database/schema/waypoints';
import type { SqlValue } from '../../types/sql';
import { isInIdSet } from '../waypoints/conditions';
import { createRowMapper, waypointMapper } from '../waypoints/waypointRows';

export interface WaypointRecord {
  waypoint: Waypoint;
  details: WaypointDetails;
  /** The code of the stored parent, else the reference that the child was imported with. */
  parentCode: string | null;
}

const parents = alias(waypoints, 'parents');
const detailsMapper = createRowMapper(waypointDetails);
const logMapper = createRowMapper(listingLogs);

/** Returns the waypoints that match condition, in the order in which they were stored. */
export async function readWaypointRecords(database: Database, condition: SQL): Promise<WaypointRecord[]> {
  const rows = (await database
    .select({
      waypoint: waypointMapper.columns,
      details: detailsMapper.columns,
      parentCode: sql`coalesce(${parents.code}, ${waypoints.parentCode})`,
    })
    .from(waypoints)
    .innerJoin(waypointDetails, eq(waypointDetails.waypointId, waypoints.id))
    .leftJoin(parents, eq(parents.id, waypoints.parentId))
    .where(condition)
    .orderBy(sql`${waypoints}.rowid`)
    .values()) as SqlValue[][];
  return rows.map((row) => ({
    waypoint: waypointMapper.parseRow(row),
    details: detailsMapper.parseRow(row, waypointMapper.columnCount),
    parentCode: row.at(-1) as string | null,
  }));
}

export function groupRows<Row>(rows: Row[], getKey: (row: Row) => string | null): Map<string | null, Row[]> {
  const groups = new Map<string | null, Row[]>();
  for (const row of rows) {
    const group = groups.get(getKey(row));
    if (group) group.push(row);
    else groups.set(getKey(row), [row]);
  }
  return groups;
}

/** Returns logs newest first. limit applies to each waypoint. */
export async function readListingLogs(
  database: Database,
  waypointIds: string[],
  limit?: number,
): Promise<ListingLog[]> {
  const isSelected = isInIdSet(listingLogs.waypointId, waypointIds);
  const newestIds = sql`(
    select id from (
      select id, row_number() over (partition by waypoint_id order by date desc, id) as position
      from ${listingLogs} where ${isSelected}
    ) where position <= ${limit})`;
  const rows = (await database
    .select({ columns: logMapper.columns })
    .from(listingLogs)
    .where(limit === undefined ? isSelected : inArray(listingLogs.id, newestIds))
    .orderBy(desc(listingLogs.date), listingLogs.id)
    .values()) as SqlValue[][];
  return rows.map((row) => logMapper.parseRow(row));
}
