import { eq, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { listMemberships } from '../../database/schema/lists';
import { type Waypoint, waypoints } from '../../database/schema/waypoints';
import type { BoundingBox } from '../../types/geo';
import type { MapCluster, MapMarkers, MapPin, MapRegion } from '../../types/map';
import { isInIdSet, matchAll, matchAny } from '../waypoints/conditions';
import { clusterCells, type GridCell } from './clustering';
import { listCellKeys } from './mapRegion';
import { getQuadkeySpan } from './quadkey';

// A region's queries read waypoints_map, an index that covers the filter's columns, one range for each cell.

type Cells = Pick<MapCluster, 'level' | 'cellKeys'>;

function selectCells(cellKeys: number[]): SQL {
  return sql`json_each(${JSON.stringify(cellKeys)}) as cell`;
}

function isInCell(level: number): SQL {
  return sql`${waypoints.quadkey} between cell.value and cell.value + ${getQuadkeySpan(level) - 1}`;
}

/** In a subquery of its own, because json_each has columns named id and type, as waypoints has. */
function isInCells({ level, cellKeys }: Cells): SQL {
  return sql`${waypoints}.rowid in (
    select ${waypoints}.rowid from ${selectCells(cellKeys)} cross join ${waypoints} where ${isInCell(level)})`;
}

/** An aggregate for each cell needs no sort, unlike GROUP BY. */
async function countCells(database: Database, condition: SQL, region: MapRegion): Promise<GridCell[]> {
  const rows = await database.values<[number, string]>(sql`
    select cell.value, (
      select json_array(count(*), avg(${waypoints.displayLat}), avg(${waypoints.displayLon}))
      from ${waypoints} where ${isInCell(region.level)} and ${condition})
    from ${selectCells(listCellKeys(region))}
    where exists (select 1 from ${waypoints} where ${isInCell(region.level)})`);
  return rows
    .map(([key, totals]) => {
      const [count, lat, lon] = JSON.parse(totals) as [number, number, number];
      return { key, count, lat, lon };
    })
    .filter(({ count }) => count > 0);
}

/** Leaves out waypoints that have no coordinates. */
export function readPins(database: Database, condition: SQL): Promise<MapPin[]> {
  const isHighlighted = matchAll(
    eq(listMemberships.listId, 'highlighted'),
    eq(listMemberships.waypointId, waypoints.id),
  );
  return database
    .select({
      id: waypoints.id,
      lat: sql<number>`${waypoints.displayLat}`,
      lon: sql<number>`${waypoints.displayLon}`,
      typeImage: waypoints.typeImage,
      pin: waypoints.pin,
      status: waypoints.status,
      found: waypoints.found,
      didNotFind: waypoints.didNotFind,
      isChild: isNotNull(waypoints.parentId).mapWith(Boolean),
      isSolved: isNotNull(waypoints.correctedLat).mapWith(Boolean),
      isHighlighted: isNotNull(listMemberships.listId).mapWith(Boolean),
    })
    .from(waypoints)
    .leftJoin(listMemberships, isHighlighted)
    .where(matchAll(sql`+${waypoints.displayLat} is not null`, condition));
}

/** Every waypoint of region that meets condition is one pin or is counted in one cluster. */
export async function readMarkers(
  database: Database,
  condition: SQL,
  region: MapRegion,
): Promise<MapMarkers> {
  const { clusters, pinCellKeys } = clusterCells(await countCells(database, condition, region), region);
  const pins = await readPins(
    database,
    matchAll(isInCells({ level: region.level, cellKeys: pinCellKeys }), condition),
  );
  return { pins, clusters };
}

/** Returns the pins of waypointIds and of their parents, with all children of either. */
export async function readFamilyPins(database: Database, waypointIds: string[]): Promise<MapPin[]> {
  const rows = await database
    .select({ id: waypoints.id, parentId: waypoints.parentId })
    .from(waypoints)
    .where(isInIdSet(waypoints.id, waypointIds));
  const rootIds = rows.map(({ id, parentId }) => parentId ?? id);
  return readPins(database, matchAny(inArray(waypoints.id, rootIds), inArray(waypoints.parentId, rootIds)));
}

export function matchCluster(cluster: Cells, condition: SQL): SQL {
  return matchAll(isInCells(cluster), condition);
}

export function readWaypoints(database: Database, condition: SQL): Promise<Waypoint[]> {
  return database.select().from(waypoints).where(condition).orderBy(waypoints.sortName);
}

/** Returns the narrower box around the matching waypoints, across the antimeridian or not. null when none has coordinates. */
export async function readBounds(database: Database, condition: SQL): Promise<BoundingBox | null> {
  const { displayLat, displayLon } = waypoints;
  const extremes = await database
    .select({
      south: sql<number | null>`min(${displayLat})`,
      north: sql<number>`max(${displayLat})`,
      west: sql<number>`min(${displayLon})`,
      east: sql<number>`max(${displayLon})`,
      leastEasternLon: sql<number | null>`min(${displayLon}) filter (where ${displayLon} >= 0)`,
      leastWesternLon: sql<number | null>`max(${displayLon}) filter (where ${displayLon} < 0)`,
    })
    .from(waypoints)
    .where(condition)
    .get();
  if (!extremes || extremes.south === null) return null;

  const { south, north, west, east, leastEasternLon, leastWesternLon } = extremes;
  const isNarrowerAcross =
    leastEasternLon !== null &&
    leastWesternLon !== null &&
    leastWesternLon + 360 - leastEasternLon < east - west;
  return isNarrowerAcross
    ? { south, north, west: leastEasternLon, east: leastWesternLon }
    : { south, north, west, east };
}
