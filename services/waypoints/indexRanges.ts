import { gte, lte, type SQL, sql } from 'drizzle-orm';

import { MAX_RANGE_ROW_COUNT } from '../../config/waypointLimits';
import type { Database } from '../../database/connection';
import { waypoints } from '../../database/schema/waypoints';
import type { BoundingBox, Coordinates } from '../../types/geo';
import { EARTH_RADIUS_M, normalizeLongitude, toDegrees, toRadians } from '../../utils/geodesy';
import { buildBoundsCondition, matchAll } from './conditions';
import type { Cursor } from './cursor';
import { SORT_VALUE } from './sortValue';

// An index range is a condition that an index can answer, and that matches a prefix of the sort order.
// A page that is full within a range is therefore the right page.

/** How far beyond the cursor each range reaches. */
const RADIUS_INCREMENTS_M = [1500, 4500, 15_000, 50_000, 200_000];

/** Covers rounding differences between the box and the chord. */
const BOUNDS_MARGIN_DEGREES = 1e-7;

/** Returns a box that encloses the circle of angularRadius, in radians, around centre. */
function getEnclosingBounds(centre: Coordinates, angularRadius: number): BoundingBox {
  const latRadius = toDegrees(angularRadius) + BOUNDS_MARGIN_DEGREES;
  const south = centre.lat - latRadius;
  const north = centre.lat + latRadius;
  const containsPole = south <= -90 || north >= 90;
  if (containsPole) return { south, north, west: -180, east: 180 };

  const lonRadius =
    toDegrees(Math.asin(Math.sin(angularRadius) / Math.cos(toRadians(centre.lat)))) + BOUNDS_MARGIN_DEGREES;
  return {
    south,
    north,
    west: normalizeLongitude(centre.lon - lonRadius),
    east: normalizeLongitude(centre.lon + lonRadius),
  };
}

/** Reads the position index only, and stops counting at MAX_RANGE_ROW_COUNT. */
async function countRange(database: Database, condition: SQL): Promise<number> {
  const [rowCount] = await database.get<[number]>(
    sql`select count(*) from (select 1 from ${waypoints} where ${condition} limit ${MAX_RANGE_ROW_COUNT})`,
  );
  return rowCount;
}

/** Returns the first result of readRange that is not null, trying ever larger circles that hold over limit rows. */
export async function searchDistanceRanges<Result>(
  database: Database,
  origin: Coordinates,
  cursor: Cursor | null,
  limit: number,
  readRange: (range: SQL) => Promise<Result | null>,
): Promise<Result | null> {
  const cursorAngle = cursor ? 2 * Math.asin(Math.sqrt(cursor[0]) / 2) : 0;
  // The cursor of a waypoint without coordinates is not a chord.
  if (Number.isNaN(cursorAngle)) return null;

  for (const incrementM of RADIUS_INCREMENTS_M) {
    const angle = Math.min(cursorAngle + incrementM / EARTH_RADIUS_M, Math.PI);
    const isInBounds = buildBoundsCondition(getEnclosingBounds(origin, angle));
    const rowCount = await countRange(database, isInBounds);
    if (rowCount === MAX_RANGE_ROW_COUNT) break;
    if (rowCount <= limit) continue;

    const isInCircle = lte(SORT_VALUE, (2 * Math.sin(angle / 2)) ** 2);
    const result = await readRange(matchAll(isInBounds, isInCircle));
    if (result) return result;
  }
  return null;
}

/** Returns the range of names that follows cursor. */
export function buildNameRange(database: Database, cursor: Cursor | null): SQL {
  const isFromCursor = gte(waypoints.sortName, cursor?.[1] ?? '');
  const lastName = database
    .select({ sortName: waypoints.sortName })
    .from(waypoints)
    .where(isFromCursor)
    .orderBy(waypoints.sortName)
    .limit(1)
    .offset(MAX_RANGE_ROW_COUNT);
  // lastName is null near the end of the index. A blob sorts after every text.
  return matchAll(isFromCursor, lte(waypoints.sortName, sql`coalesce(${lastName}, x'00')`));
}
