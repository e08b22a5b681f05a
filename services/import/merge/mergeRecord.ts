import type { WaypointDetails } from '../../../database/schema/listings';
import type { Waypoint } from '../../../database/schema/waypoints';
import type { ImportedWaypoint } from '../../../types/importedWaypoint';
import type { CacheAttribute } from '../../../types/waypoint';
import { toCoordinates } from '../../../utils/coordinates';
import { getSourceId } from '../sourceFromCode';
import { formatRecentLogs, mergeLogs } from './mergeLogs';
import { isSamePosition } from './positions';
import type { Draft } from './storedRecords';

export interface MergeTimes {
  /** When the origin produced the imported records. */
  listedAt: Date;
  now: Date;
}

type ImportedPositions = Pick<ImportedWaypoint, 'coordinates' | 'correctedCoordinates'>;
type PositionColumns = Pick<Waypoint, 'lat' | 'lon' | 'correctedLat' | 'correctedLon'>;

/** Whether an import of listedAt may overwrite row. Otherwise it only fills empty fields. */
function isImportCurrent(row: Waypoint, listedAt: Date): boolean {
  return !row.isUserCreated && (row.listedAt === null || listedAt.getTime() >= row.listedAt.getTime());
}

/** null is an absent or empty value, which never replaces another. */
function chooseValue<T>(stored: T | null, imported: T | null, isCurrent: boolean): T | null {
  return isCurrent ? (imported ?? stored) : (stored ?? imported);
}

/** A custom position corrects the stored original one. With none stored, it takes the original's role. */
function resolveCustomCoordinates(row: Waypoint, imported: ImportedWaypoint): ImportedPositions {
  const { coordinates, correctedCoordinates, hasCustomCoordinates } = imported;
  if (!hasCustomCoordinates || correctedCoordinates) return imported;
  const storedOriginal = toCoordinates(row.lat, row.lon);
  return storedOriginal && !isSamePosition(storedOriginal, coordinates)
    ? { coordinates: null, correctedCoordinates: coordinates }
    : imported;
}

function mergePosition(row: Waypoint, imported: ImportedPositions, isCurrent: boolean): PositionColumns {
  const storedOriginal = toCoordinates(row.lat, row.lon);
  const storedCorrected = toCoordinates(row.correctedLat, row.correctedLon);
  // A pocket query gives a solved cache's corrected position as its only position, without saying so.
  const repeatsCorrected =
    storedOriginal !== null &&
    !imported.correctedCoordinates &&
    isSamePosition(imported.coordinates, storedCorrected);
  const original = chooseValue(storedOriginal, repeatsCorrected ? null : imported.coordinates, isCurrent);
  const corrected = row.isCorrectedByUser
    ? storedCorrected
    : chooseValue(storedCorrected, imported.correctedCoordinates, isCurrent);
  return {
    lat: original?.lat ?? null,
    lon: original?.lon ?? null,
    correctedLat: corrected?.lat ?? null,
    correctedLon: corrected?.lon ?? null,
  };
}

function mergeDetails(
  stored: WaypointDetails,
  imported: ImportedWaypoint,
  isCurrent: boolean,
): WaypointDetails {
  const details: WaypointDetails = {
    ...stored,
    rawType: chooseValue(stored.rawType, imported.rawType, isCurrent),
    url: chooseValue(stored.url, imported.url, isCurrent),
    attribution: chooseValue(stored.attribution, imported.attribution, isCurrent),
    timeZone: chooseValue(stored.timeZone, imported.timeZone, isCurrent),
    requiresPassword: chooseValue(stored.requiresPassword, imported.requiresPassword, isCurrent) ?? false,
    hint: chooseValue(stored.hint || null, imported.hint || null, isCurrent) ?? '',
  };
  if (!stored.isNoteEditedByUser) details.note = chooseValue(stored.note, imported.note || null, isCurrent);
  if (imported.attributes?.length && (isCurrent || stored.attributes.length === 0)) {
    details.attributes = imported.attributes;
  }
  if (imported.shortDescription?.text && (isCurrent || !stored.shortDescription)) {
    details.shortDescription = imported.shortDescription.text;
    details.isShortDescriptionHtml = imported.shortDescription.isHtml;
  }
  if (imported.description?.text && (isCurrent || !stored.description)) {
    details.description = imported.description.text;
    details.isDescriptionHtml = imported.description.isHtml;
  }
  return details;
}

function formatAttributeKeys(attributes: CacheAttribute[]): string {
  if (attributes.length === 0) return '';
  return ` ${attributes.map(({ id, isOn }) => (isOn ? id : `-${id}`)).join(' ')} `;
}

