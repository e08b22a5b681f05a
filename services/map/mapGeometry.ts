import type { Position as GeoJsonPosition } from 'geojson';

import type { Coordinates } from '../../types/geo';
import {
  getBearing,
  getDestination,
  getDistanceM,
  roundDegrees,
  toDegrees,
  toRadians,
} from '../../utils/geodesy';
import { clamp } from './mercator';

const EQUATORIAL_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.006_694_38;

/** With 36 vertices, the middle of an edge is 0.4% inside the circle. */
const CIRCLE_VERTEX_RANGE = { min: 36, max: 144 };
const MAX_CIRCLE_ERROR_POINTS = 0.5;

const LINE_SEGMENT_M = 20_000;
const MAX_LINE_SEGMENT_COUNT = 128;

/** Returns a closed ring of [east, north] unit vectors that looks round at a radius of radiusPoints. */
export function getUnitRing(radiusPoints: number): [number, number][] {
  const { min, max } = CIRCLE_VERTEX_RANGE;
  const vertexCount = clamp(
    Math.ceil(Math.PI * Math.sqrt(radiusPoints / (2 * MAX_CIRCLE_ERROR_POINTS))),
    min,
    max,
  );
  return Array.from({ length: vertexCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % vertexCount)) / vertexCount;
    return [Math.cos(angle), Math.sin(angle)];
  });
}

/**
 * Uses the radii of curvature of WGS 84: on a sphere, a circle at the equator is 0.6% too small from north to south.
 * Longitudes continue beyond ±180, so that a ring on the antimeridian stays in one piece.
 */
export function buildCircleRing(
  { lat, lon }: Coordinates,
  radiusM: number,
  unitRing: [number, number][],
): GeoJsonPosition[] {
  const curvature = 1 - ECCENTRICITY_SQUARED * Math.sin(toRadians(lat)) ** 2;
  const meridianRadiusM = (EQUATORIAL_RADIUS_M * (1 - ECCENTRICITY_SQUARED)) / curvature ** 1.5;
  const parallelRadiusM = (EQUATORIAL_RADIUS_M * Math.cos(toRadians(lat))) / Math.sqrt(curvature);
  const latRadius = toDegrees(radiusM / meridianRadiusM);
  const lonRadius = Math.min(180, toDegrees(radiusM / parallelRadiusM));
  return unitRing.map((vector) => [
    roundDegrees(lon + vector[0] * lonRadius),
    roundDegrees(lat + vector[1] * latRadius),
  ]);
}

/** Follows the great circle. Longitudes continue beyond ±180, so the line never goes the long way round. */
export function buildDirectLine(from: Coordinates, to: Coordinates): GeoJsonPosition[] {
  const distanceM = getDistanceM(from, to);
  const bearing = getBearing(from, to);
  const segmentCount = clamp(Math.ceil(distanceM / LINE_SEGMENT_M), 1, MAX_LINE_SEGMENT_COUNT);
  const line = [[from.lon, from.lat]];
  let previousLon = from.lon;
  for (let index = 1; index <= segmentCount; index++) {
    const vertex =
      index === segmentCount ? to : getDestination(from, bearing, (distanceM * index) / segmentCount);
    previousLon = vertex.lon + 360 * Math.round((previousLon - vertex.lon) / 360);
    line.push([previousLon, vertex.lat]);
  }
  return line;
}
