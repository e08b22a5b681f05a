import { z } from 'zod';

export const DISTANCE_UNITS = ['metric', 'imperial'] as const;
export type DistanceUnits = (typeof DISTANCE_UNITS)[number];

export const CIRCLE_MODES = ['all', 'physical', 'off'] as const;

export const NAVIGATION_APPS = [
  'system',
  'appleMaps',
  'googleMaps',
  'waze',
  'osmAnd',
  'organicMaps',
] as const;
export type NavigationApp = (typeof NAVIGATION_APPS)[number];

export const REMOTE_API_CALLS = ['queryRetrieval', 'loadWaypointsByCode'] as const;
export type RemoteApiCall = (typeof REMOTE_API_CALLS)[number];

/** A tenth of a mile, the least distance that Geocaching.com allows between containers. */
export const DEFAULT_CIRCLE_RADIUS_M = 161;
export const CIRCLE_RADIUS_RANGE_M = { min: 10, max: 500 } as const;
export const REMOTE_API_PORT_RANGE = { min: 1024, max: 65535 } as const;

const tileServerSchema = z.object({
  id: z.string(),
  name: z.string(),
  urlTemplate: z.string(),
  attribution: z.string(),
});
export type TileServer = z.infer<typeof tileServerSchema>;

export const settingsSchema = z.object({
  /** The id of a built-in map style or of an element of tileServers. */
  mapProvider: z.string().default('outdoors'),
  tileServers: z.array(tileServerSchema).default([]),
  circleMode: z.enum(CIRCLE_MODES).default('all'),
  circleColour: z
    .string()
    .regex(/^#[0-9A-F]{6}$/)
    .default('#007AFF'),
  circleRadiusM: z
    .int()
    .min(CIRCLE_RADIUS_RANGE_M.min)
    .max(CIRCLE_RADIUS_RANGE_M.max)
    .default(DEFAULT_CIRCLE_RADIUS_M),
  units: z.enum(DISTANCE_UNITS).default('metric'),
  externalNav: z.enum(NAVIGATION_APPS).default('system'),
  remoteApiOn: z.boolean().default(false),
  remoteApiPort: z.int().min(REMOTE_API_PORT_RANGE.min).max(REMOTE_API_PORT_RANGE.max).default(8642),
  remoteApiAllowedCalls: z.array(z.enum(REMOTE_API_CALLS)).default([...REMOTE_API_CALLS]),
});
export type Settings = z.infer<typeof settingsSchema>;
