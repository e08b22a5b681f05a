import type { Coordinates } from '../../types/geo';
import { normalizeLongitude } from '../../utils/geodesy';
import { clamp, projectLatitude } from './mercator';

// A grid of level n divides the Mercator world into 2^n by 2^n cells. A quadkey numbers the cells of the
// finest grid along a Z-order curve, so the waypoints of any coarser cell are one range of an index.

/** Cells of this level are 19 m wide at the equator. Its keys have 42 bits, so a double holds them exactly. */
export const QUADKEY_LEVEL = 21;

export interface GridPosition {
  column: number;
  row: number;
}

/** Moves bit n of value to bit 2n. It uses arithmetic because JavaScript's bit operators have 32 bits. */
export function spreadBits(value: number): number {
  let result = 0;
  for (let rest = value, weight = 1; rest > 0; rest >>= 1, weight *= 4) result += (rest & 1) * weight;
  return result;
}

export function getGridPosition({ lat, lon }: Coordinates, level: number): GridPosition {
  const gridSize = 2 ** level;
  return {
    column: Math.min(gridSize - 1, Math.floor(((normalizeLongitude(lon) + 180) / 360) * gridSize)),
    row: clamp(Math.floor(projectLatitude(lat) * gridSize), 0, gridSize - 1),
  };
}

export function getQuadkey(coordinates: Coordinates): number {
  const { column, row } = getGridPosition(coordinates, QUADKEY_LEVEL);
  return spreadBits(column) + 2 * spreadBits(row);
}

/** Returns the number of consecutive quadkeys in one cell of level. */
export function getQuadkeySpan(level: number): number {
  return 4 ** (QUADKEY_LEVEL - level);
}
