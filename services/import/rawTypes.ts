import type { LogType } from '../../types/log';
import type { CacheSize, TypeImage, WaypointType } from '../../types/waypoint';

function createLookup<T extends string>(rawNames: Partial<Record<T, string[]>>): Map<string, T> {
  const entries = Object.entries(rawNames) as [T, string[]][];
  return new Map(entries.flatMap(([value, names]) => names.map((name) => [name, value] as const)));
}

const CACHE_TYPE_IMAGES = createLookup<TypeImage>({
  traditional: ['traditional cache', 'traditional', 'classic', 'classic cache'],
  multi: ['multi-cache', 'multicache', 'multi', 'offset'],
  mystery: [
    'unknown cache',
    'unknown (mystery) cache',
    'mystery cache',
    'mystery',
    'quiz cache',
    'quiz',
    'puzzle',
  ],
  virtual: ['virtual cache', 'virtual'],
  event: [
    'event cache',
    'event',
    'mega-event cache',
    'giga-event cache',
    'community celebration event',
    'lost and found event cache',
    'geocaching hq celebration',
    'geocaching hq block party',
  ],
  cito: ['cache in trash out event'],
  earth: ['earthcache'],
  letterbox: ['letterbox hybrid', 'letterbox'],
  wherigo: ['wherigo cache', 'wherigo'],
  webcam: ['webcam cache', 'webcam'],
  lab: ['lab cache'],
  userPoint: ['user defined cache'],
});

const POINT_TYPE_IMAGES = createLookup<TypeImage>({
  parking: ['parking area', 'parking'],
  trailhead: ['trailhead', 'trail head'],
  stage: ['physical stage', 'stages of a multicache', 'physical-stage', 'stage'],
  question: ['virtual stage', 'question to answer', 'virtual-stage'],
  final: ['final location', 'final'],
  reference: ['reference point', 'original coordinates'],
});

const WAYPOINT_TYPES_BY_IMAGE: Record<TypeImage, WaypointType> = {
  traditional: 'traditional',
  multi: 'multi',
  mystery: 'mystery',
  virtual: 'virtual',
  event: 'event',
  cito: 'event',
  earth: 'earth',
  letterbox: 'letterbox',
  wherigo: 'wherigo',
  webcam: 'other',
  lab: 'other',
  other: 'other',
  parking: 'userPoint',
  trailhead: 'userPoint',
  stage: 'userPoint',
  question: 'userPoint',
  final: 'userPoint',
  reference: 'userPoint',
  userPoint: 'userPoint',
};

/** The digits are TerraCaching's. */
const CACHE_SIZES = createLookup<CacheSize>({
  nano: ['nano'],
  micro: ['micro', '1'],
  small: ['small', '2'],
  regular: ['regular', '3'],
  large: ['large', 'very large', 'xlarge', '4', '5'],
  virtual: ['virtual', 'no container', 'none'],
  other: ['other'],
});

const LOG_TYPES = createLookup<LogType>({
  found: ['found it', 'found it!', 'found', 'find', 'attended', 'webcam photo taken'],
  didNotFind: ["didn't find it", 'didn’t find it', 'did not find', 'no_find', 'missing?'],
});

export interface TypeAndImage {
  type: WaypointType;
  typeImage: TypeImage;
}

/** rawType has no "Geocache|" prefix and no "|Found" suffix. */
export function getCacheType(rawType: string | null): TypeAndImage {
  const typeImage = CACHE_TYPE_IMAGES.get(rawType?.toLowerCase() ?? '') ?? 'other';
  return { type: WAYPOINT_TYPES_BY_IMAGE[typeImage], typeImage };
}

/** For a child or a plain waypoint. rawType has no "Waypoint|" prefix. */
export function getPointType(rawType: string | null): TypeAndImage {
  return { type: 'userPoint', typeImage: POINT_TYPE_IMAGES.get(rawType?.toLowerCase() ?? '') ?? 'userPoint' };
}

export function getCacheSize(rawSize: string): CacheSize {
  return CACHE_SIZES.get(rawSize.toLowerCase()) ?? 'unknown';
}

export function getLogType(rawType: string): LogType {
  return LOG_TYPES.get(rawType.toLowerCase()) ?? 'note';
}
