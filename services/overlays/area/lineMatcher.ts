import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import type { LineString } from 'geojson';

import { getPositionBounds, type LonLat, splitLine } from '../positionBounds';
import type { PositionMatcher } from './polygonMatcher';

const INDEXED_PART_POSITION_COUNT = 16;

function isNearPart(position: LonLat, part: LonLat[], distanceM: number): boolean {
  const ruler = new CheapRuler(position[1], 'meters');
  return part.some(
    (start, index) => ruler.pointToSegmentDistance(position, start, part[index + 1] ?? start) <= distanceM,
  );
}

/** Matches positions at most distanceM from any line. lines must not be empty. */
export function createLineMatcher(lines: LineString[], distanceM: number): PositionMatcher {
  const parts = lines.flatMap((line) =>
    splitLine(line.coordinates, INDEXED_PART_POSITION_COUNT),
  ) as LonLat[][];
  const index = new Flatbush(parts.length);
  for (const part of parts) {
    const { south, west, north, east } = getPositionBounds(part);
    // A degree of longitude is shortest at the latitude nearest to a pole that can still match.
    const latMargin = distanceM / new CheapRuler(0, 'meters').ky;
    const polewardLat = Math.min(90, Math.max(-south, north) + latMargin);
    const lonMargin = Math.min(360, distanceM / new CheapRuler(polewardLat, 'meters').kx);
    index.add(west - lonMargin, south - latMargin, east + lonMargin, north + latMargin);
  }
  index.finish();

  function isNear(lat: number, lon: number): boolean {
    if (lon < index.minX || lon > index.maxX || lat < index.minY || lat > index.maxY) return false;
    return index
      .search(lon, lat, lon, lat)
      .some((partIndex) => isNearPart([lon, lat], parts[partIndex] ?? [], distanceM));
  }

  return (lat, lon) => isNear(lat, lon) || isNear(lat, lon + 360) || isNear(lat, lon - 360);
}
