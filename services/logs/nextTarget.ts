import { and, eq, gt } from 'drizzle-orm';

import { logs } from '../../database/schema/logs';
import { type Waypoint, waypoints } from '../../database/schema/waypoints';
import type { WaypointFilter } from '../../types/filter';
import { WAYPOINT_TYPES } from '../../types/waypoint';
import { getDistanceM } from '../../utils/geodesy';
import type { ServiceContext } from '../ServiceContext';
import { getDisplayCoordinates } from '../waypoints/derivedColumns';
import { findNearestWaypoint } from '../waypoints/waypointPage';

/** Without this exclusion, two neighbouring caches that were not found would offer each other. */
const RECENT_SEARCH_MS = 12 * 3_600_000;

export interface NextTarget {
  waypoint: Waypoint;
  distanceM: number;
}

/** Returns the unfound cache that matches filter and is nearest to waypointId, where the user stands. */
export async function findNextTarget(
  context: ServiceContext,
  waypointId: string,
  filter: WaypointFilter,
): Promise<NextTarget | null> {
  const { database } = context;
  const current = await database.select().from(waypoints).where(eq(waypoints.id, waypointId)).get();
  const origin = current && getDisplayCoordinates(current);
  const types = (filter.types.length > 0 ? filter.types : WAYPOINT_TYPES).filter(
    (type) => type !== 'userPoint',
  );
  if (!origin || types.length === 0) return null;

  const recentSearches = await database
    .select({ waypointId: logs.waypointId })
    .from(logs)
    .where(and(gt(logs.date, new Date(Date.now() - RECENT_SEARCH_MS)), eq(logs.type, 'didNotFind')));
  const excludedIds = [current.parentId ?? current.id, ...recentSearches.map((log) => log.waypointId)];
  const waypoint = await findNearestWaypoint(
    context,
    { ...filter, types, found: false },
    origin,
    excludedIds,
  );
  const coordinates = waypoint && getDisplayCoordinates(waypoint);
  return coordinates && { waypoint, distanceM: getDistanceM(origin, coordinates) };
}
