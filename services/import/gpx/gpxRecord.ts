import { MAX_STRUCTURE_LENGTH } from '../../../config/importLimits';
import { t } from '../../../locales/i18n';
import {
  assertNestingDepth,
  createCutPattern,
  type CutElement,
  cutElements,
  findElements,
  getCutText,
} from '../xml/cutElements';
import { findChild, getChildText, parseElement, type XmlElement } from '../xml/parseElement';
import { LISTING_CONTENT_NAMES } from './listingContent';
import { InvalidRecordError } from './values';

const CACHE_EXTENSION_NAMES = ['cache', 'terracache', 'geocache'];
/** Elements of text whose local name identifies them. fast-xml-parser reads those that depend on their parent. */
const TEXT_NAMES = [
  ...['time', 'sym', 'desc', 'cmt', 'url', 'urlname'],
  ...['owner', 'placed_by', 'container', 'difficulty', 'terrain', 'personal_note', 'favorite_points'],
  ...['encoded_hints', 'hint', 'hints', 'Parent'],
] as const;
/** GSAK's extension has about 25 more, which are not used. */
const GSAK_TEXT_NAMES = [
  'Code',
  'Parent',
  'LatBeforeCorrect',
  'LonBeforeCorrect',
  'FavPoints',
  'GcNote',
  'DNF',
] as const;
const UNUSED_NAMES = ['country', 'state', 'travelbugs', 'images'];
const CUT_PATTERN = createCutPattern([
  ...LISTING_CONTENT_NAMES,
  ...TEXT_NAMES,
  ...UNUSED_NAMES,
  'wptExtension',
]);
/** Pocket queries repeat one in every record, where it is a fifth of what fast-xml-parser would receive. */
const NAMESPACE_DECLARATIONS = / xmlns:\w+="http[^"<>]*"/g;
const GSAK_PATTERN = createCutPattern(GSAK_TEXT_NAMES);

type TextName = (typeof TEXT_NAMES | typeof GSAK_TEXT_NAMES)[number];

/** The parts of a <wpt>. Extensions are matched by local name, since producers bind the prefixes differently. */
export interface GpxRecord {
  wpt: XmlElement;
  /** The extension of Groundspeak, TerraCaching or Geocaching Australia. */
  cache: XmlElement | undefined;
  opencaching: XmlElement | undefined;
  /** The first element of each local name in content and in GSAK's extension. */
  elementsByName: Map<string, CutElement>;
  /** The elements that bypassed fast-xml-parser. */
  content: CutElement[];
  /** The text of wpt/type, or an empty string. */
  typeText: string;
}

/** No field that is read from xml is long. Long text there is an unknown extension's, such as an embedded picture. */
function limitStructure(xml: string): string {
  if (xml.length <= MAX_STRUCTURE_LENGTH) return xml;
  assertNestingDepth(xml);
  const shortenedXml = xml.replace(/(>[^<]{4096})[^<]+/g, '$1');
  if (shortenedXml.length > MAX_STRUCTURE_LENGTH)
    throw new InvalidRecordError(t('import.failures.tooManyFields'));
  return shortenedXml;
}

function indexElements(
  elements: CutElement[],
  index = new Map<string, CutElement>(),
): Map<string, CutElement> {
  for (const element of elements) {
    if (element.localName === 'wptExtension')
      indexElements(findElements(element.content, GSAK_PATTERN), index);
    else if (!index.has(element.localName)) index.set(element.localName, element);
  }
  return index;
}

export function readRecord(xml: string): GpxRecord {
  const { elements, remainder } = cutElements(xml, CUT_PATTERN);
  const wpt = parseElement(limitStructure(remainder).replace(NAMESPACE_DECLARATIONS, ''));
  // Extensions are children of wpt in GPX 1.0, and of wpt/extensions in GPX 1.1.
  const extensions = wpt.children.concat(findChild(wpt, 'extensions')?.children ?? []);
  const caches = extensions.filter(({ name }) => CACHE_EXTENSION_NAMES.includes(name));
  // oc:cache has the local name of groundspeak:cache, and no name.
  const cache = caches.find((element) => findChild(element, 'name')) ?? caches[0];
  return {
    wpt,
    cache,
    opencaching: caches.find((element) => element !== cache),
    elementsByName: indexElements(elements),
    content: elements,
    typeText: getChildText(wpt, 'type') ?? '',
  };
}

/** Returns null when the element is absent or empty. */
export function getText({ elementsByName }: GpxRecord, name: TextName): string | null {
  const element = elementsByName.get(name);
  return (element && getCutText(element)) || null;
}
