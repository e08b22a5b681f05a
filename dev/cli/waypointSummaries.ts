import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '../../database/connection';
import { listingLogs, waypointDetails } from '../../database/schema/listings';
import { waypoints } from '../../database/schema/waypoints';

/** Returns the stored waypoints in the order of their arrival, children last, with no ids or timestamps. */
export function readWaypointSummaries(database: Database): Promise<Record<string, unknown>[]> {
  const parents = alias(waypoints, 'parents');
  const { kind, code, name, lat, lon, correctedLat, correctedLon, type, size, difficulty, terrain, found } =
    waypoints;
  return database
    .select({
      ...{ kind, code, name, lat, lon, correctedLat, correctedLon, type, size, difficulty, terrain, found },
      hint: waypointDetails.hint,
      parentCode: sql`coalesce(${parents.code}, ${waypoints.parentCode})`,
      description: waypointDetails.description,
      note: waypointDetails.note,
      logCount: database.$count(listingLogs, eq(listingLogs.waypointId, waypoints.id)),
    })
    .from(waypoints)
    .innerJoin(waypointDetails, eq(waypointDetails.waypointId, waypoints.id))
    .leftJoin(parents, eq(parents.id, waypoints.parentId))
    .orderBy(sql`${waypoints.kind} = 'child'`, sql`${waypoints}.rowid`);
}
