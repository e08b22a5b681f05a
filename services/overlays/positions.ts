import type { LineString, Position } from 'geojson';

import { roundDegrees } from '../../utils/geodesy';

/** A shape that cannot be read. Its message is the reason, in the user's words. */
export class InvalidShapeError extends Error {
  override name = 'InvalidShapeError';
}

/** Returns null unless both texts are numbers within the range of a longitude and a latitude. */
export function parsePosition(lonText?: string | null, latText?: string | null): Position | null {
  if (!lonText || !latText) return null;
  const lon = roundDegrees(Number(lonText));
  const lat = roundDegrees(Number(latText));
  return lon >= -180 && lon <= 180 && lat >= -90 && lat <= 90 ? [lon, lat] : null;
}

/** GeoJSON needs two positions, so a single one is repeated. Returns no line for no positions. */
export function createLines(positions: Position[]): LineString[] {
  if (positions.length === 0) return [];
  return [
    { type: 'LineString', coordinates: positions.length === 1 ? [...positions, ...positions] : positions },
  ];
}
