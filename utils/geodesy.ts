import type { Coordinates } from '../types/geo';

/** The mean radius of WGS 84. */
export const EARTH_RADIUS_M = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent angle in 0..360, excluding 360. */
export function normalizeBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the equivalent longitude in -180..180, excluding 180. */
export function normalizeLongitude(degrees: number): number {
  return degrees >= -180 && degrees < 180 ? degrees : normalizeBearing(degrees + 180) - 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The initial bearing of the great circle, in degrees clockwise from true north. */
export function getBearing(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDifference = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDifference) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDifference);
  return normalizeBearing(toDegrees(Math.atan2(east, north)));
}

/** The point that is distanceM from origin along the great circle with the initial bearing. */
export function getDestination(origin: Coordinates, bearing: number, distanceM: number): Coordinates {
  const angle = distanceM / EARTH_RADIUS_M;
  const originLat = toRadians(origin.lat);
  const direction = toRadians(bearing);
  const sinLat =
    Math.sin(originLat) * Math.cos(angle) + Math.cos(originLat) * Math.sin(angle) * Math.cos(direction);
  const lonDifference = Math.atan2(
    Math.sin(direction) * Math.sin(angle) * Math.cos(originLat),
    Math.cos(angle) - Math.sin(originLat) * sinLat,
  );
  return {
    lat: toDegrees(Math.asin(sinLat)),
    lon: normalizeLongitude(origin.lon + toDegrees(lonDifference)),
  };
}

/** The point on the unit sphere. The nearer two points are, the shorter the chord between their vectors. */
export function getUnitVector({ lat, lon }: Coordinates): { x: number; y: number; z: number } {
  const cosLat = Math.cos(toRadians(lat));
  return {
    x: cosLat * Math.cos(toRadians(lon)),
    y: cosLat * Math.sin(toRadians(lon)),
    z: Math.sin(toRadians(lat)),
  };
}

/** Rounds to seven decimals, about a centimetre, which halves the length of a position in JSON. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}
