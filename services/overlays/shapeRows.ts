import type { LineString, Polygon, Position } from 'geojson';
import simplify from 'simplify-js';

import { DETAIL_MIN_ZOOMS, LINE_PART_POSITION_COUNT } from '../../config/overlays';
import type { OverlayShape } from '../../database/schema/overlays';
import type { BoundingBox } from '../../types/geo';
import type { ShapeGeometry } from '../../types/overlay';
import { toRadians } from '../../utils/geodesy';
import { yieldToEventLoop } from '../import/eventLoop';
import { getPositionBounds, type LonLat, splitLine } from './positionBounds';

export type ShapeRow = BoundingBox & Pick<OverlayShape, 'type' | 'minDetail' | 'maxDetail' | 'geometry'>;

export const FULL_DETAIL = DETAIL_MIN_ZOOMS.length - 1;
const TILE_PIXELS = 512;
const MIN_RING_POSITION_COUNT = 4;
/** A shape with no more positions than this is stored once, since simplifying it would save nothing. */
const SIMPLE_SHAPE_POSITION_COUNT = 16;

export function getPixelDegrees(zoom: number): number {
  return 360 / (TILE_PIXELS * 2 ** zoom);
}

/** An edge of exactly 360 degrees is the side of a box around the whole world, and crosses nothing. */
function crossesAntimeridian(positions: Position[]): boolean {
  return (positions as LonLat[]).some((position, index, all) => {
    const lonDifference = Math.abs(position[0] - (all[index - 1] ?? position)[0]);
    return lonDifference > 180 && lonDifference < 360;
  });
}

function shiftWesternPositions(positions: Position[]): Position[] {
  return (positions as LonLat[]).map(([lon, lat]) => [lon < 0 ? lon + 360 : lon, lat]);
}

function getRings(geometry: LineString | Polygon): Position[][] {
  return geometry.type === 'Polygon' ? geometry.coordinates : [geometry.coordinates];
}

function countPositions(geometry: LineString | Polygon): number {
  return getRings(geometry).reduce((count, ring) => count + ring.length, 0);
}

/** Works on parts, because one ring can take seconds and the event loop must run in between. */
async function simplifyPositions(positions: Position[], tolerance: number): Promise<Position[]> {
  const result = positions.slice(0, 1);
  for (const part of splitLine(positions, LINE_PART_POSITION_COUNT)) {
    const points = (part as LonLat[]).map((position) => ({ x: position[0], y: position[1] }));
    for (const { x, y } of simplify(points, tolerance).slice(1)) result.push([x, y]);
    await yieldToEventLoop();
  }
  return result;
}

/** Returns null for a polygon that is narrower than tolerance. */
async function simplifyGeometry(
  geometry: LineString | Polygon,
  tolerance: number,
): Promise<LineString | Polygon | null> {
  const rings: Position[][] = [];
  for (const ring of getRings(geometry)) rings.push(await simplifyPositions(ring, tolerance));
  const [outline = [], ...holes] = rings;
  if (geometry.type === 'LineString') return { type: 'LineString', coordinates: outline };
  if (outline.length < MIN_RING_POSITION_COUNT) return null;
  const visibleHoles = holes.filter((hole) => hole.length >= MIN_RING_POSITION_COUNT);
  return { type: 'Polygon', coordinates: [outline, ...visibleHoles] };
}

async function createDetailRows(geometry: LineString | Polygon): Promise<ShapeRow[]> {
  const bounds = getPositionBounds(getRings(geometry)[0] ?? []);
  const mercatorScale = Math.cos(toRadians((bounds.south + bounds.north) / 2));
  const rows: ShapeRow[] = [];
  let row = { ...bounds, type: geometry.type, geometry, minDetail: 0, maxDetail: FULL_DETAIL };

  for (let detail = FULL_DETAIL - 1; detail >= 0; detail -= 1) {
    const positionCount = countPositions(row.geometry);
    if (positionCount <= SIMPLE_SHAPE_POSITION_COUNT) break;
    // The error is one pixel at the zoom where the next level takes over, and less below it.
    const tolerance = getPixelDegrees(DETAIL_MIN_ZOOMS[detail + 1] ?? 0) * mercatorScale;
    const simplified = await simplifyGeometry(row.geometry, tolerance);
    if (!simplified) break;
    if (countPositions(simplified) > positionCount * 0.75) continue;
    rows.push({ ...row, minDetail: detail + 1 });
    row = { ...row, geometry: simplified, maxDetail: detail };
  }
  return [...rows, row];
}

/** Yields the rows that store geometry. At every level of detail they draw the whole shape once. */
export async function* createShapeRows(geometry: ShapeGeometry): AsyncGenerator<ShapeRow> {
  if (geometry.type === 'Point') {
    const bounds = getPositionBounds([geometry.coordinates]);
    yield { ...bounds, type: 'Point', geometry, minDetail: 0, maxDetail: FULL_DETAIL };
  } else if (geometry.type === 'LineString') {
    for (const part of splitLine(geometry.coordinates, LINE_PART_POSITION_COUNT)) {
      const coordinates = crossesAntimeridian(part) ? shiftWesternPositions(part) : part;
      yield* await createDetailRows({ type: 'LineString', coordinates });
    }
  } else {
    const rings = geometry.coordinates;
    const coordinates = rings.some(crossesAntimeridian) ? rings.map(shiftWesternPositions) : rings;
    yield* await createDetailRows({ type: 'Polygon', coordinates });
  }
}
