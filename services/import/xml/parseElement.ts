import { XMLParser } from 'fast-xml-parser';

import { MAX_NESTING_DEPTH } from '../../../config/importLimits';
import { t } from '../../../locales/i18n';
import { UserFacingError } from '../../errors';
import { BrokenXmlError } from './cutElements';
import { decodeText, getLocalName } from './markup';

const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';
/** fast-xml-parser accepts unbalanced tags. This element is the second at the top level only if they balance. */
const SENTINEL_NAME = 'end';
/** An attribute value, the text after a tag, or a processing instruction, which can contain ">". */
const VALUE_PATTERN = /"[^"]*"|'[^']*'|>[^<]+|<\?[^<]*?\?(?=>)/g;
const MAX_CACHED_TEMPLATE_COUNT = 64;
const MAX_CACHED_TEMPLATE_LENGTH = 4096;

type OrderedNode = Record<string, unknown>;

/** Names are local names. Text and attribute values are still escaped. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string> | undefined;
  text: string;
  children: XmlElement[];
}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  processEntities: false,
  jPath: false,
  strictReservedNames: false,
  maxNestedTags: MAX_NESTING_DEPTH - 2,
});

const templateCache = new Map<string, OrderedNode>();

/** Replaces the indexes in node, which is a parsed template, with their values. */
function toElement(node: OrderedNode, values: string[]): XmlElement {
  const qualifiedName = Object.keys(node)[0] ?? '';
  const element: XmlElement = {
    name: getLocalName(qualifiedName),
    attributes: undefined,
    text: '',
    children: [],
  };
  const valueIndexes = node[ATTRIBUTES_KEY] as XmlElement['attributes'];
  if (valueIndexes) {
    element.attributes = {};
    for (const name in valueIndexes) element.attributes[name] = values[Number(valueIndexes[name])] ?? '';
  }
  for (const child of node[qualifiedName] as OrderedNode[]) {
    if (TEXT_KEY in child) element.text += values[Number(child[TEXT_KEY])] ?? '';
    else element.children.push(toElement(child, values));
  }
  return element;
}

function parseNodes(xml: string): OrderedNode[] {
  try {
    return parser.parse(xml) as OrderedNode[];
  } catch (error) {
    if (String(error).includes('Maximum nested tags'))
      throw new UserFacingError(t('import.errors.nestedTooDeeply'));
    throw new BrokenXmlError('fast-xml-parser rejected the element', { cause: error });
  }
}

function parseTemplate(template: string): OrderedNode {
  const cachedNode = templateCache.get(template);
  if (cachedNode) return cachedNode;
  const [node, sentinel] = parseNodes(`${template}<${SENTINEL_NAME}/>`);
  if (!node || !sentinel?.[SENTINEL_NAME]) throw new BrokenXmlError('the start and end tags do not balance');
  if (template.length <= MAX_CACHED_TEMPLATE_LENGTH) {
    if (templateCache.size >= MAX_CACHED_TEMPLATE_COUNT) templateCache.clear();
    templateCache.set(template, node);
  }
  return node;
}

/**
 * Parses one element, which is a child of the document's root and has no CDATA or comments. The records of a
 * file share a few templates (their markup, with an index in place of each value), so each is parsed once.
 */
export function parseElement(xml: string): XmlElement {
  const values: string[] = [];
  const template = xml.replace(VALUE_PATTERN, (token) => {
    if (token[0] === '<') return token;
    if (token[0] !== '>') return `"${values.push(token.slice(1, -1).trim()) - 1}"`;
    const text = token.slice(1).trim();
    return text ? `>${values.push(text) - 1}` : '>';
  });
  return toElement(parseTemplate(template), values);
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  if (element) for (const child of element.children) if (child.name === name) return child;
  return undefined;
}

/** Returns null when the child is absent or empty. */
export function getChildText(element: XmlElement | undefined, name: string): string | null {
  const text = findChild(element, name)?.text;
  return (text && decodeText(text)) || null;
}

/** Returns null when the attribute is absent or empty. */
export function getAttribute(element: XmlElement | undefined, name: string): string | null {
  const value = element?.attributes?.[name];
  return (value && decodeText(value)) || null;
}
