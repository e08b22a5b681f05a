import { MAX_NESTING_DEPTH } from '../../../config/importLimits';
import { t } from '../../../locales/i18n';
import { UserFacingError } from '../../errors';
import { decodeText, findTag, TAG_REST_PATTERN } from './markup';

export class BrokenXmlError extends Error {
  override name = 'BrokenXmlError';
}

export interface CutElement {
  localName: string;
  /** What follows the name in the start tag. */
  attributeText: string;
  /** Still escaped. */
  content: string;
  /** The element's range in the searched text. */
  start: number;
  end: number;
}

export function createCutPattern(localNames: readonly string[]): RegExp {
  return new RegExp(`<((?:[\\w.-]+:)?(${localNames.join('|')}))(?=[\\s/>])(${TAG_REST_PATTERN})`, 'g');
}

/** Returns the outermost elements that pattern names in xml, which has no CDATA or comments. */
export function findElements(xml: string, pattern: RegExp): CutElement[] {
  const elements: CutElement[] = [];
  pattern.lastIndex = 0;
  for (let match; (match = pattern.exec(xml));) {
    const attributeText = match[3] ?? '';
    let content = '';
    let end = pattern.lastIndex;
    if (!attributeText.endsWith('/>')) {
      const contentEnd = findTag(xml, `</${match[1]}`, end);
      if (contentEnd === -1) throw new BrokenXmlError(`element ${match[1]} has no end tag`);
      content = xml.slice(end, contentEnd);
      end = pattern.lastIndex = xml.indexOf('>', contentEnd) + 1 || xml.length;
    }
    elements.push({ localName: match[2] ?? '', attributeText, content, start: match.index, end });
  }
  return elements;
}

/**
 * Separates the result of findElements from the rest of xml. fast-xml-parser copies text one character at a
 * time, so long text and long lists bypass it this way.
 */
export function cutElements(xml: string, pattern: RegExp): { elements: CutElement[]; remainder: string } {
  const elements = findElements(xml, pattern);
  let remainder = '';
  let position = 0;
  for (const { start, end } of elements) {
    remainder += xml.slice(position, start).trimEnd();
    position = end;
  }
  return { elements, remainder: remainder + xml.slice(position) };
}

/** Counts end tags, since unescaped HTML leaves start tags such as <br> open without nesting anything. */
export function assertNestingDepth(content: string): void {
  let depth = 0;
  for (const [tagStart] of content.matchAll(/<\/?/g)) {
    depth = tagStart === '</' ? depth + 1 : Math.max(0, depth - 1);
    if (depth > MAX_NESTING_DEPTH) throw new UserFacingError(t('import.errors.nestedTooDeeply'));
  }
}

/** Returns the decoded content. Markup that its producer did not escape stays in the text. */
export function getCutText({ content }: CutElement): string {
  if (content.includes('<')) assertNestingDepth(content);
  return decodeText(content);
}
