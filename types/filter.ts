import { z } from 'zod';

import { SOURCE_IDS } from './source';
import { CACHE_SIZES, CACHE_STATUSES, PINS, TYPE_IMAGES, WAYPOINT_TYPES } from './waypoint';

/** Applies to difficulty and terrain. */
export const RATING_RANGE = { min: 1, max: 5, step: 0.5 } as const;

const ratingSchema = z.number().min(RATING_RANGE.min).max(RATING_RANGE.max);
const ratingRangeSchema = z.tuple([ratingSchema, ratingSchema]).nullable().default(null);
const optionalFlagSchema = z.boolean().nullable().default(null);

const areaFilterSchema = z.object({
  /** The import_files row whose shapes define the area. */
  fileId: z.string(),
  mode: z.enum(['inside', 'outside', 'near']),
  /** Applies to mode `near`. */
  distanceM: z.number(),
});
export type AreaFilter = z.infer<typeof areaFilterSchema>;

/**
 * A waypoint must satisfy every field. An empty array and null do not restrict the result, and
 * an array matches any of its elements unless its comment says otherwise.
 */
export const filterSchema = z.object({
  /** Every word must occur in the name, code or owner. */
  search: z.string().default(''),
  types: z.array(z.enum(WAYPOINT_TYPES)).default([]),
  typeImages: z.array(z.enum(TYPE_IMAGES)).default([]),
  pins: z.array(z.enum(PINS)).default([]),
  sizes: z.array(z.enum(CACHE_SIZES)).default([]),
  statuses: z.array(z.enum(CACHE_STATUSES)).default([]),
  sourceIds: z.array(z.enum(SOURCE_IDS)).default([]),
  difficulty: ratingRangeSchema,
  terrain: ratingRangeSchema,
  found: optionalFlagSchema,
  solved: optionalFlagSchema,
  /** Whether the listing's latest log, notes aside, is a Did not find. */
  hasRecentDidNotFinds: optionalFlagSchema,
  listIds: z.array(z.string()).default([]),
  /** A waypoint must have all of these. */
  attributeKeys: z.array(z.string()).default([]),
  /** A waypoint must have none of these. */
  excludedAttributeKeys: z.array(z.string()).default([]),
  area: areaFilterSchema.nullable().default(null),
});
export type WaypointFilter = z.infer<typeof filterSchema>;

export const EMPTY_FILTER: WaypointFilter = filterSchema.parse({});

/** Returns the filter of an opened list, or filter itself without listId. */
export function restrictToList(filter: WaypointFilter, listId: string | undefined): WaypointFilter {
  return listId ? { ...filter, listIds: [listId] } : filter;
}

export const WAYPOINT_SORTS = [
  'distance',
  'name',
  'difficulty',
  'terrain',
  'favouritePoints',
  'hiddenDate',
] as const;
export type WaypointSort = (typeof WAYPOINT_SORTS)[number];

export const sortOrderSchema = z.object({
  sort: z.enum(WAYPOINT_SORTS).default('distance'),
  isReversed: z.boolean().default(false),
});
export type SortOrder = z.infer<typeof sortOrderSchema>;

export const DEFAULT_SORT_ORDER: SortOrder = sortOrderSchema.parse({});

/** The subject of a bulk action. */
export type WaypointSelection =
  { waypointIds: string[] } | { filter: WaypointFilter; excludedIds?: string[] };
