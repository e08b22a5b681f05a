import { MAX_NESTING_DEPTH, MAX_RECORD_LENGTH } from '../../../config/importLimits';
import { t } from '../../../locales/i18n';
import { UserFacingError } from '../../errors';
import {
  findTag,
  flattenSections,
  getLocalName,
  getSectionDelimiters,
  skipSection,
  TAG_REST_PATTERN,
} from './markup';

const TAG_PATTERN = new RegExp(`<(/?)([^\\s<>/!?]+)(?![^\\s<>/])(?:${TAG_REST_PATTERN})?`, 'y');
const MAX_HEADER_LENGTH = 64 * 1024;
/** Above this length, an incomplete element is scanned again only when it has doubled, which keeps the time linear. */
const RESCAN_LENGTH = 1024 * 1024;

export interface SplitElement {
  localName: string;
  /** The whole element. Comments are removed, and CDATA is turned into escaped text. */
  xml: string;
  defect: 'noStartTag' | 'noEndTag' | 'brokenXml' | null;
}

export interface SplitterOptions {
  /** Local names, as are all names here. */
  rootName: string;
  elementNames: readonly string[];
  /** For the user, when the text is not XML or has another root element. */
  wrongFormatMessage: string;
  /** Receives the start tags outside the split elements. */
  onStartTag?(localName: string): void;
}

/**
 * Cuts the elements with the given names out of a stream of XML text, without parsing their content.
 * A malformed element is yielded with a defect, and the next one is unaffected. A DTD is skipped.
 */
export class ElementSplitter {
  /** The start of the text before the first split element. */
  header = '';
  /** Whether the root element has ended. After `end`, false means that the text is truncated. */
  isComplete = false;

  private buffer = '';
  private position = 0;
  private nextScanLength = 0;
  private unclosedElementCount = 0;
  private isInHeader = true;
  private hasMarkup = false;
  private rootEndTag: string | null = null;
  private readonly openNames: string[] = [];

  constructor(private readonly options: SplitterOptions) {}

  *push(text: string): Generator<SplitElement> {
    this.buffer += text;
    if (this.buffer.length >= this.nextScanLength) yield* this.scan(false);
  }

  *end(): Generator<SplitElement> {
    yield* this.scan(true);
    if (!this.rootEndTag) throw new UserFacingError(this.options.wrongFormatMessage);
  }

  private *scan(isLastChunk: boolean): Generator<SplitElement> {
    if (!this.hasMarkup) {
      this.buffer = this.buffer.trimStart();
      this.hasMarkup = this.buffer !== '';
      if (this.hasMarkup && this.buffer[0] !== '<')
        throw new UserFacingError(this.options.wrongFormatMessage);
    }
    for (;;) {
      const start = this.buffer.indexOf('<', this.position);
      this.advanceTo(start === -1 ? this.buffer.length : start);
      if (start === -1) break;
      const element = this.readMarkup(isLastChunk);
      if (element) yield element;
      if (this.position === start) break;
    }
    this.buffer = this.buffer.slice(this.position);
    this.position = 0;
    const { length } = this.buffer;
    if (length > MAX_RECORD_LENGTH) throw new UserFacingError(t('import.errors.recordTooLarge'));
    this.nextScanLength = length > RESCAN_LENGTH ? Math.min(2 * length, MAX_RECORD_LENGTH + 1) : 0;
  }

  private advanceTo(index: number): void {
    if (this.isInHeader && this.header.length < MAX_HEADER_LENGTH) {
      this.header = (this.header + this.buffer.slice(this.position, index)).slice(0, MAX_HEADER_LENGTH);
    }
    this.position = index;
  }

  /** Consumes the markup at position, or leaves position unchanged when it needs more text. */
  private readMarkup(isLastChunk: boolean): SplitElement | null {
    const { buffer, position } = this;
    // No tag contains "<", so the markup is whole once the next one has begun.
    if (!isLastChunk && !buffer.includes('<', position + 1)) return null;
    TAG_PATTERN.lastIndex = position;
    const match = TAG_PATTERN.exec(buffer);
    if (!match) {
      this.skipOtherMarkup(isLastChunk);
      return null;
    }

    const [tag, slash, qualifiedName = ''] = match;
    const localName = getLocalName(qualifiedName);
    if (!this.rootEndTag) {
      if (localName !== this.options.rootName) throw new UserFacingError(this.options.wrongFormatMessage);
      this.rootEndTag = `</${qualifiedName}`;
    }
    const isSplit = this.options.elementNames.includes(localName);
    if (isSplit && !slash) return this.readElement(tag, qualifiedName, isLastChunk);

    this.advanceTo(position + tag.length);
    if (isSplit) return { localName, xml: '', defect: 'noStartTag' };
    if (slash) this.closeElement(localName);
    else this.openElement(localName, tag.endsWith('/>'));
    return null;
  }

