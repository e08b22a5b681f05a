import { not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { waypoints } from '../../database/schema/waypoints';
import type { WaypointFilter, WaypointSelection } from '../../types/filter';
import type { BoundingBox } from '../../types/geo';
import type { ServiceContext } from '../ServiceContext';
import { buildBoundsCondition, isInIdSet, matchAll } from './conditions';
import { buildFilterCondition } from './filterCondition';

/** Call outside a transaction, as buildFilterCondition requires. */
export async function buildSelectionCondition(
  context: ServiceContext,
  selection: WaypointSelection,
): Promise<SQL> {
  if ('waypointIds' in selection) return isInIdSet(waypoints.id, selection.waypointIds);
  const { filter, excludedIds = [] } = selection;
  return matchAll(
    await buildFilterCondition(context, filter),
    excludedIds.length > 0 ? not(isInIdSet(waypoints.id, excludedIds)) : undefined,
  );
}

/**
 * Returns value for each matching waypoint in storage order, in which later statements visit the tables
 * sequentially. One JSON array costs a fraction of one result row for each waypoint.
 */
export async function readWaypointValues<Value>(
  database: Database,
  value: SQLWrapper,
  condition: SQL,
): Promise<Value[]> {
  const [json] = await database.get<[string]>(sql`
    select json_group_array(${value}) from (select * from ${waypoints} where ${condition} order by rowid) as ${waypoints}`);
  return JSON.parse(json) as Value[];
}

export async function getSelectedIds(
  context: ServiceContext,
  selection: WaypointSelection,
): Promise<string[]> {
  return readWaypointValues(
    context.database,
    waypoints.id,
    await buildSelectionCondition(context, selection),
  );
}

export async function countWaypoints(
  context: ServiceContext,
  filter: WaypointFilter,
  bounds?: BoundingBox | null,
): Promise<number> {
  const condition = await buildFilterCondition(context, filter);
  return context.database.$count(
    waypoints,
    matchAll(bounds ? buildBoundsCondition(bounds) : undefined, condition),
  );
}
