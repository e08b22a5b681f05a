import type { SourceId } from './source';
import type { CacheSize, CacheStatus, Pin, TypeImage, WaypointType } from './waypoint';

export interface AreaFilter {
  /** The import_files row whose shapes define the area. */
  fileId: string;
  mode: 'inside' | 'outside' | 'near';
  /** Applies to mode `near`. */
  distanceM: number;
}

/** An empty array, null and false do not restrict the result. */
export interface WaypointFilter {
  search: string;
  types: WaypointType[];
  typeImages: TypeImage[];
  pins: Pin[];
  sizes: CacheSize[];
  statuses: CacheStatus[];
  sourceIds: SourceId[];
  difficulty: [number, number] | null;
  terrain: [number, number] | null;
  found: boolean | null;
  solved: boolean | null;
  hasRecentDidNotFinds: boolean | null;
  listIds: string[];
  attributeKeys: string[];
  area: AreaFilter | null;
}

export const EMPTY_FILTER: WaypointFilter = {
  search: '',
  types: [],
  typeImages: [],
  pins: [],
  sizes: [],
  statuses: [],
  sourceIds: [],
  difficulty: null,
  terrain: null,
  found: null,
  solved: null,
  hasRecentDidNotFinds: null,
  listIds: [],
  attributeKeys: [],
  area: null,
};

export const WAYPOINT_SORTS = [
  'distance',
  'name',
  'difficulty',
  'terrain',
  'favouritePoints',
  'hiddenDate',
] as const;
export type WaypointSort = (typeof WAYPOINT_SORTS)[number];