  /** Skips a comment, a CDATA section, a declaration, a processing instruction or a stray "<". */
  private skipOtherMarkup(isLastChunk: boolean): void {
    const { buffer, position } = this;
    let end = position + 1;
    if (getSectionDelimiters(buffer, position)) {
      end = skipSection(buffer, position);
    } else if (buffer.startsWith('<!ENTITY', position)) {
      // The value of an entity can contain tags.
      const pattern = /[^"'>]*(?:(?:"[^"]*"|'[^']*')[^"'>]*)*>/y;
      pattern.lastIndex = position;
      end = pattern.test(buffer) ? pattern.lastIndex : -1;
    }
    if (end !== -1) this.advanceTo(end);
    else if (isLastChunk) this.advanceTo(position + 1);
  }

  private openElement(localName: string, isEmpty: boolean): void {
    this.options.onStartTag?.(localName);
    if (localName === this.options.rootName) this.isComplete = isEmpty;
    if (!isEmpty && this.openNames.push(localName) > MAX_NESTING_DEPTH) {
      throw new UserFacingError(t('import.errors.nestedTooDeeply'));
    }
  }

  private closeElement(localName: string): void {
    const index = this.openNames.lastIndexOf(localName);
    if (index !== -1) this.openNames.length = index;
    if (localName === this.options.rootName) this.isComplete = true;
  }

  private readElement(startTag: string, qualifiedName: string, isLastChunk: boolean): SplitElement | null {
    const { buffer, position } = this;
    let end = position + startTag.length;
    let hasEndTag = startTag.endsWith('/>');
    if (!hasEndTag) {
      const isLastAttempt = isLastChunk || buffer.length - position > MAX_RECORD_LENGTH;
      let boundary = findBoundary(buffer, qualifiedName, end, isLastAttempt);
      if (boundary === -1 && isLastChunk) boundary = findTag(buffer, this.rootEndTag ?? '', end);
      if (boundary === -1) return null;
      hasEndTag = buffer.startsWith(`</${qualifiedName}`, boundary);
      end = hasEndTag ? buffer.indexOf('>', boundary) + 1 : boundary;
      if (end === 0) return null;
    }
    if (end - position > MAX_RECORD_LENGTH) throw new UserFacingError(t('import.errors.recordTooLarge'));
    // Each element with no end tag contains the next one.
    this.unclosedElementCount = hasEndTag ? 0 : this.unclosedElementCount + 1;
    if (this.unclosedElementCount > MAX_NESTING_DEPTH)
      throw new UserFacingError(t('import.errors.nestedTooDeeply'));

    this.isInHeader = false;
    this.position = end;
    const rawXml = buffer.slice(position, end);
    const xml = flattenSections(rawXml);
    const defect = !hasEndTag ? 'noEndTag' : xml === null ? 'brokenXml' : null;
    return { localName: getLocalName(qualifiedName), xml: xml ?? rawXml, defect };
  }
}

function findStartOrEndTag(xml: string, qualifiedName: string, fromIndex: number): number {
  const startIndex = findTag(xml, `<${qualifiedName}`, fromIndex);
  const content = xml.slice(fromIndex, startIndex === -1 ? undefined : startIndex);
  const endOffset = findTag(content, `</${qualifiedName}`, 0);
  return endOffset === -1 ? startIndex : fromIndex + endOffset;
}

/** Returns the index of the next start or end tag of qualifiedName outside CDATA and comments, or -1. */
function findBoundary(xml: string, qualifiedName: string, fromIndex: number, isLastAttempt: boolean): number {
  let tagIndex = findStartOrEndTag(xml, qualifiedName, fromIndex);
  if (tagIndex === -1 || !xml.slice(fromIndex, tagIndex).includes('<!')) return tagIndex;

  let position = fromIndex;
  while (tagIndex !== -1) {
    const sectionStart = xml.indexOf('<!', position);
    if (sectionStart === -1 || sectionStart > tagIndex) break;
    position = skipSection(xml, sectionStart);
    if (position === -1) return isLastAttempt ? tagIndex : -1;
    if (position <= tagIndex) continue;
    // A section that contains the tag and then another opener was never closed: the closer is the later section's.
    if (xml.slice(tagIndex, position).includes(xml.slice(sectionStart, sectionStart + 4))) break;
    tagIndex = findStartOrEndTag(xml, qualifiedName, position);
  }
  return tagIndex;
}
