import { eq, inArray, isNotNull, ne, not } from 'drizzle-orm';

import { waypointDetails } from '../../database/schema/listings';
import { logs } from '../../database/schema/logs';
import { waypoints } from '../../database/schema/waypoints';
import type { WaypointSelection } from '../../types/filter';
import type { ServiceContext } from '../ServiceContext';
import { isInIdSet, matchAll, matchAny } from './conditions';
import { getDisplayName } from './derivedColumns';
import { buildSelectionCondition, getSelectedIds } from './selection';

/** What a deletion would remove. The counts of logs, notes and coordinates include the children's. */
export interface DeletionPreview {
  /** Deleting these ids leaves out waypoints that start to match the filter after the preview. */
  waypointIds: string[];
  /** Set when waypointIds has one element. */
  name: string | null;
  childCount: number;
  ownChildCount: number;
  unsentLogCount: number;
  noteCount: number;
  solvedCount: number;
  foundCount: number;
}

export async function previewDeletion(
  context: ServiceContext,
  selection: WaypointSelection,
): Promise<DeletionPreview> {
  const { database } = context;
  const waypointIds = await getSelectedIds(context, selection);
  const isSelected = isInIdSet(waypoints.id, waypointIds);
  const hasSelectedParent = isInIdSet(waypoints.parentId, waypointIds);
  const isChild = matchAll(hasSelectedParent, not(isSelected));
  const isDeleted = matchAny(isSelected, hasSelectedParent);
  const deletedIds = database.select({ id: waypoints.id }).from(waypoints).where(isDeleted);
  const onlyWaypoint =
    waypointIds.length === 1 ? await database.select().from(waypoints).where(isSelected).get() : undefined;

  return {
    waypointIds,
    name: onlyWaypoint ? getDisplayName(onlyWaypoint) : null,
    childCount: await database.$count(waypoints, isChild),
    ownChildCount: await database.$count(waypoints, matchAll(isChild, eq(waypoints.isUserCreated, true))),
    unsentLogCount: await database.$count(
      logs,
      matchAll(ne(logs.status, 'sent'), inArray(logs.waypointId, deletedIds)),
    ),
    noteCount: await database.$count(
      waypointDetails,
      matchAll(ne(waypointDetails.note, ''), inArray(waypointDetails.waypointId, deletedIds)),
    ),
    solvedCount: await database.$count(waypoints, matchAll(isNotNull(waypoints.correctedLat), isDeleted)),
    foundCount: await database.$count(waypoints, matchAll(eq(waypoints.found, true), isDeleted)),
  };
}

/** Foreign keys cascade to children, details, logs, variables, memberships and the target. */
export async function deleteWaypoints(context: ServiceContext, selection: WaypointSelection): Promise<void> {
  await context.database.delete(waypoints).where(await buildSelectionCondition(context, selection));
  context.changes.publish('waypoints', 'lists', 'logs', 'variables', 'target');
}