/** Returns a draft that has only the identity of imported. mergeRecord fills it. */
export function createDraft(id: string, imported: ImportedWaypoint, now: Date): Draft {
  const isCache = imported.kind === 'cache';
  return {
    row: {
      id,
      kind: imported.kind,
      code: imported.code,
      sourceId: isCache ? getSourceId(imported.code) : null,
      parentId: null,
      parentCode: imported.parentCode,
      name: imported.code,
      lat: null,
      lon: null,
      correctedLat: null,
      correctedLon: null,
      type: imported.type,
      typeImage: imported.typeImage,
      size: isCache ? 'unknown' : null,
      difficulty: null,
      terrain: null,
      status: 'active',
      owner: null,
      hiddenDate: null,
      favouritePoints: null,
      attributeKeys: '',
      recentLogs: '',
      found: false,
      isFoundByLog: false,
      didNotFind: false,
      pin: 'default',
      ignored: false,
      customName: null,
      isCorrectedByUser: false,
      isUserCreated: false,
      displayLat: null,
      displayLon: null,
      unitX: null,
      unitY: null,
      unitZ: null,
      quadkey: null,
      sortName: '',
      searchText: '',
      listedAt: null,
      updatedAt: now,
    },
    details: {
      waypointId: id,
      rawType: null,
      url: null,
      attribution: null,
      timeZone: null,
      requiresPassword: false,
      hint: '',
      note: null,
      isNoteEditedByUser: false,
      attributes: [],
      isShortDescriptionHtml: false,
      isDescriptionHtml: false,
      shortDescription: '',
      description: '',
    },
    logs: [],
    stored: null,
    importedCoordinates: null,
  };
}

/** Merges imported into draft. Columns that are not named here are the user's, and stay unchanged. */
export function mergeRecord(draft: Draft, imported: ImportedWaypoint, { listedAt, now }: MergeTimes): void {
  const { row } = draft;
  const isCurrent = isImportCurrent(row, listedAt);
  const isTypeReplaced =
    imported.rawType !== null && !row.isUserCreated && (isCurrent || !draft.details.rawType);
  const { type, typeImage } = isTypeReplaced ? imported : row;

  draft.importedCoordinates = imported.correctedCoordinates ? null : imported.coordinates;
  draft.details = mergeDetails(draft.details, imported, isCurrent);
  if (imported.logs.length > 0) draft.logs = mergeLogs(row.id, draft.logs, imported.logs, isCurrent);
  draft.row = {
    ...row,
    ...mergePosition(row, resolveCustomCoordinates(row, imported), isCurrent),
    name: chooseValue(row.name === row.code ? null : row.name, imported.name || null, isCurrent) ?? row.code,
    type,
    typeImage,
    size: chooseValue(row.size === 'unknown' ? null : row.size, imported.size, isCurrent) ?? row.size,
    difficulty: chooseValue(row.difficulty, imported.difficulty, isCurrent),
    terrain: chooseValue(row.terrain, imported.terrain, isCurrent),
    status: chooseValue(row.status, imported.status, isCurrent) ?? row.status,
    owner: chooseValue(row.owner, imported.owner, isCurrent),
    hiddenDate: chooseValue(row.hiddenDate, imported.hiddenDate, isCurrent),
    favouritePoints: chooseValue(row.favouritePoints, imported.favouritePoints, isCurrent),
    attributeKeys: formatAttributeKeys(draft.details.attributes),
    recentLogs: imported.logs.length > 0 ? formatRecentLogs(draft.logs) : row.recentLogs,
    found: row.found || imported.found,
    isFoundByLog: row.isFoundByLog && !imported.found,
    didNotFind: row.didNotFind || imported.didNotFind,
    listedAt: isCurrent ? listedAt : row.listedAt,
    updatedAt: now,
  };
}

/**
 * c:geo and Opencaching write a solved cache at its corrected position, with a child at the original one.
 * Does nothing for any other child.
 */
export function applyOriginalCoordinates(parent: Draft, child: Draft, { listedAt }: MergeTimes): void {
  const isOriginal =
    child.details.rawType?.toLowerCase() === 'original coordinates' ||
    child.row.code.endsWith('-DEFAULT-COORDS');
  const coordinates = toCoordinates(child.row.lat, child.row.lon);
  if (!isOriginal || !coordinates) return;

  const isCurrent = isImportCurrent(parent.row, listedAt);
  const isParentInMerge = parent.row !== parent.stored?.row;
  const storedCoordinates = isCurrent ? toCoordinates(parent.row.lat, parent.row.lon) : null;
  const correctedCoordinates = isParentInMerge ? parent.importedCoordinates : storedCoordinates;
  if (!correctedCoordinates || isSamePosition(correctedCoordinates, coordinates)) return;
  parent.row = {
    ...parent.row,
    ...mergePosition(parent.row, { coordinates, correctedCoordinates }, isCurrent),
  };
}
