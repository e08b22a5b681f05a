import { eq } from 'drizzle-orm';

import { waypointDetails } from '../../database/schema/listings';
import { waypoints } from '../../database/schema/waypoints';
import { computeDerivedColumns } from '../../services/waypoints/derivedColumns';

/** Stores a traditional cache without an import, and returns its id. `details` holds waypoint_details columns. */
export async function insertWaypoint(services, { details = {}, ...columns }) {
  const row = {
    id: services.context.platform.createUuid(),
    kind: 'cache',
    code: 'GC1AAAA',
    sourceId: 'gcLive',
    name: 'Mill Pond',
    customName: null,
    owner: null,
    lat: 52.37,
    lon: 4.89,
    correctedLat: null,
    correctedLon: null,
    type: 'traditional',
    typeImage: columns.type ?? 'traditional',
    size: 'small',
    difficulty: 1.5,
    terrain: 2,
    updatedAt: new Date(),
    ...columns,
  };
  await services.context.runTransaction(async (transaction) => {
    await transaction.insert(waypoints).values({ ...row, ...computeDerivedColumns(row) });
    await transaction.insert(waypointDetails).values({ waypointId: row.id, ...details });
  });
  services.context.changes.publish('waypoints');
  return row.id;
}

/** Returns the columns of waypoints and waypoint_details in one object, or undefined. */
export async function findWaypoint(services, code) {
  const row = await services.context.database
    .select()
    .from(waypoints)
    .innerJoin(waypointDetails, eq(waypointDetails.waypointId, waypoints.id))
    .where(eq(waypoints.code, code))
    .get();
  return row && { ...row.waypoints, ...row.waypoint_details };
}

export async function findWaypointId(services, code) {
  return (await findWaypoint(services, code)).id;
}
