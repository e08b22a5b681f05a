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

type Cells = Pick<MapCluster, 'level' | 'cellKeys'>;

/** The index covers the filter's columns. Left to itself, the planner reads a whole list again for each cell. */
const INDEXED_WAYPOINTS = sql`${waypoints} indexed by waypoints_map`;

function isInCell(level: number): SQL {
  return sql`${waypoints.quadkey} between cell.value and cell.value + ${getQuadkeySpan(level) - 1}`;
}

/** Returns a FROM clause that reads one range of the index for each cell. */
function joinCells({ level, cellKeys }: Cells): SQL {
  return sql`json_each(${JSON.stringify(cellKeys)}) as cell cross join ${INDEXED_WAYPOINTS} on ${isInCell(level)}`;
}

export function matchCells(cells: Cells, condition: SQL): SQL {
  return sql`${waypoints}.rowid in (select ${waypoints}.rowid from ${joinCells(cells)} where ${condition})`;
}

/** An aggregate for each cell needs no sort, unlike GROUP BY. */
async function countCells(database: Database, condition: SQL, region: MapRegion): Promise<GridCell[]> {
  const rows = await database.values<[number, string]>(sql`
    select cell.value, (
      select json_array(count(*), avg(${waypoints.displayLat}), avg(${waypoints.displayLon}))
      from ${INDEXED_WAYPOINTS} where ${isInCell(region.level)} and ${condition})
    from json_each(${JSON.stringify(listCellKeys(region))}) as cell
    where exists (select 1 from ${INDEXED_WAYPOINTS} where ${isInCell(region.level)})`);
  return rows
    .map(([key, totals]) => {
      const [count, lat, lon] = JSON.parse(totals) as [number, number, number];
      return { key, count, lat, lon };
    })
    .filter(({ count }) => count > 0);
}

/** condition must exclude waypoints that have no coordinates. */
function readPins(database: Database, condition: SQL): Promise<MapPin[]> {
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
    .where(condition);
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
    matchCells({ level: region.level, cellKeys: pinCellKeys }, condition),
  );
  return { pins, clusters };
}

/** Returns the pins of waypointIds and of their parents, with all children of either. */
export async function readFamilyPins(database: Database, waypointIds: string[]): Promise<MapPin[]> {
  if (waypointIds.length === 0) return [];
  const rows = await database
    .select({ id: waypoints.id, parentId: waypoints.parentId })
    .from(waypoints)
    .where(isInIdSet(waypoints.id, waypointIds));
  const rootIds = rows.map(({ id, parentId }) => parentId ?? id);
  const isInFamily = matchAny(inArray(waypoints.id, rootIds), inArray(waypoints.parentId, rootIds));
  // The "+" keeps the planner from choosing an index for this term.
  return readPins(database, matchAll(isInFamily, sql`+${waypoints.quadkey} is not null`));
}

export function readWaypoints(database: Database, condition: SQL): Promise<Waypoint[]> {
  return database.select().from(waypoints).where(condition).orderBy(waypoints.sortName);
}

type Extremes = [south: number | null, north: number, west: number, east: number];

/** Returns the narrower box around the matching waypoints, across the antimeridian or not. null when none has coordinates. */
export async function readBounds(
  database: Database,
  condition: SQL,
  cells?: Cells,
): Promise<BoundingBox | null> {
  const { displayLat, displayLon } = waypoints;

  async function readBox(longitude: SQL): Promise<BoundingBox | null> {
    const [south, north, west, east] = await database.get<Extremes>(sql`
      select min(${displayLat}), max(${displayLat}), min(${longitude}), max(${longitude})
      from ${cells ? joinCells(cells) : waypoints} where ${condition}`);
    return south === null ? null : { south, north, west, east };
  }

  const box = await readBox(sql`${displayLon}`);
  if (!box || box.east - box.west <= 180) return box;
  // With longitudes in 0..360, the antimeridian is in the middle.
  const shiftedBox = await readBox(sql`${displayLon} + 360 * (${displayLon} < 0)`);
  const isNarrower = shiftedBox && shiftedBox.east - shiftedBox.west < box.east - box.west;
  return isNarrower ? { ...shiftedBox, east: shiftedBox.east - 360 } : box;
}
