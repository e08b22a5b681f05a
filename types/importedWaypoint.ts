import type { Coordinates } from './geo';
import type { LogType } from './log';
import type {
  CacheAttribute,
  CacheSize,
  CacheStatus,
  TypeImage,
  WaypointKind,
  WaypointType,
} from './waypoint';

export interface ImportedLog {
  remoteId: string | null;
  type: LogType;
  rawType: string;
  /** The calendar day, as YYYY-MM-DD. */
  date: string | null;
  author: string;
  text: string;
}

export interface FormattedText {
  text: string;
  isHtml: boolean;
}

/** A record from a GPX file or a live source. null means that the field is absent. */
export interface ImportedWaypoint {
  kind: WaypointKind;
  code: string;
  /** Another name by which children refer to this cache: the label of a cache that GSAK renamed. */
  alias?: string;
  /** For a child, the reference to its parent as the origin wrote it. */
  parentCode: string | null;
  name: string | null;
  coordinates: Coordinates | null;
  correctedCoordinates: Coordinates | null;
  /** True when coordinates are the user's corrected ones, and the origin omitted the original ones. */
  hasCustomCoordinates?: boolean;
  type: WaypointType;
  typeImage: TypeImage;
  rawType: string | null;
  size: CacheSize | null;
  difficulty: number | null;
  terrain: number | null;
  status: CacheStatus | null;
  owner: string | null;
  /** YYYY-MM-DD. */
  hiddenDate: string | null;
  favouritePoints: number | null;
  url: string | null;
  attribution: string | null;
  timeZone: string | null;
  requiresPassword: boolean | null;
  shortDescription: FormattedText | null;
  description: FormattedText | null;
  hint: string | null;
  note: string | null;
  attributes: CacheAttribute[] | null;
  found: boolean;
  didNotFind: boolean;
  logs: ImportedLog[];
}

/** A plain waypoint with every field absent. It has every key, so that its copies share one object shape. */
export const EMPTY_IMPORTED_WAYPOINT: ImportedWaypoint = {
  kind: 'plain',
  code: '',
  parentCode: null,
  name: null,
  coordinates: null,
  correctedCoordinates: null,
  type: 'userPoint',
  typeImage: 'userPoint',
  rawType: null,
  size: null,
  difficulty: null,
  terrain: null,
  status: null,
  owner: null,
  hiddenDate: null,
  favouritePoints: null,
  url: null,
  attribution: null,
  timeZone: null,
  requiresPassword: null,
  shortDescription: null,
  description: null,
  hint: null,
  note: null,
  attributes: null,
  found: false,
  didNotFind: false,
  logs: [],
  alias: undefined,
  hasCustomCoordinates: false,
};
