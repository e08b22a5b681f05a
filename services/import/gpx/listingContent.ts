import type { FormattedText, ImportedLog } from '../../../types/importedWaypoint';
import type { CacheAttribute } from '../../../types/waypoint';
import { getLogType } from '../rawTypes';
import { createCutPattern, type CutElement, findElements, getCutText } from '../xml/cutElements';
import { decodeText, findAttribute } from '../xml/markup';
import { parseBoolean } from './values';

export const LISTING_CONTENT_NAMES = [
  'short_description',
  'long_description',
  'summary',
  'description',
  'logs',
  'attributes',
];

const ATTRIBUTE_PATTERN = createCutPattern(['attribute']);
const LOG_PATTERN = createCutPattern(['log']);
/** Groundspeak's names, then TerraCaching's and those of Geocaching Australia's older format. */
const LOG_FIELDS: Record<string, 'date' | 'type' | 'author' | 'text'> = {
  date: 'date',
  type: 'type',
  finder: 'author',
  text: 'text',
  user: 'author',
  entry: 'text',
  time: 'date',
  geocacher: 'author',
};
const LOG_FIELD_PATTERN = createCutPattern(Object.keys(LOG_FIELDS));

export interface ListingContent {
  shortDescription: FormattedText | null;
  description: FormattedText | null;
  attributes: CacheAttribute[];
  logs: ImportedLog[];
}

type DayParser = (timestamp: string | null) => string | null;

function readDescription(element: CutElement): FormattedText | null {
  const { localName, attributeText } = element;
  const text = getCutText(element);
  // TerraCaching's description is HTML and has no html attribute.
  const isHtml = parseBoolean(findAttribute(attributeText, 'html')) ?? localName === 'description';
  return text ? { text, isHtml } : null;
}

function readAttributes(xml: string, attributes: CacheAttribute[]): void {
  for (const { attributeText, content } of findElements(xml, ATTRIBUTE_PATTERN)) {
    const id = findAttribute(attributeText, 'id');
    const isOn = parseBoolean(findAttribute(attributeText, 'inc') || null) ?? true;
    if (id) attributes.push({ id, name: decodeText(content), isOn });
  }
}

function readLogs(xml: string, parseLogDay: DayParser, logs: ImportedLog[]): void {
  for (const { attributeText, content } of findElements(xml, LOG_PATTERN)) {
    const fields = { date: '', type: '', author: '', text: '' };
    const elements = findElements(content, LOG_FIELD_PATTERN);
    // Opencaching's extension repeats the logs' ids, with none of these fields.
    if (elements.length === 0) continue;
    for (const element of elements) fields[LOG_FIELDS[element.localName] ?? 'text'] = getCutText(element);
    const id = findAttribute(attributeText, 'id');
    logs.push({
      remoteId: id && id !== '0' ? id : null,
      type: getLogType(fields.type),
      rawType: fields.type,
      date: parseLogDay(fields.date),
      author: fields.author,
      text: fields.text,
    });
  }
}

/** Reads the elements that LISTING_CONTENT_NAMES names, and ignores the others. */
export function readListingContent(elements: CutElement[], parseLogDay: DayParser): ListingContent {
  const listing: ListingContent = { shortDescription: null, description: null, attributes: [], logs: [] };
  for (const element of elements) {
    switch (element.localName) {
      case 'short_description':
      case 'summary':
        listing.shortDescription ??= readDescription(element);
        break;
      case 'long_description':
        listing.description = readDescription(element) ?? listing.description;
        break;
      case 'description':
        listing.description ??= readDescription(element);
        break;
      case 'attributes':
        readAttributes(element.content, listing.attributes);
        break;
      case 'logs':
        readLogs(element.content, parseLogDay, listing.logs);
        break;
    }
  }
  return listing;
}
