import { not, type SQL } from 'drizzle-orm';

import { waypoints } from '../../database/schema/waypoints';
import type { WaypointFilter, WaypointSelection } from '../../types/filter';
import type { BoundingBox } from '../../types/geo';
import type { ServiceContext } from '../ServiceContext';
import { buildBoundsCondition, isInIdSet, matchAll } from './conditions';
import { buildFilterCondition } from './filterCondition';
import { readIds } from './waypointRows';

/** Call outside a transaction, as buildFilterCondition requires. */
export async function buildSelectionCondition(
  context: ServiceContext,
  selection: WaypointSelection,
): Promise<SQL> {
  if ('waypointIds' in selection) return isInIdSet(waypoints.id, selection.waypointIds);
  return matchAll(
    await buildFilterCondition(context, selection.filter),
    not(isInIdSet(waypoints.id, selection.excludedIds ?? [])),
  );
}

export async function getSelectedIds(
  context: ServiceContext,
  selection: WaypointSelection,
): Promise<string[]> {
  const condition = await buildSelectionCondition(context, selection);
  return readIds(context.database.select({ id: waypoints.id }).from(waypoints).where(condition));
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
