import { bboxClip } from '@turf/bbox-clip';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from 'geojson';

import type { BoundingBox } from '../../../types/geo';
import { getPositionBounds, mergeBounds } from '../positionBounds';

export type PositionMatcher = (lat: number, lon: number) => boolean;

interface BoundedPolygon {
  bounds: BoundingBox;
  geometry: Polygon;
}

/** A quadtree node. Inside its bounds, its clipped polygons cover exactly what the whole ones do. */
interface Cell {
  bounds: BoundingBox;
  polygons: BoundedPolygon[];
  depth: number;
  /** How many more positions are tested here before the cell is divided. */
  remainingTestCount: number;
  children: (Cell | undefined)[];
}

/** Dividing a cell costs about as much as this many tests, so cells with few waypoints stay whole. */
const TEST_COUNT_BEFORE_DIVISION = 8;
const LEAF_POSITION_COUNT = 24;
const MAX_DEPTH = 16;
/** Clipping adds edges along the clip box. The margin keeps them away from the cell's positions. */
const CLIP_MARGIN_DEGREES = 1e-6;

function createCell(bounds: BoundingBox, polygons: BoundedPolygon[], depth: number): Cell {
  const positionCount = polygons
    .flatMap(({ geometry }) => geometry.coordinates)
    .reduce((count, ring) => count + ring.length, 0);
  const isLeaf = positionCount <= LEAF_POSITION_COUNT || depth === MAX_DEPTH;
  const remainingTestCount = isLeaf ? Infinity : TEST_COUNT_BEFORE_DIVISION;
  return { bounds, polygons, depth, remainingTestCount, children: [] };
}

function clipPolygons(polygons: BoundedPolygon[], cellBounds: BoundingBox): BoundedPolygon[] {
  const south = cellBounds.south - CLIP_MARGIN_DEGREES;
  const west = cellBounds.west - CLIP_MARGIN_DEGREES;
  const north = cellBounds.north + CLIP_MARGIN_DEGREES;
  const east = cellBounds.east + CLIP_MARGIN_DEGREES;
  return polygons.flatMap(({ bounds, geometry }) => {
    if (bounds.south > north || bounds.north < south || bounds.west > east || bounds.east < west) return [];
    if (bounds.south >= south && bounds.north <= north && bounds.west >= west && bounds.east <= east) {
      return [{ bounds, geometry }];
    }
    const clipped = bboxClip(geometry, [west, south, east, north]).geometry as Polygon;
    return clipped.coordinates.length === 0 ? [] : [{ bounds, geometry: clipped }];
  });
}

function getChildCell(cell: Cell, lat: number, lon: number): Cell {
  const middleLat = (cell.bounds.south + cell.bounds.north) / 2;
  const middleLon = (cell.bounds.west + cell.bounds.east) / 2;
  const childIndex = (lat < middleLat ? 0 : 2) + (lon < middleLon ? 0 : 1);
  const existingChild = cell.children[childIndex];
  if (existingChild) return existingChild;

  const bounds = {
    ...cell.bounds,
    ...(lat < middleLat ? { north: middleLat } : { south: middleLat }),
    ...(lon < middleLon ? { east: middleLon } : { west: middleLon }),
  };
  const child = createCell(bounds, clipPolygons(cell.polygons, bounds), cell.depth + 1);
  cell.children[childIndex] = child;
  return child;
}

function containsPosition(bounds: BoundingBox, lat: number, lon: number): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

/** Matches positions inside or on the edge of any polygon, excluding holes. geometries must not be empty. */
export function createPolygonMatcher(geometries: Polygon[]): PositionMatcher {
  const polygons = geometries.map((geometry) => ({
    geometry,
    bounds: getPositionBounds(geometry.coordinates[0] ?? []),
  }));
  const root = createCell(polygons.map(({ bounds }) => bounds).reduce(mergeBounds), polygons, 0);

  function isInside(lat: number, lon: number): boolean {
    if (!containsPosition(root.bounds, lat, lon)) return false;
    let cell = root;
    while (cell.remainingTestCount === 0) cell = getChildCell(cell, lat, lon);
    cell.remainingTestCount -= 1;
    return cell.polygons.some(
      ({ bounds, geometry }) =>
        containsPosition(bounds, lat, lon) && booleanPointInPolygon([lon, lat], geometry),
    );
  }

  return (lat, lon) => isInside(lat, lon) || isInside(lat, lon + 360);
}
