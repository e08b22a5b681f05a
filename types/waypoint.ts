export const WAYPOINT_KINDS = ['cache', 'child', 'plain'] as const;
export type WaypointKind = (typeof WAYPOINT_KINDS)[number];

export const WAYPOINT_TYPES = [
  'traditional',
  'multi',
  'mystery',
  'virtual',
  'event',
  'earth',
  'letterbox',
  'wherigo',
  'other',
  'userPoint',
] as const;
export type WaypointType = (typeof WAYPOINT_TYPES)[number];

/** Finer than WaypointType. `stage` is a physical stage, and `question` a virtual one. */
export const TYPE_IMAGES = [
  'traditional',
  'multi',
  'mystery',
  'virtual',
  'event',
  'cito',
  'earth',
  'letterbox',
  'wherigo',
  'webcam',
  'lab',
  'other',
  'parking',
  'trailhead',
  'stage',
  'question',
  'final',
  'reference',
  'userPoint',
] as const;
export type TypeImage = (typeof TYPE_IMAGES)[number];

export const PINS = ['default', 'red', 'green', 'blue', 'yellow'] as const;
export type Pin = (typeof PINS)[number];

export const CACHE_SIZES = [
  'nano',
  'micro',
  'small',
  'regular',
  'large',
  'virtual',
  'other',
  'unknown',
] as const;
export type CacheSize = (typeof CACHE_SIZES)[number];

export const CACHE_STATUSES = ['active', 'disabled', 'archived'] as const;
export type CacheStatus = (typeof CACHE_STATUSES)[number];

export interface CacheAttribute {
  /** Groundspeak's numeric id, or an OKAPI A-code. */
  id: string;
  name: string;
  /** False negates the attribute, as in "no dogs". */
  isOn: boolean;
}
