import { decodeXML } from 'entities/decode';
import { escapeUTF8 } from 'entities/escape';

const CDATA = { opener: '<![CDATA[', closer: ']]>' };
const COMMENT = { opener: '<!--', closer: '-->' };
const NAME_TERMINATORS = ' \t\r\n/>';
/** The control characters that XML 1.0 forbids, and the carriage return. */
const CONTROL_CHARACTERS = /[\0-\x08\x0B-\x1F]/;
const FORBIDDEN_CHARACTERS = /[\0-\x08\x0B\x0C\x0E-\x1F]/g;
/** NUL, and the halves of a surrogate pair, which Android's XML writer emits as two references. */
const CODE_UNIT_REFERENCES = /&#(?:(0+|5[5-7]\d{3})|x(0+|d[89a-f][\da-f]{2}));/gi;

/** Matches what follows the name of a tag, up to and including ">". */
export const TAG_REST_PATTERN = `[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*)*>`;

export function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

/** Returns the index of the first tag that starts with tagStart ("<name" or "</name"), or -1. */
export function findTag(xml: string, tagStart: string, fromIndex: number): number {
  let index = xml.indexOf(tagStart, fromIndex);
  while (index !== -1 && !NAME_TERMINATORS.includes(xml[index + tagStart.length] ?? '<')) {
    index = xml.indexOf(tagStart, index + 1);
  }
  return index;
}

/** Returns the delimiters of the CDATA section or comment that starts at index, or null for other markup. */
export function getSectionDelimiters(xml: string, index: number): typeof CDATA | null {
  if (xml.startsWith(CDATA.opener, index)) return CDATA;
  return xml.startsWith(COMMENT.opener, index) ? COMMENT : null;
}

/** Returns the index after the section that starts at index, or -1 when it does not end in xml. */
export function skipSection(xml: string, index: number): number {
  const delimiters = getSectionDelimiters(xml, index);
  if (!delimiters) return index + 2;
  const closerIndex = xml.indexOf(delimiters.closer, index + delimiters.opener.length);
  return closerIndex === -1 ? -1 : closerIndex + delimiters.closer.length;
}

/** Removes comments and turns CDATA into escaped text. Returns null when a section does not end. */
export function flattenSections(xml: string): string | null {
  const parts: string[] = [];
  let position = 0;
  for (let start = xml.indexOf('<!'); start !== -1; start = xml.indexOf('<!', position)) {
    const end = skipSection(xml, start);
    if (end === -1) return null;
    const delimiters = getSectionDelimiters(xml, start);
    parts.push(xml.slice(position, delimiters ? start : end));
    if (delimiters === CDATA) {
      parts.push(escapeUTF8(xml.slice(start + CDATA.opener.length, end - CDATA.closer.length)));
    }
    position = end;
  }
  return parts.length === 0 ? xml : parts.join('') + xml.slice(position);
}

function decodeCodeUnit(_reference: string, decimal?: string, hexadecimal = ''): string {
  return String.fromCharCode(decimal ? Number(decimal) : parseInt(hexadecimal, 16));
}

/** Decodes character references, removes forbidden characters, turns line ends into LF, and trims. */
export function decodeText(escapedText: string): string {
  let text = escapedText;
  if (text.includes('&')) {
    // Escaped HTML is mostly these two, and without a JIT replace is over twice as fast as decodeXML.
    text = decodeXML(text.replace(/&lt;/g, '<').replace(/&gt;/g, '>'));
    if (text.includes('\uFFFD')) text = decodeXML(escapedText.replace(CODE_UNIT_REFERENCES, decodeCodeUnit));
  }
  if (CONTROL_CHARACTERS.test(text)) text = text.replace(FORBIDDEN_CHARACTERS, '').replace(/\r\n?/g, '\n');
  // Concatenation makes a copy. In V8, a slice of the document keeps its whole chunk in memory.
  return (text === escapedText ? `${text} ` : text).trim();
}

const attributePatterns = new Map<string, RegExp>();

/** Returns the decoded value of the attribute with localName in attributeText, or null. */
export function findAttribute(attributeText: string, localName: string): string | null {
  let pattern = attributePatterns.get(localName);
  if (!pattern) {
    pattern = new RegExp(`(?:^|[\\s:])${localName}\\s*=\\s*(?:"([^"]*)"|'([^']*)')`);
    attributePatterns.set(localName, pattern);
  }
  const match = pattern.exec(attributeText);
  return match && decodeText(match[1] ?? match[2] ?? '');
}
