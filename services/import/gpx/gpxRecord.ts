import { MAX_STRUCTURE_LENGTH } from '../../../config/importLimits';
import { t } from '../../../locales/i18n';
import { createCutPattern, type CutElement, cutElements, getCutText } from '../xml/cutElements';
import { findChild, getChildText, parseElement, type XmlElement } from '../xml/parseElement';
import { LISTING_CONTENT_NAMES } from './listingContent';
import { InvalidRecordError } from './values';

const CACHE_EXTENSION_NAMES = ['cache', 'terracache', 'geocache'];
/** Elements of text whose local name occurs once in a record. */
const TEXT_NAMES = [
  'time',
  'sym',
  'desc',
  'cmt',
  'url',
  'urlname',
  'owner',
  'placed_by',
  'encoded_hints',
  'hint',
  'hints',
  'personal_note',
  'GcNote',
] as const;
const UNUSED_NAMES = ['country', 'state', 'travelbugs', 'images', 'CacheImages', 'LogImages', 'CustomData'];
const CUT_PATTERN = createCutPattern([...LISTING_CONTENT_NAMES, ...TEXT_NAMES, ...UNUSED_NAMES]);

/** The parts of a <wpt>. Extensions are matched by local name, since producers bind the prefixes differently. */
export interface GpxRecord {
  wpt: XmlElement;
  /** The extension of Groundspeak, TerraCaching or Geocaching Australia. */
  cache: XmlElement | undefined;
  opencaching: XmlElement | undefined;
  gsak: XmlElement | undefined;
  cachebox: XmlElement | undefined;
  /** The elements that bypassed fast-xml-parser. */
  content: CutElement[];
  /** The text of wpt/type, or an empty string. */
  typeText: string;
}

/** No field that is read from xml is long. Long text there is an unknown extension's, such as an embedded picture. */
function limitStructure(xml: string): string {
  if (xml.length <= MAX_STRUCTURE_LENGTH) return xml;
  const shortenedXml = xml.replace(/(>[^<]{4096})[^<]+/g, '$1');
  if (shortenedXml.length > MAX_STRUCTURE_LENGTH)
    throw new InvalidRecordError(t('import.failures.tooManyFields'));
  return shortenedXml;
}

export function readRecord(xml: string): GpxRecord {
  const { elements, remainder } = cutElements(xml, CUT_PATTERN);
  const wpt = parseElement(limitStructure(remainder));
  // Extensions are children of wpt in GPX 1.0, and of wpt/extensions in GPX 1.1.
  const extensions = { ...wpt, children: wpt.children.concat(findChild(wpt, 'extensions')?.children ?? []) };
  const caches = extensions.children.filter(({ name }) => CACHE_EXTENSION_NAMES.includes(name));
  // oc:cache has the local name of groundspeak:cache, and no name.
  const cache = caches.find((element) => findChild(element, 'name')) ?? caches[0];
  return {
    wpt,
    cache,
    opencaching: caches.find((element) => element !== cache),
    gsak: findChild(extensions, 'wptExtension'),
    cachebox: findChild(extensions, 'cachebox-extension'),
    content: elements,
    typeText: getChildText(wpt, 'type') ?? '',
  };
}

/** Returns null when the element is absent or empty. */
export function getText({ content }: GpxRecord, name: (typeof TEXT_NAMES)[number]): string | null {
  for (const element of content) if (element.localName === name) return getCutText(element) || null;
  return null;
}
