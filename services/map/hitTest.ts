import { CLUSTER_IMAGE, PIN_IMAGE } from '../../config/map';
import type { Coordinates } from '../../types/geo';
import type { MapCluster, MapMarkers, MapPin } from '../../types/map';
import { addScreenOffset, getScreenDistance } from './mercator';

/** Makes a pin a target of 52 points, which reaches from its tip to above its head. */
const PIN_HIT_RADIUS_POINTS = PIN_IMAGE.headHeight;
const CLUSTER_HIT_RADIUS_POINTS = CLUSTER_IMAGE.radius + 2;
/** Two heads closer than this overlap too much for a finger to tell them apart. */
const OVERLAP_POINTS = PIN_IMAGE.headRadius * 1.5;

export type MapHit = { cluster: MapCluster } | { pins: MapPin[] } | null;

function findNearest<Marker extends Coordinates>(
  markers: Marker[],
  coordinates: Coordinates,
  zoom: number,
  radiusPoints: number,
): Marker | undefined {
  return markers
    .map((marker) => ({ marker, distance: getScreenDistance(coordinates, marker, zoom) }))
    .filter(({ distance }) => distance <= radiusPoints)
    .sort((first, second) => first.distance - second.distance)[0]?.marker;
}

/**
 * Returns the pin nearest to a tap with the pins that overlap it, or else the cluster under the tap.
 * Mapbox's own hit box is not used, because it is in points on iOS and in physical pixels on Android.
 */
export function findTappedMarkers({ pins, clusters }: MapMarkers, tap: Coordinates, zoom: number): MapHit {
  const tip = addScreenOffset(tap, { x: 0, y: PIN_IMAGE.headHeight }, zoom);
  const nearestPin = findNearest(pins, tip, zoom, PIN_HIT_RADIUS_POINTS);
  if (nearestPin) {
    return { pins: pins.filter((pin) => getScreenDistance(nearestPin, pin, zoom) < OVERLAP_POINTS) };
  }
  const cluster = findNearest(clusters, tap, zoom, CLUSTER_HIT_RADIUS_POINTS);
  return cluster ? { cluster } : null;
}
