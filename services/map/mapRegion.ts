import { CLUSTER_CELL_POINTS } from '../../config/map';
import type { BoundingBox } from '../../types/geo';
import type { MapCamera, MapRegion, MapSize } from '../../types/map';
import {
  getLongitudeSpan,
  getMetresPerPoint,
  getVisibleBounds,
  unprojectLatitude,
  WORLD_POINTS,
} from './mercator';
import { getGridPosition, getQuadkeySpan, QUADKEY_LEVEL, spreadBits } from './quadkey';

/** Pins this far outside the screen are loaded, so that a short pan shows no empty edge. */
const MARGIN_POINTS = 96;
/** At zoom z, the cells of level z + LEVELS_BELOW_ZOOM are CLUSTER_CELL_POINTS wide. */
const LEVELS_BELOW_ZOOM = Math.log2(WORLD_POINTS / CLUSTER_CELL_POINTS);
/** Bounds the work near the poles, where a circle covers very many cells. */
const MAX_MARGIN_CELLS = 48;

/** Returns the region to load for a view. It includes waypoints whose circle of circleRadiusM reaches into the view. */
export function getMapRegion(camera: MapCamera, size: MapSize, circleRadiusM: number): MapRegion {
  const zoom = Math.round(camera.zoom);
  const level = Math.min(QUADKEY_LEVEL, zoom + LEVELS_BELOW_ZOOM);
  const gridSize = 2 ** level;
  const cellPoints = (WORLD_POINTS * 2 ** camera.zoom) / gridSize;
  const circlePoints = circleRadiusM / getMetresPerPoint(camera.center.lat, camera.zoom);
  const margin = Math.min(MAX_MARGIN_CELLS * cellPoints, Math.max(MARGIN_POINTS, circlePoints));
  const view = getVisibleBounds(camera, { width: size.width + 2 * margin, height: size.height + 2 * margin });

  const first = getGridPosition({ lat: view.north, lon: view.west }, level);
  const last = getGridPosition({ lat: view.south, lon: view.east }, level);
  const isWholeWidth = (getLongitudeSpan(view) / 360) * gridSize >= gridSize - 1;
  return {
    zoom,
    level,
    firstColumn: isWholeWidth ? 0 : first.column,
    columnCount: isWholeWidth ? gridSize : ((last.column - first.column + gridSize) % gridSize) + 1,
    firstRow: first.row,
    rowCount: last.row - first.row + 1,
  };
}

/** Returns the first quadkey of each cell of region. Columns wrap at the antimeridian. */
export function listCellKeys({ level, firstColumn, columnCount, firstRow, rowCount }: MapRegion): number[] {
  const span = getQuadkeySpan(level);
  const columnKeys = Array.from({ length: columnCount }, (_, index) =>
    spreadBits((firstColumn + index) % 2 ** level),
  );
  const rowKeys = Array.from({ length: rowCount }, (_, index) => 2 * spreadBits(firstRow + index));
  return rowKeys.flatMap((rowKey) => columnKeys.map((columnKey) => (rowKey + columnKey) * span));
}

export function getRegionBounds({
  level,
  firstColumn,
  columnCount,
  firstRow,
  rowCount,
}: MapRegion): BoundingBox {
  const gridSize = 2 ** level;
  const east = ((firstColumn + columnCount) / gridSize) * 360 - 180;
  return {
    south: unprojectLatitude((firstRow + rowCount) / gridSize),
    west: (firstColumn / gridSize) * 360 - 180,
    north: unprojectLatitude(firstRow / gridSize),
    east: east > 180 ? east - 360 : east,
  };
}
