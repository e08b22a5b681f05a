import { FIT_ZOOM_RANGE } from '../../config/map';
import type { BoundingBox, Coordinates } from '../../types/geo';
import type { MapCamera, MapInsets, MapSize, ZoomRange } from '../../types/map';
import { EARTH_RADIUS_M, normalizeLongitude, toDegrees, toRadians } from '../../utils/geodesy';

/** The width of the world at zoom 0, in points. */
export const WORLD_POINTS = 512;
/** Web Mercator ends here. */
const MAX_LATITUDE = 85.051129;
/** Leaves room for the pins and the buttons at the edges of a fitted box. */
const FIT_MARGIN_POINTS = 48;

/** In points. y grows downwards. */
export interface ScreenOffset {
  x: number;
  y: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns 0 at the top of the world and 1 at its bottom. */
export function projectLatitude(lat: number): number {
  const radians = toRadians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE));
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

export function unprojectLatitude(y: number): number {
  return toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)));
}

export function getMetresPerPoint(lat: number, zoom: number): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(lat))) / (WORLD_POINTS * 2 ** zoom);
}

/** Takes the shorter way round the world. */
function getScreenOffset(from: Coordinates, to: Coordinates, zoom: number): ScreenOffset {
  const worldPoints = WORLD_POINTS * 2 ** zoom;
  return {
    x: (normalizeLongitude(to.lon - from.lon) / 360) * worldPoints,
    y: (projectLatitude(to.lat) - projectLatitude(from.lat)) * worldPoints,
  };
}

export function getScreenDistance(from: Coordinates, to: Coordinates, zoom: number): number {
  const { x, y } = getScreenOffset(from, to, zoom);
  return Math.hypot(x, y);
}

export function addScreenOffset(from: Coordinates, { x, y }: ScreenOffset, zoom: number): Coordinates {
  const worldPoints = WORLD_POINTS * 2 ** zoom;
  return {
    lat: unprojectLatitude(projectLatitude(from.lat) + y / worldPoints),
    lon: normalizeLongitude(from.lon + (x / worldPoints) * 360),
  };
}

export function getLongitudeSpan({ west, east }: BoundingBox): number {
  return west <= east ? east - west : east - west + 360;
}

/** Returns the narrower box that holds both points. */
export function getBoundsOfPair(first: Coordinates, second: Coordinates): BoundingBox {
  const isSecondEast = normalizeLongitude(second.lon - first.lon) >= 0;
  return {
    south: Math.min(first.lat, second.lat),
    west: isSecondEast ? first.lon : second.lon,
    north: Math.max(first.lat, second.lat),
    east: isSecondEast ? second.lon : first.lon,
  };
}

/** Returns true when a pin at coordinates is whole on screen and between the insets. */
export function isPinUncovered(
  coordinates: Coordinates,
  camera: MapCamera,
  size: MapSize,
  insets: MapInsets,
): boolean {
  const { x, y } = getScreenOffset(camera.center, coordinates, camera.zoom);
  const top = size.height / 2 + y;
  return (
    Math.abs(x) < (size.width - FIT_MARGIN_POINTS) / 2 &&
    top > insets.top + FIT_MARGIN_POINTS &&
    top < size.height - insets.bottom - FIT_MARGIN_POINTS / 2
  );
}

export function getVisibleBounds({ center, zoom }: MapCamera, { width, height }: MapSize): BoundingBox {
  const southWest = addScreenOffset(center, { x: -width / 2, y: height / 2 }, zoom);
  const northEast = addScreenOffset(center, { x: width / 2, y: -height / 2 }, zoom);
  const isWholeWorld = width >= WORLD_POINTS * 2 ** zoom;
  return {
    south: southWest.lat,
    west: isWholeWorld ? -180 : southWest.lon,
    north: northEast.lat,
    east: isWholeWorld ? 180 : northEast.lon,
  };
}

/** Returns the camera that shows coordinates in the middle of the area between the insets. */
export function getCenteredCamera(coordinates: Coordinates, zoom: number, insets: MapInsets): MapCamera {
  return { center: addScreenOffset(coordinates, { x: 0, y: (insets.bottom - insets.top) / 2 }, zoom), zoom };
}

/** Returns the closest camera, within zoomRange, that shows all of bounds between the insets. */
export function getFittedCamera(
  bounds: BoundingBox,
  size: MapSize,
  insets: MapInsets,
  zoomRange: ZoomRange = FIT_ZOOM_RANGE,
): MapCamera {
  const top = projectLatitude(bounds.north);
  const bottom = projectLatitude(bounds.south);
  const longitudeSpan = getLongitudeSpan(bounds);
  const width = Math.max(FIT_MARGIN_POINTS, size.width - 2 * FIT_MARGIN_POINTS);
  const height = Math.max(
    FIT_MARGIN_POINTS,
    size.height - insets.top - insets.bottom - 2 * FIT_MARGIN_POINTS,
  );
  const worldPoints = Math.min(width / (longitudeSpan / 360), height / (bottom - top));
  const zoom = clamp(Math.log2(worldPoints / WORLD_POINTS), zoomRange.min, zoomRange.max);
  const middle = { lat: unprojectLatitude((top + bottom) / 2), lon: bounds.west + longitudeSpan / 2 };
  return getCenteredCamera(middle, zoom, insets);
}
