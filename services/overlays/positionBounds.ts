import type { Position } from 'geojson';

import type { BoundingBox } from '../../types/geo';

export type LonLat = [lon: number, lat: number];

/** positions must not be empty. The result does not wrap at the antimeridian. */
export function getPositionBounds(positions: Position[]): BoundingBox {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const position of positions as LonLat[]) {
    if (position[0] < bounds.west) bounds.west = position[0];
    if (position[0] > bounds.east) bounds.east = position[0];
    if (position[1] < bounds.south) bounds.south = position[1];
    if (position[1] > bounds.north) bounds.north = position[1];
  }
  return bounds;
}

export function mergeBounds(first: BoundingBox, second: BoundingBox): BoundingBox {
  return {
    south: Math.min(first.south, second.south),
    west: Math.min(first.west, second.west),
    north: Math.max(first.north, second.north),
    east: Math.max(first.east, second.east),
  };
}

/** Splits a line into parts of at most positionCount positions. Consecutive parts share one position. */
export function splitLine(positions: Position[], positionCount: number): Position[][] {
  const parts: Position[][] = [];
  for (let start = 0; start < positions.length - 1; start += positionCount - 1) {
    parts.push(positions.slice(start, start + positionCount));
  }
  return parts;
}
