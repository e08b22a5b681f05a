import { and, between, gte, isNull, lte, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { listMemberships } from '../../database/schema/lists';
import { waypoints } from '../../database/schema/waypoints';
import type { BoundingBox } from '../../types/geo';
import type { FlagListId } from '../../types/list';

/** Drizzle's `and`, with `true` in place of undefined for no conditions. */
export function matchAll(...conditions: (SQL | undefined)[]): SQL {
  return and(...conditions) ?? sql`true`;
}

/** Drizzle's `or`, with `false` in place of undefined for no conditions. */
export function matchAny(...conditions: (SQL | undefined)[]): SQL {
  return or(...conditions) ?? sql`false`;
}

/** Passes ids as one parameter, because SQLite limits the number of parameters. */
export function isInIdSet(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
}

/** The value is a literal, so that SQLite can use a partial index. */
export function hasListFlag(listId: FlagListId, isSet = true): SQL {
  return sql`${waypoints[listId]} = ${isSet ? sql`1` : sql`0`}`;
}

/** Excludes the members of the Ignored list and their children. */
export function isNotIgnored(): SQL {
  const ignoredIds = sql`(select ${waypoints.id} from ${waypoints} where ${hasListFlag('ignored')})`;
  return matchAll(
    hasListFlag('ignored', false),
    matchAny(isNull(waypoints.parentId), sql`${waypoints.parentId} not in ${ignoredIds}`),
  );
}

/** Reads list_memberships only, which has no rows for FLAG_LIST_IDS. */
export function hasMembership(waypointId: SQLWrapper, listIds: readonly string[]): SQL {
  return sql`${waypointId} in (
    select ${listMemberships.waypointId} from ${listMemberships}
    where ${isInIdSet(listMemberships.listId, listIds)})`;
}

/** Matches the waypoints whose display coordinates are in bounds, edges included. */
export function buildBoundsCondition({ south, west, north, east }: BoundingBox): SQL {
  return matchAll(
    between(waypoints.displayLat, south, north),
    west <= east
      ? between(waypoints.displayLon, west, east)
      : or(gte(waypoints.displayLon, west), lte(waypoints.displayLon, east)),
  );
}
