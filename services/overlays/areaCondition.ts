import { Mutex } from 'async-mutex';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { LineString, Polygon } from 'geojson';

import type { Database } from '../../database/connection';
import { overlays, overlayShapes } from '../../database/schema/overlays';
import { waypoints } from '../../database/schema/waypoints';
import type { AreaFilter } from '../../types/filter';
import type { ShapeCounts } from '../../types/overlay';
import type { ServiceContext } from '../ServiceContext';
import { createLineMatcher } from './area/lineMatcher';
import { createMatchTable, dropMatchTable, type MatchTable, updateMatchTable } from './area/matchTables';
import { createPolygonMatcher, type PositionMatcher } from './area/polygonMatcher';
import { FULL_DETAIL } from './shapeRows';

const CACHED_AREA_COUNT = 8;

interface AreaCache {
  mutex: Mutex;
  /** Least recently used first. */
  tables: Map<string, MatchTable>;
}

const areaCaches = new WeakMap<ServiceContext, AreaCache>();

/** The modes that an overlay with these shapes supports. */
export function getAreaModes({ polygonCount, lineCount }: ShapeCounts): AreaFilter['mode'][] {
  return [
    ...(polygonCount > 0 ? (['inside', 'outside'] as const) : []),
    ...(lineCount > 0 ? (['near'] as const) : []),
  ];
}

async function loadMatcher(
  database: Database,
  overlayId: string,
  area: AreaFilter,
): Promise<PositionMatcher> {
  const rows = await database
    .select({ geometry: overlayShapes.geometry })
    .from(overlayShapes)
    .where(
      and(
        eq(overlayShapes.overlayId, overlayId),
        eq(overlayShapes.type, area.mode === 'near' ? 'LineString' : 'Polygon'),
        eq(overlayShapes.maxDetail, FULL_DETAIL),
      ),
    );
  // The overlay was deleted after the caller read it.
  if (rows.length === 0) return () => false;
  const geometries = rows.map(({ geometry }) => geometry);
  return area.mode === 'near'
    ? createLineMatcher(geometries as LineString[], area.distanceM)
    : createPolygonMatcher(geometries as Polygon[]);
}

function getMatchTable(context: ServiceContext, overlayId: string, area: AreaFilter): Promise<MatchTable> {
  const cache = areaCaches.get(context) ?? { mutex: new Mutex(), tables: new Map<string, MatchTable>() };
  areaCaches.set(context, cache);
  const key = `${overlayId} ${area.mode === 'near' ? area.distanceM : 'polygons'}`;

  return cache.mutex.runExclusive(async () => {
    const table =
      cache.tables.get(key) ??
      (await createMatchTable(context, await loadMatcher(context.database, overlayId, area)));
    cache.tables.delete(key);
    cache.tables.set(key, table);
    for (const [unusedKey, unusedTable] of [...cache.tables].slice(0, -CACHED_AREA_COUNT)) {
      cache.tables.delete(unusedKey);
      await dropMatchTable(context, unusedTable);
    }
    await updateMatchTable(context, table);
    return table;
  });
}

/**
 * Returns a condition over the `waypoints` table for the positions at the time of the call. Call it outside
 * a transaction. An area whose shapes no longer exist matches nothing in any mode, so that a bulk action
 * on a saved filter can never widen to every waypoint.
 */
export async function buildAreaCondition(context: ServiceContext, area: AreaFilter): Promise<SQL> {
  const overlay = await context.database
    .select()
    .from(overlays)
    .where(eq(overlays.fileId, area.fileId))
    .get();
  if (!overlay || !getAreaModes(overlay).includes(area.mode)) return sql`false`;

  const table = await getMatchTable(context, overlay.id, area);
  // The unary plus keeps the planner on the index of the caller's sort order or viewport.
  const isMatch = sql`+${waypoints}.rowid in ${sql.identifier(table.name)}`;
  return area.mode === 'outside' ? sql`(${waypoints.displayLat} is not null and not (${isMatch}))` : isMatch;
}
