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

function toElement(node: OrderedNode): XmlElement {
  const qualifiedName = Object.keys(node)[0] ?? '';
  const element: XmlElement = {
    name: getLocalName(qualifiedName),
    attributes: node[ATTRIBUTES_KEY] as XmlElement['attributes'],
    text: '',
    children: [],
  };
  for (const child of node[qualifiedName] as OrderedNode[]) {
    if (TEXT_KEY in child) element.text += child[TEXT_KEY] as string;
    else element.children.push(toElement(child));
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

/** Parses one element, which is a child of the document's root. */
export function parseElement(xml: string): XmlElement {
  const [node, sentinel] = parseNodes(`${xml}<${SENTINEL_NAME}/>`);
  if (!node || !sentinel?.[SENTINEL_NAME]) throw new BrokenXmlError('the start and end tags do not balance');
  return toElement(node);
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
