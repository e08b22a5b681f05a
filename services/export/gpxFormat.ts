import type { ListingLog } from '../../database/schema/listings';
import type { CacheSize, TypeImage } from '../../types/waypoint';
import { getCacheType, getPointType } from '../import/rawTypes';
import { getDisplayName } from '../waypoints/derivedColumns';
import type { WaypointRecord } from './waypointRecords';
import { formatParentElement, formatStartTag, formatTextElement } from './xmlElements';

/** For a waypoint that has no raw type, such as one that the user created. */
const TYPE_NAMES: Record<TypeImage, string> = {
  traditional: 'Traditional Cache',
  multi: 'Multi-cache',
  mystery: 'Unknown Cache',
  virtual: 'Virtual Cache',
  event: 'Event Cache',
  cito: 'Cache In Trash Out Event',
  earth: 'Earthcache',
  letterbox: 'Letterbox Hybrid',
  wherigo: 'Wherigo Cache',
  webcam: 'Webcam Cache',
  lab: 'Lab Cache',
  other: 'Other',
  parking: 'Parking Area',
  trailhead: 'Trailhead',
  stage: 'Physical Stage',
  question: 'Virtual Stage',
  final: 'Final Location',
  reference: 'Reference Point',
  userPoint: 'User defined cache',
};

const CONTAINER_NAMES: Record<CacheSize, string> = {
  nano: 'Nano',
  micro: 'Micro',
  small: 'Small',
  regular: 'Regular',
  large: 'Large',
  virtual: 'Virtual',
  other: 'Other',
  unknown: 'Not chosen',
};

export const GPX_FOOTER = '</gpx>\n';

export function formatGpxHeader(time: Date): string {
  const startTag = formatStartTag('gpx', {
    version: '1.0',
    creator: 'Findline',
    xmlns: 'http://www.topografix.com/GPX/1/0',
    'xmlns:groundspeak': 'http://www.groundspeak.com/cache/1/0/1',
    'xmlns:gsak': 'http://www.gsak.net/xmlv1/6',
  });
  return `<?xml version="1.0" encoding="utf-8"?>\n${startTag}\n${formatTextElement('time', time.toISOString())}`;
}

/** 11:00 UTC is on the same calendar day in every time zone from UTC-11 to UTC+12. */
function formatDay(day: string | null): string | null {
  return day && `${day}T11:00:00Z`;
}

function formatLog(log: ListingLog): string {
  return formatParentElement(
    'groundspeak:log',
    [
      formatTextElement('groundspeak:date', formatDay(log.date)),
      formatTextElement('groundspeak:type', log.rawType),
      formatTextElement('groundspeak:finder', log.author),
      formatTextElement('groundspeak:text', log.text, { encoded: false }),
    ],
    { id: log.remoteId },
  );
}

function formatCacheExtension(record: WaypointRecord, logs: ListingLog[]): string {
  const { waypoint, details } = record;
  const attributes = details.attributes.map(({ id, name, isOn }) =>
    formatTextElement('groundspeak:attribute', name, { id, inc: Number(isOn) }),
  );
  return formatParentElement(
    'groundspeak:cache',
    [
      formatTextElement('groundspeak:name', waypoint.name),
      formatTextElement('groundspeak:placed_by', waypoint.owner),
      formatTextElement('groundspeak:owner', waypoint.owner),
      formatTextElement('groundspeak:type', getTypeName(record)),
      formatTextElement('groundspeak:container', waypoint.size && CONTAINER_NAMES[waypoint.size]),
      formatParentElement('groundspeak:attributes', attributes),
      formatTextElement('groundspeak:difficulty', waypoint.difficulty),
      formatTextElement('groundspeak:terrain', waypoint.terrain),
      formatTextElement('groundspeak:short_description', details.shortDescription, {
        html: details.isShortDescriptionHtml,
      }),
      formatTextElement('groundspeak:long_description', details.description, {
        html: details.isDescriptionHtml,
      }),
      formatTextElement('groundspeak:encoded_hints', details.hint),
      formatParentElement('groundspeak:logs', logs.map(formatLog)),
    ],
    { available: waypoint.status === 'active', archived: waypoint.status === 'archived' },
  );
}

function formatGsakExtension({ waypoint, details, parentCode }: WaypointRecord): string {
  const isCorrected = waypoint.correctedLat !== null;
  return formatParentElement('gsak:wptExtension', [
    formatTextElement('gsak:DNF', waypoint.didNotFind ? 'true' : null),
    formatTextElement('gsak:Parent', parentCode),
    formatTextElement('gsak:LatBeforeCorrect', isCorrected ? (waypoint.lat ?? 0) : null),
    formatTextElement('gsak:LonBeforeCorrect', isCorrected ? (waypoint.lon ?? 0) : null),
    formatTextElement('gsak:FavPoints', waypoint.favouritePoints),
    formatTextElement('gsak:GcNote', details.note),
  ]);
}

/** Prefers the listing's own wording, unless the user has since chosen another type. */
function getTypeName({ waypoint, details }: WaypointRecord): string | null {
  const { typeImage } = (waypoint.kind === 'cache' ? getCacheType : getPointType)(details.rawType);
  return typeImage === waypoint.typeImage ? details.rawType : TYPE_NAMES[waypoint.typeImage];
}

/** The standard GPX elements whose meaning depends on the kind of waypoint. */
function getKindFields(record: WaypointRecord): Record<'cmt' | 'desc' | 'sym' | 'type', string | null> {
  const { waypoint, details } = record;
  const typeName = getTypeName(record);
  const name = getDisplayName(waypoint);
  switch (waypoint.kind) {
    case 'cache':
      return {
        cmt: null,
        desc: name,
        sym: waypoint.found ? 'Geocache Found' : 'Geocache',
        type: `Geocache|${typeName ?? ''}`,
      };
    case 'child':
      return { cmt: details.description, desc: name, sym: typeName, type: `Waypoint|${typeName ?? ''}` };
    case 'plain':
      return { cmt: details.shortDescription, desc: details.description, sym: typeName, type: typeName };
  }
}

export function formatGpxWaypoint(record: WaypointRecord, logs: ListingLog[]): string {
  const { waypoint, details } = record;
  const { cmt, desc, sym, type } = getKindFields(record);
  return formatParentElement(
    'wpt',
    [
      formatTextElement('time', formatDay(waypoint.hiddenDate)),
      formatTextElement('name', waypoint.code),
      formatTextElement('cmt', cmt || null),
      formatTextElement('desc', desc || null),
      formatTextElement('url', details.url),
      formatTextElement('urlname', getDisplayName(waypoint)),
      formatTextElement('sym', sym),
      formatTextElement('type', type),
      waypoint.kind === 'cache' ? formatCacheExtension(record, logs) : '',
      formatGsakExtension(record),
    ],
    // GPX requires a position, and geocaching programs read 0,0 as unknown.
    { lat: waypoint.displayLat ?? 0, lon: waypoint.displayLon ?? 0 },
  );
}
