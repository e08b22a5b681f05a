import { t } from '../../../locales/i18n';
import {
  EMPTY_IMPORTED_WAYPOINT,
  type FormattedText,
  type ImportedWaypoint,
} from '../../../types/importedWaypoint';
import type { CacheStatus } from '../../../types/waypoint';
import { getParentCodeBySuffix } from '../merge/matching';
import { getCacheSize, getCacheType, getPointType } from '../rawTypes';
import { normalizeCacheCode } from '../sourceFromCode';
import { findChild, getAttribute, getChildText, type XmlElement } from '../xml/parseElement';
import { getText, type GpxRecord, readRecord } from './gpxRecord';
import { readListingContent } from './listingContent';
import {
  InvalidRecordError,
  parseBoolean,
  parseCount,
  parseDay,
  parseNearestDay,
  parsePosition,
  parseRating,
} from './values';

const HTML_PATTERN = /<\/?(?:p|br|div|span|b|i|a|img|ul|ol|table)(?:\s[^<>]*)?\/?>|&(?:[a-z]{2,8}|#\d+);/i;
const TYPE_AFFIXES = /^(?:Geocache|TerraCache|Waypoint)\||\|Found$/gi;

/** GPX's own elements have no html attribute. */
function toFormattedText(text: string | null): FormattedText | null {
  return text === null ? null : { text, isHtml: HTML_PATTERN.test(text) };
}

function stripTypeAffixes(typeText: string | null): string | null {
  return typeText?.replace(TYPE_AFFIXES, '') || null;
}

/** With GSAK's LatBeforeCorrect, the position of wpt is the corrected one. */
function readPositions(record: GpxRecord): Pick<ImportedWaypoint, 'coordinates' | 'correctedCoordinates'> {
  const { wpt } = record;
  const position = parsePosition(getAttribute(wpt, 'lat'), getAttribute(wpt, 'lon'));
  const originalLat = getText(record, 'LatBeforeCorrect');
  const originalLon = getText(record, 'LonBeforeCorrect');
  if (originalLat === null || originalLon === null)
    return { coordinates: position, correctedCoordinates: null };
  return { coordinates: parsePosition(originalLat, originalLon), correctedCoordinates: position };
}

/** Reads the fields that every kind has. The result is a plain waypoint. */
function readPoint(record: GpxRecord): ImportedWaypoint {
  const { wpt, typeText } = record;
  const { coordinates, correctedCoordinates } = readPositions(record);
  const symbol = getText(record, 'sym');
  const rawType = stripTypeAffixes(typeText) ?? symbol;
  return {
    ...EMPTY_IMPORTED_WAYPOINT,
    code: getText(record, 'Code') ?? getChildText(wpt, 'name') ?? '',
    name: getText(record, 'urlname'),
    coordinates,
    correctedCoordinates,
    typeImage: getPointType(rawType).typeImage,
    rawType,
    url: getText(record, 'url') ?? getAttribute(findChild(wpt, 'link'), 'href'),
    note: getText(record, 'GcNote'),
    found: symbol?.toLowerCase() === 'geocache found' || typeText.toLowerCase().endsWith('|found'),
    didNotFind: parseBoolean(getText(record, 'DNF')) ?? false,
  };
}

function readStatus(cache: XmlElement | undefined): CacheStatus | null {
  const isArchived = parseBoolean(getAttribute(cache, 'archived'));
  const isAvailable = parseBoolean(getAttribute(cache, 'available'));
  if (isArchived) return 'archived';
  if (isAvailable === null) return isArchived === null ? null : 'active';
  return isAvailable ? 'active' : 'disabled';
}

function readCache(record: GpxRecord, point: ImportedWaypoint): ImportedWaypoint {
  const { wpt, cache, opencaching } = record;
  const rawType = stripTypeAffixes(
    getChildText(cache, 'type') ?? getChildText(cache, 'style') ?? record.typeText,
  );
  const rawSize =
    getChildText(opencaching, 'size') ?? getText(record, 'container') ?? getChildText(cache, 'size');
  const label = getChildText(wpt, 'name');
  return Object.assign(
    point,
    getCacheType(rawType),
    // Garmin's OpenCaching.com wrote the day of a log as local midnight in UTC.
    readListingContent(record.content, point.code.startsWith('OX') ? parseNearestDay : parseDay),
    {
      kind: 'cache',
      code: normalizeCacheCode(point.code),
      alias: label !== null && label !== point.code ? label : undefined,
      name: getChildText(cache, 'name') ?? point.name ?? getText(record, 'desc'),
      hasCustomCoordinates: parseBoolean(getAttribute(cache, 'customcoords')) ?? false,
      rawType,
      size: rawSize === null ? null : getCacheSize(rawSize),
      difficulty: parseRating(getText(record, 'difficulty')),
      terrain: parseRating(getText(record, 'terrain')),
      status: readStatus(cache),
      owner: getText(record, 'owner') ?? getText(record, 'placed_by'),
      hiddenDate: parseDay(getText(record, 'time')),
      favouritePoints: parseCount(getText(record, 'favorite_points') ?? getText(record, 'FavPoints')),
      requiresPassword: parseBoolean(getChildText(opencaching, 'requires_password')),
      hint: getText(record, 'encoded_hints') ?? getText(record, 'hint') ?? getText(record, 'hints'),
      note: getText(record, 'personal_note') ?? point.note,
    } satisfies Partial<ImportedWaypoint>,
  );
}

function readChild(record: GpxRecord, point: ImportedWaypoint, parentCode: string): ImportedWaypoint {
  const { cache, content } = record;
  const name = getText(record, 'desc') ?? point.name;
  const description = getText(record, 'cmt') ?? readListingContent(content, parseDay).description?.text;
  // A TerraCaching stage repeats the type of its cache.
  const rawType = cache?.name === 'terracache' ? 'Physical Stage' : point.rawType;
  return {
    ...point,
    kind: 'child',
    code: point.code || (name ?? ''),
    parentCode,
    name,
    description: toFormattedText(description ?? null),
    rawType,
    typeImage: getPointType(rawType).typeImage,
  };
}

function readPlainWaypoint(record: GpxRecord, point: ImportedWaypoint): ImportedWaypoint {
  const description = getText(record, 'desc');
  const comment = getText(record, 'cmt');
  const { coordinates } = point;
  return {
    ...point,
    // GPX does not require a name.
    code: point.code || (coordinates ? `${coordinates.lat.toFixed(5)}, ${coordinates.lon.toFixed(5)}` : ''),
    description: toFormattedText(description),
    shortDescription: comment === description ? null : toFormattedText(comment),
  };
}

/** Returns a parser for the <wpt> elements of one file, in order. It throws InvalidRecordError or BrokenXmlError. */
export function createWaypointParser(): (xml: string) => ImportedWaypoint {
  const codesByAlias = new Map<string, string>();
  let lastTerraCache: { id: string | null; code: string } | null = null;

  function findParentCode(record: GpxRecord, code: string): string | null {
    const { cache, typeText } = record;
    const parent = getText(record, 'Parent');
    if (parent !== null) return codesByAlias.get(parent) ?? normalizeCacheCode(parent);
    if (/^Waypoint\|/i.test(typeText)) return normalizeCacheCode(getParentCodeBySuffix(code));
    if (cache?.name !== 'terracache') return null;

    // A TerraCaching stage is a whole cache record that repeats the id of the cache before it.
    const id = getAttribute(cache, 'id');
    if (id !== null && id === lastTerraCache?.id && code !== lastTerraCache.code) return lastTerraCache.code;
    lastTerraCache = { id, code };
    return null;
  }

  function readWaypoint(record: GpxRecord): ImportedWaypoint {
    const point = readPoint(record);
    const parentCode = findParentCode(record, point.code);
    if (parentCode !== null) return readChild(record, point, parentCode);
    const isCache = record.cache !== undefined || /^Geocache\|/i.test(record.typeText);
    return isCache ? readCache(record, point) : readPlainWaypoint(record, point);
  }

  return (xml) => {
    const waypoint = readWaypoint(readRecord(xml));
    if (waypoint.code === '') throw new InvalidRecordError(t('import.failures.noCode'));
    if (waypoint.alias) codesByAlias.set(waypoint.alias, waypoint.code);
    return waypoint;
  };
}
