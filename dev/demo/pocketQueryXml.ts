import { escapeUTF8 } from 'entities/escape';

import type { Coordinates } from '../../types/geo';
import type { CacheAttribute, CacheStatus } from '../../types/waypoint';

export const GPX_FOOTER = '</gpx>\n';

export interface LogFields {
  id: number | string;
  /** YYYY-MM-DD. */
  date: string;
  type: string;
  finder: string;
  text: string;
}

/** An omitted field leaves its element out. */
export interface CacheFields extends Coordinates {
  code: string;
  name?: string;
  owner?: string;
  type?: string;
  container?: string;
  difficulty?: number;
  terrain?: number;
  status?: CacheStatus;
  hiddenDate?: string;
  url?: string;
  isFound?: boolean;
  favouritePoints?: number;
  corrected?: Coordinates;
  note?: string;
  attributes?: CacheAttribute[];
  /** HTML, as is description. */
  shortDescription?: string;
  description?: string;
  hint?: string;
  logs?: LogFields[];
}

export interface ChildFields extends Coordinates {
  code: string;
  name: string;
  type: string;
  comment?: string;
  /** Without it, the parent follows from the suffix of code. */
  parent?: string;
}

function formatElement(
  depth: number,
  name: string,
  value: string | number | undefined,
  attributes = '',
): string {
  return value === undefined
    ? ''
    : `${'  '.repeat(depth)}<${name}${attributes}>${escapeUTF8(String(value))}</${name}>\n`;
}

function formatParent(depth: number, name: string, children: string[], attributes = ''): string {
  const indent = '  '.repeat(depth);
  const content = children.join('');
  return content && `${indent}<${name}${attributes}>\n${content}${indent}</${name}>\n`;
}

function formatWpt({ lat, lon }: Coordinates, children: string[]): string {
  return formatParent(1, 'wpt', children, ` lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"`);
}

function formatLog(log: LogFields): string {
  const children = [
    formatElement(5, 'groundspeak:date', `${log.date}T19:00:00Z`),
    formatElement(5, 'groundspeak:type', log.type),
    formatElement(5, 'groundspeak:finder', log.finder, ' id="1234567"'),
    formatElement(5, 'groundspeak:text', log.text, ' encoded="False"'),
  ];
  return formatParent(4, 'groundspeak:log', children, ` id="${log.id}"`);
}

function formatAttribute({ id, name, isOn }: CacheAttribute): string {
  return formatElement(4, 'groundspeak:attribute', name, ` id="${id}" inc="${Number(isOn)}"`);
}

function formatCacheExtension(cache: CacheFields): string {
  const { status = 'active' } = cache;
  const children = [
    formatElement(3, 'groundspeak:name', cache.name),
    formatElement(3, 'groundspeak:placed_by', cache.owner),
    formatElement(3, 'groundspeak:owner', cache.owner, ' id="1234567"'),
    formatElement(3, 'groundspeak:type', cache.type),
    formatElement(3, 'groundspeak:container', cache.container),
    formatParent(3, 'groundspeak:attributes', (cache.attributes ?? []).map(formatAttribute)),
    formatElement(3, 'groundspeak:difficulty', cache.difficulty),
    formatElement(3, 'groundspeak:terrain', cache.terrain),
    formatElement(3, 'groundspeak:country', 'Netherlands'),
    formatElement(3, 'groundspeak:state', 'Noord-Holland'),
    formatElement(3, 'groundspeak:short_description', cache.shortDescription, ' html="True"'),
    formatElement(3, 'groundspeak:long_description', cache.description, ' html="True"'),
    formatElement(3, 'groundspeak:encoded_hints', cache.hint),
    formatParent(3, 'groundspeak:logs', (cache.logs ?? []).map(formatLog)),
  ];
  const attributes =
    ` id="1234567" available="${status === 'active' ? 'True' : 'False'}"` +
    ` archived="${status === 'archived' ? 'True' : 'False'}"` +
    ' xmlns:groundspeak="http://www.groundspeak.com/cache/1/0/1"';
  return formatParent(2, 'groundspeak:cache', children, attributes);
}

export function formatCache(cache: CacheFields): string {
  return formatWpt(cache.corrected ?? cache, [
    formatElement(2, 'time', cache.hiddenDate && `${cache.hiddenDate}T08:00:00Z`),
    formatElement(2, 'name', cache.code),
    formatElement(2, 'desc', cache.name && cache.owner && `${cache.name} by ${cache.owner}, ${cache.type}`),
    formatElement(2, 'url', cache.url),
    formatElement(2, 'urlname', cache.name),
    formatElement(2, 'sym', cache.isFound ? 'Geocache Found' : 'Geocache'),
    formatElement(2, 'type', cache.type && `Geocache|${cache.type}`),
    formatCacheExtension(cache),
    formatParent(2, 'gsak:wptExtension', [
      formatElement(3, 'gsak:LatBeforeCorrect', cache.corrected && cache.lat.toFixed(6)),
      formatElement(3, 'gsak:LonBeforeCorrect', cache.corrected && cache.lon.toFixed(6)),
      formatElement(3, 'gsak:FavPoints', cache.favouritePoints),
      formatElement(3, 'gsak:GcNote', cache.note),
    ]),
  ]);
}

export function formatChild(child: ChildFields): string {
  return formatWpt(child, [
    formatElement(2, 'name', child.code),
    formatElement(2, 'cmt', child.comment),
    formatElement(2, 'desc', child.name),
    formatElement(2, 'sym', child.type),
    formatElement(2, 'type', `Waypoint|${child.type}`),
    formatParent(2, 'gsak:wptExtension', [formatElement(3, 'gsak:Parent', child.parent)]),
  ]);
}

/** time is an ISO 8601 timestamp. Without it the file is undated. */
export function formatGpxHeader(time?: string): string {
  return (
    '<?xml version="1.0" encoding="utf-8"?>\n' +
    '<gpx version="1.0" creator="Findline" xmlns="http://www.topografix.com/GPX/1/0"' +
    ' xmlns:gsak="http://www.gsak.net/xmlv1/6">\n' +
    formatElement(1, 'name', 'Pocket query') +
    formatElement(1, 'time', time)
  );
}

/** Returns a Groundspeak 1/0/1 document. records come from formatCache and formatChild. */
export function formatGpx(records: string[], time?: string): string {
  return formatGpxHeader(time) + records.join('') + GPX_FOOTER;
}
