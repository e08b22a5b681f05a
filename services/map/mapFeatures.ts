import type { Feature, FeatureCollection } from 'geojson';

import { CLUSTER_IMAGE } from '../../config/map';
import { getWaypointSymbol } from '../../style/waypointColours';
import type { Coordinates } from '../../types/geo';
import type { Position } from '../../types/location';
import type { MapCluster, MapMarkers, MapPin } from '../../types/map';
import type { Settings } from '../../types/settings';
import type { TypeImage } from '../../types/waypoint';
import { buildCircleRing, buildDirectLine, getUnitRing } from './mapGeometry';
import { getMetresPerPoint } from './mercator';
import {
  type Badge,
  CLUSTER_IMAGE_NAME,
  getBadgeImageName,
  getCharacterImageName,
  getGlyphImageName,
  getShapeImageName,
} from './pinImageNames';

const PIN_SCALES = { child: 0.82, normal: 1, emphasised: 1.3 };
/** A smaller circle would be hidden behind its pin. */
const MIN_CIRCLE_POINTS = 7;
const PHYSICAL_TYPE_IMAGES: TypeImage[] = ['traditional', 'stage', 'final'];
/** Any radius that gives a round outline at the sizes that GPS accuracy has on screen. */
const ACCURACY_RING = getUnitRing(400);

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export const NO_FEATURES = createFeatureCollection([]);

function createPoint({ lat, lon }: Coordinates, properties: Feature['properties']): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

function createCircle(center: Coordinates, radiusM: number, unitRing: [number, number][]): Feature {
  const coordinates = [buildCircleRing(center, radiusM, unitRing)];
  return { type: 'Feature', geometry: { type: 'Polygon', coordinates }, properties: {} };
}

/** A find makes an earlier failure and a solved puzzle irrelevant. */
function getBadge(pin: MapPin): Badge | null {
  if (pin.didNotFind && !pin.found) return 'didNotFind';
  if (pin.isHighlighted) return 'highlighted';
  return pin.isSolved && !pin.found ? 'solved' : null;
}

function createPinParts(pin: MapPin, scale: number): Feature[] {
  const { id, typeImage, found, status } = pin;
  const symbol = getWaypointSymbol({ typeImage, pin: pin.pin, found, isActive: status === 'active' });
  const badge = getBadge(pin);
  const parts = [
    createPoint(pin, { waypointId: id, image: getShapeImageName(symbol), scale }),
    createPoint(pin, { image: getGlyphImageName(symbol), scale }),
  ];
  if (badge) parts.push(createPoint(pin, { image: getBadgeImageName(badge), scale }));
  return parts;
}

/** Adds familyPins to markers, in place of the pins that have the same id. */
export function addFamilyPins({ pins, clusters }: MapMarkers, familyPins: MapPin[]): MapMarkers {
  const familyIds = new Set(familyPins.map(({ id }) => id));
  return { clusters, pins: [...pins.filter(({ id }) => !familyIds.has(id)), ...familyPins] };
}

/**
 * One layer draws all parts in the order of the features, so a pin in front covers the whole of a pin behind.
 * Southern pins are in front, and the pins of emphasisedIds are larger and in front of all.
 */
export function buildPinFeatures(pins: MapPin[], emphasisedIds: string[]): FeatureCollection {
  const sortedPins = [...pins].sort((first, second) => second.lat - first.lat);
  return createFeatureCollection([
    ...sortedPins
      .filter(({ id }) => !emphasisedIds.includes(id))
      .flatMap((pin) => createPinParts(pin, pin.isChild ? PIN_SCALES.child : PIN_SCALES.normal)),
    ...sortedPins
      .filter(({ id }) => emphasisedIds.includes(id))
      .flatMap((pin) => createPinParts(pin, PIN_SCALES.emphasised)),
  ]);
}

/** Returns at most four of CLUSTER_CHARACTERS for a count below a million. It rounds down. */
export function formatClusterCount(count: number): string {
  if (count < 1000) return String(count);
  return count < 10_000 ? `${Math.floor(count / 100) / 10}k` : `${Math.floor(count / 1000)}k`;
}

function getCharacterWidth(character: string): number {
  return character === '.' ? CLUSTER_IMAGE.digitWidth / 2 : CLUSTER_IMAGE.digitWidth;
}

function createClusterParts(cluster: MapCluster): Feature[] {
  const characters = [...formatClusterCount(cluster.count)];
  const parts = [createPoint(cluster, { count: cluster.count, image: CLUSTER_IMAGE_NAME, offset: 0 })];
  let left = -characters.reduce((width, character) => width + getCharacterWidth(character), 0) / 2;
  for (const character of characters) {
    const width = getCharacterWidth(character);
    parts.push(createPoint(cluster, { image: getCharacterImageName(character), offset: left + width / 2 }));
    left += width;
  }
  return parts;
}

export function buildClusterFeatures(clusters: MapCluster[]): FeatureCollection {
  return createFeatureCollection(clusters.flatMap(createClusterParts));
}

function isPhysicalContainer({ typeImage, isSolved }: MapPin): boolean {
  return isSolved || PHYSICAL_TYPE_IMAGES.includes(typeImage);
}

/** Polygons, because a circle layer drops a circle whose centre is in a tile outside the screen. */
export function buildCircleFeatures(
  pins: MapPin[],
  { circleMode, circleRadiusM }: Pick<Settings, 'circleMode' | 'circleRadiusM'>,
  zoom: number,
): FeatureCollection {
  const [firstPin] = pins;
  if (circleMode === 'off' || !firstPin) return NO_FEATURES;
  const radiusPoints = circleRadiusM / getMetresPerPoint(firstPin.lat, zoom);
  if (radiusPoints < MIN_CIRCLE_POINTS) return NO_FEATURES;

  const unitRing = getUnitRing(radiusPoints);
  const circledPins = circleMode === 'all' ? pins : pins.filter(isPhysicalContainer);
  return createFeatureCollection(circledPins.map((pin) => createCircle(pin, circleRadiusM, unitRing)));
}

export function buildTargetLineFeatures(
  position: Coordinates | null,
  target: Coordinates | null,
): FeatureCollection {
  if (!position || !target) return NO_FEATURES;
  // The dashes start at the target, so they stay still while the user moves.
  const coordinates = buildDirectLine(target, position);
  return createFeatureCollection([
    { type: 'Feature', geometry: { type: 'LineString', coordinates }, properties: {} },
  ]);
}

/** The accuracy circle, and the point of the heading cone when heading is known. */
export function buildPositionAreaFeatures(
  position: Position | null,
  heading: number | null,
): FeatureCollection {
  if (!position) return NO_FEATURES;
  const accuracyCircle = createCircle(position, position.accuracyM, ACCURACY_RING);
  return createFeatureCollection(
    heading === null ? [accuracyCircle] : [accuracyCircle, createPoint(position, { heading })],
  );
}

export function buildPointFeatures(coordinates: Coordinates | null): FeatureCollection {
  return coordinates ? createFeatureCollection([createPoint(coordinates, {})]) : NO_FEATURES;
}
