import { eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { listMemberships, userLists } from '../../database/schema/lists';
import { waypoints } from '../../database/schema/waypoints';
import { toSqlStatement } from '../../database/toSqlStatement';
import { FLAG_LIST_IDS, type FlagListId, isFlagListId } from '../../types/list';
import type { SqlStatement } from '../../types/sql';
import { hasListFlag, isInIdSet, matchAll } from '../waypoints/conditions';
import { readIds } from '../waypoints/waypointRows';

// These functions accept a transaction, so the caller publishes 'lists' and 'waypoints'.
// Those that write return the ids of the waypoints whose membership changed.

function buildFlagUpdate(database: Database, listId: FlagListId, condition: SQL, isSet: boolean) {
  // isFoundByLog stays, so that after Undo, deleting the Found log still clears the flag.
  return database
    .update(waypoints)
    .set({ [listId]: isSet, updatedAt: new Date() })
    .where(matchAll(hasListFlag(listId, !isSet), condition));
}

function buildMembershipInsert(database: Database, listId: string, condition: SQL) {
  return database
    .insert(listMemberships)
    .select(
      database
        .select({ listId: userLists.id, waypointId: waypoints.id })
        .from(userLists)
        .crossJoin(waypoints)
        .where(matchAll(eq(userLists.id, listId), condition))
        // Inserts in key order touch each page of the indexes once.
        .orderBy(waypoints.id),
    )
    .onConflictDoNothing();
}

function setFlag(database: Database, listId: FlagListId, condition: SQL, isSet: boolean): Promise<string[]> {
  return readIds(buildFlagUpdate(database, listId, condition, isSet).returning({ id: waypoints.id }));
}

/** Adds the waypoints that satisfy condition. Adds none when the list no longer exists. */
export function addMembersWhere(database: Database, listId: string, condition: SQL): Promise<string[]> {
  if (isFlagListId(listId)) return setFlag(database, listId, condition, true);
  return readIds(
    buildMembershipInsert(database, listId, condition).returning({ id: listMemberships.waypointId }),
  );
}

/** Returns the statement that adds waypointIds, as addMembersWhere does, without running it. */
export function buildAddMembersStatement(
  database: Database,
  listId: string,
  waypointIds: readonly string[],
): SqlStatement {
  const condition = isInIdSet(waypoints.id, waypointIds);
  const query = isFlagListId(listId)
    ? buildFlagUpdate(database, listId, condition, true)
    : buildMembershipInsert(database, listId, condition);
  return toSqlStatement(query);
}

export function removeMembersWhere(database: Database, listId: string, condition: SQL): Promise<string[]> {
  if (isFlagListId(listId)) return setFlag(database, listId, condition, false);
  // Storage order is close to id order, so SQLite appends to the set. Without a LIMIT it may drop the ORDER BY.
  const matchingIds = sql`(select ${waypoints.id} from ${waypoints} where ${condition} order by rowid limit -1)`;
  return readIds(
    database
      .delete(listMemberships)
      .where(matchAll(eq(listMemberships.listId, listId), inArray(listMemberships.waypointId, matchingIds)))
      .returning({ id: listMemberships.waypointId }),
  );
}

/** Maps each of waypointIds that is in a list to the ids of its lists, the system lists included. */
export async function getListIdsByWaypoint(
  database: Database,
  waypointIds: readonly string[],
): Promise<Record<string, string[]>> {
  const rows = await database
    .select({
      id: waypoints.id,
      found: waypoints.found,
      ignored: waypoints.ignored,
      listId: listMemberships.listId,
    })
    .from(waypoints)
    .leftJoin(listMemberships, eq(listMemberships.waypointId, waypoints.id))
    .where(isInIdSet(waypoints.id, waypointIds));
  const listIdsByWaypoint: Record<string, string[]> = {};
  for (const row of rows) {
    const listIds = listIdsByWaypoint[row.id] ?? FLAG_LIST_IDS.filter((listId) => row[listId]);
    const allListIds = row.listId === null ? listIds : [...listIds, row.listId];
    if (allListIds.length > 0) listIdsByWaypoint[row.id] = allListIds;
  }
  return listIdsByWaypoint;
}
