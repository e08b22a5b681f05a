import { asc, desc, isNotNull, not, type SQL, sql } from 'drizzle-orm';

import { WAYPOINT_PAGE_SIZE } from '../../config/waypointLimits';
import type { Database } from '../../database/connection';
import { type Waypoint, waypoints } from '../../database/schema/waypoints';
import type { WaypointFilter, WaypointSort } from '../../types/filter';
import type { BoundingBox, Coordinates } from '../../types/geo';
import type { SqlValue } from '../../types/sql';
import type { ServiceContext } from '../ServiceContext';
import { buildBoundsCondition, isInIdSet, matchAll } from './conditions';
import { decodeCursor, encodeCursor } from './cursor';
import { buildFilterCondition } from './filterCondition';
import { buildNameRange, searchDistanceRanges } from './indexRanges';
import { buildSortValue, SORT_VALUE } from './sortValue';
import { waypointMapper } from './waypointRows';

export interface PageOptions {
  /** By default nearest, A to Z, easiest, most favourites or newest first. Ties are in name order. */
  sort: WaypointSort;
  isReversed?: boolean;
  /** Without it, sort `distance` is name order. It must be the same for all pages of one listing. */
  origin?: Coordinates | null;
  /** The nextCursor of the previous page. Any other text rejects with InvalidCursorError. */
  cursor?: string | null;
  limit?: number;
}

export interface PageRequest extends PageOptions {
  filter: WaypointFilter;
  bounds?: BoundingBox | null;
}

export interface WaypointPage {
  waypoints: Waypoint[];
  /** null on the last page. */
  nextCursor: string | null;
}

async function readPage(database: Database, condition: SQL, options: PageOptions): Promise<WaypointPage> {
  const { sort, isReversed = false, origin = null, limit = WAYPOINT_PAGE_SIZE } = options;
  const cursor = options.cursor ? decodeCursor(options.cursor) : null;
  const sortValue = buildSortValue(sort, origin, isReversed);
  const nameKeys = [waypoints.sortName, waypoints.id];
  const allKeys = [SORT_VALUE, ...nameKeys];
  const isAfterCursor = cursor ? sql`${allKeys} ${isReversed ? sql`<` : sql`>`} ${cursor}` : undefined;

  /** Reads one row more than limit, which shows whether another page follows. */
  function readRows(range: SQL | undefined, keys = allKeys): Promise<SqlValue[][]> {
    return database
      .select({ columns: waypointMapper.columns, sortValue })
      .from(waypoints)
      .where(matchAll(range, condition, isAfterCursor))
      .orderBy(...keys.map((key) => (isReversed ? desc(key) : asc(key))))
      .limit(limit + 1)
      .values() as Promise<SqlValue[][]>;
  }

  async function readFullPage(range: SQL, keys = allKeys): Promise<SqlValue[][] | null> {
    const rows = await readRows(range, keys);
    return rows.length > limit ? rows : null;
  }

  async function readThroughIndex(): Promise<SqlValue[][] | null> {
    if (isReversed) return null;
    if (sort === 'distance' && origin)
      return searchDistanceRanges(database, origin, cursor, limit, readFullPage);
    if (sort !== 'distance' && sort !== 'name') return null;
    // sortValue is constant here. Without it, the name index supplies the order.
    return readFullPage(buildNameRange(database, cursor), nameKeys);
  }

  const rows = (await readThroughIndex()) ?? (await readRows(undefined));
  const pageWaypoints = rows.slice(0, limit).map((row) => waypointMapper.parseRow(row));
  const last = pageWaypoints.at(-1);
  const lastSortValue = Number(rows[limit - 1]?.at(-1));
  return {
    waypoints: pageWaypoints,
    nextCursor: last && rows.length > limit ? encodeCursor([lastSortValue, last.sortName, last.id]) : null,
  };
}

/** Following nextCursor reaches every match exactly once. Waypoints without the sorted value come last. */
export async function getWaypointPage(context: ServiceContext, request: PageRequest): Promise<WaypointPage> {
  const condition = matchAll(
    request.bounds ? buildBoundsCondition(request.bounds) : undefined,
    await buildFilterCondition(context, request.filter),
  );
  return readPage(context.database, condition, request);
}

/** Returns null when no match has coordinates. */
export async function findNearestWaypoint(
  context: ServiceContext,
  filter: WaypointFilter,
  origin: Coordinates,
  excludedIds: readonly string[] = [],
): Promise<Waypoint | null> {
  const condition = matchAll(
    isNotNull(waypoints.unitX),
    await buildFilterCondition(context, filter),
    not(isInIdSet(waypoints.id, excludedIds)),
  );
  const page = await readPage(context.database, condition, { sort: 'distance', origin, limit: 1 });
  return page.waypoints[0] ?? null;
}
