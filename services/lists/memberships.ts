import { eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { listMemberships, userLists } from '../../database/schema/lists';
import { waypoints } from '../../database/schema/waypoints';
import type { SystemListId } from '../../types/list';
import { isInIdSet, matchAll } from '../waypoints/conditions';

// These functions accept a transaction, so the caller publishes 'lists' and 'waypoints'.
// Those that write return the ids of the waypoints whose membership changed.

async function setFound(database: Database, condition: SQL, found: boolean): Promise<string[]> {
  const rows = await database
    .update(waypoints)
    .set({ found, isFoundByLog: false, updatedAt: new Date() })
    .where(matchAll(eq(waypoints.found, !found), condition))
    .returning({ id: waypoints.id });
  return rows.map((row) => row.id);
}

/** Adds the waypoints that satisfy condition. Adds none when the list no longer exists. */
export async function addMembersWhere(database: Database, listId: string, condition: SQL): Promise<string[]> {
  if (listId === 'found') return setFound(database, condition, true);
  const rows = await database
    .insert(listMemberships)
    .select(
      database
        .select({ listId: userLists.id, waypointId: waypoints.id })
        .from(userLists)
        .crossJoin(waypoints)
        .where(matchAll(eq(userLists.id, listId), condition)),
    )
    .onConflictDoNothing()
    .returning({ id: listMemberships.waypointId });
  return rows.map((row) => row.id);
}

export function addMembers(
  database: Database,
  listId: string,
  waypointIds: readonly string[],
): Promise<string[]> {
  return addMembersWhere(database, listId, isInIdSet(waypoints.id, waypointIds));
}

export async function removeMembersWhere(
  database: Database,
  listId: string,
  condition: SQL,
): Promise<string[]> {
  if (listId === 'found') return setFound(database, condition, false);
  const matchingIds = database.select({ id: waypoints.id }).from(waypoints).where(condition);
  const rows = await database
    .delete(listMemberships)
    .where(matchAll(eq(listMemberships.listId, listId), inArray(listMemberships.waypointId, matchingIds)))
    .returning({ id: listMemberships.waypointId });
  return rows.map((row) => row.id);
}

/** Maps each of waypointIds that is in a list to the ids of its lists, Found included. */
export async function getListIdsByWaypoint(
  database: Database,
  waypointIds: readonly string[],
): Promise<Record<string, string[]>> {
  const rows = await database
    .select({ waypointId: listMemberships.waypointId, listId: listMemberships.listId })
    .from(listMemberships)
    .where(isInIdSet(listMemberships.waypointId, waypointIds))
    .unionAll(
      database
        .select({ waypointId: waypoints.id, listId: sql<string>`${'found' satisfies SystemListId}` })
        .from(waypoints)
        .where(matchAll(isInIdSet(waypoints.id, waypointIds), eq(waypoints.found, true))),
    );
  const listIdsByWaypoint: Record<string, string[]> = {};
  for (const { waypointId, listId } of rows) (listIdsByWaypoint[waypointId] ??= []).push(listId);
  return listIdsByWaypoint;
}
