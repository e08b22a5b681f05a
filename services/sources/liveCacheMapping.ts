import type { ApiSchemas } from '../../types/api';
import type { Coordinates } from '../../types/geo';
import {
  EMPTY_IMPORTED_WAYPOINT,
  type FormattedText,
  type ImportedLog,
  type ImportedWaypoint,
} from '../../types/importedWaypoint';
import { extractText } from '../../utils/html';
import { getCacheType, getPointType } from '../import/rawTypes';

/** The services write unknown coordinates as 0,0. */
function mapCoordinates(lat: number | null, lon: number | null): Coordinates | null {
  return lat === null || lon === null || (lat === 0 && lon === 0) ? null : { lat, lon };
}

function mapText(text: string | null, isHtml: boolean): FormattedText | null {
  return text ? { text, isHtml } : null;
}

function mapLog(log: ApiSchemas['CacheLog']): ImportedLog {
  return {
    remoteId: log.id,
    type: log.type,
    rawType: log.rawType,
    date: log.date,
    author: log.author ?? '',
    text: log.textIsHtml ? extractText(log.text).trim() : log.text,
  };
}

function mapChild(child: ApiSchemas['CacheChild'], parentCode: string): ImportedWaypoint {
  return {
    ...EMPTY_IMPORTED_WAYPOINT,
    ...getPointType(child.rawType),
    kind: 'child',
    code: child.code,
    parentCode,
    name: child.name,
    coordinates: mapCoordinates(child.lat, child.lon),
    rawType: child.rawType,
    description: mapText(child.description, false),
  };
}

/** Returns the cache's record, followed by those of its children. */
export function mapLiveCache(cache: ApiSchemas['Cache']): ImportedWaypoint[] {
  // The raw type is finer (webcam, CITO), and the server knows raw types that GPX files do not use.
  const rawTypeResult = getCacheType(cache.rawType);
  const record: ImportedWaypoint = {
    ...(rawTypeResult.typeImage === 'other' ? { type: cache.type, typeImage: cache.type } : rawTypeResult),
    kind: 'cache',
    code: cache.code,
    parentCode: null,
    name: cache.name,
    coordinates: mapCoordinates(cache.lat, cache.lon),
    correctedCoordinates: mapCoordinates(cache.correctedLat, cache.correctedLon),
    rawType: cache.rawType,
    size: cache.size,
    difficulty: cache.difficulty,
    terrain: cache.terrain,
    status: cache.status,
    owner: cache.owner,
    hiddenDate: cache.hiddenDate,
    favouritePoints: cache.favouritePoints,
    url: cache.url,
    attribution: cache.attribution,
    timeZone: cache.timeZone,
    requiresPassword: cache.requiresPassword,
    shortDescription: mapText(cache.shortDescription, cache.shortDescriptionIsHtml),
    description: mapText(cache.description, cache.descriptionIsHtml),
    hint: cache.hint || null,
    note: cache.note || null,
    attributes: cache.attributes?.map(({ id, name, isOn }) => ({ id, name: name ?? id, isOn })) ?? null,
    found: cache.found ?? false,
    didNotFind: cache.didNotFind ?? false,
    logs: cache.logs?.map(mapLog) ?? [],
  };
  return [record, ...(cache.children ?? []).map((child) => mapChild(child, cache.code))];
}
