import { type SQL, sql } from 'drizzle-orm';

import { waypoints } from '../../database/schema/waypoints';
import type { WaypointSort } from '../../types/filter';
import type { Coordinates } from '../../types/geo';
import { getUnitVector } from '../../utils/geodesy';

const SORT_VALUE_ALIAS = 'sort_value';

/** Refers to the result of buildSortValue in the query that selects it. */
export const SORT_VALUE = sql`${sql.identifier(SORT_VALUE_ALIAS)}`;

/** Greater in magnitude than every real sort value. */
const MISSING_SORT_VALUE = 1e12;

/**
 * The squared chord between unit vectors grows with the great-circle distance and needs no trigonometry.
 * Unlike the dot product, it keeps its precision for points that are centimetres apart.
 */
function buildSquaredChord(origin: Coordinates): SQL<number | null> {
  const { x, y, z } = getUnitVector(origin);
  const { unitX, unitY, unitZ } = waypoints;
  return sql`((${unitX} - ${x}) * (${unitX} - ${x})
    + (${unitY} - ${y}) * (${unitY} - ${y})
    + (${unitZ} - ${z}) * (${unitZ} - ${z}))`;
}

function buildNullableSortValue(sort: WaypointSort, origin: Coordinates | null): SQL {
  switch (sort) {
    case 'distance':
      return origin ? buildSquaredChord(origin) : sql`0`;
    case 'name':
      return sql`0`;
    case 'difficulty':
      return sql`${waypoints.difficulty}`;
    case 'terrain':
      return sql`${waypoints.terrain}`;
    case 'favouritePoints':
      return sql`-${waypoints.favouritePoints}`;
    case 'hiddenDate':
      return sql`-julianday(${waypoints.hiddenDate})`;
  }
}

/**
 * The first sort key, ascending in the default direction. It is never null, so that it can be compared
 * with a cursor, and a waypoint without a value comes last in both directions.
 */
export function buildSortValue(
  sort: WaypointSort,
  origin: Coordinates | null,
  isReversed: boolean,
): SQL.Aliased<number> {
  const missingValue = isReversed ? -MISSING_SORT_VALUE : MISSING_SORT_VALUE;
  return sql<number>`coalesce(${buildNullableSortValue(sort, origin)}, ${missingValue})`.as(SORT_VALUE_ALIAS);
}
