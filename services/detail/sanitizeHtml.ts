import { escapeUTF8 } from 'entities/escape';
import { Parser } from 'htmlparser2';

import { MAX_HTML_DEPTH, MAX_HTML_INDENT_COUNT, MAX_HTML_TAG_COUNT } from '../../config/detail';
import { extractText } from '../../utils/html';
import { getSafeLink } from '../../utils/links';

const KEPT_TAG_NAMES =
  /^(?:b|big|blockquote|code|dd|del|div|dl|dt|em|h[1-6]|i|li|ol|p|pre|s|small|strike|strong|sub|sup|table|td|th|tr|tt|u|ul)$/;
const BLOCK_TAG_NAMES = /^(?:address|article|caption|center|details|fieldset|figure|form|section|summary)$/;
const HIDDEN_TAG_NAMES = /^(?:iframe|script|style|svg|template|title)$/;
const RESIZING_TAG_NAMES = /^(?:big|small|sub|sup)$/;
const INDENTING_TAG_NAMES = /^(?:blockquote|dd|ol|ul)$/;
const EMBEDDED_IMAGE = /^data:image\/(?:png|jpe?g|gif|webp);base64,/i;

export interface SanitizedHtml {
  html: string;
  remoteImageCount: number;
}

/** Returns the colour to show for a CSS colour, or null for the normal text colour. */
export type ColourMapper = (cssColour: string) => string | null;

function getImageSource({ src = '', width = '', height = '' }: Record<string, string>): string | null {
  if (EMBEDDED_IMAGE.test(src)) return src;
  const link = getSafeLink(src);
  const isTrackingPixel = /^[01](?:px)?$/.test(width) && /^[01](?:px)?$/.test(height);
  // Both systems refuse cleartext requests.
  return link && /^http/i.test(link) && !isTrackingPixel ? link.replace(/^https?:/i, 'https:') : null;
}

function getColourAttribute(attributes: Record<string, string>, mapColour: ColourMapper): string {
  const cssColour = /(?:^|;)\s*color\s*:([^;!]+)/i.exec(attributes.style ?? '')?.[1] ?? attributes.color;
  const colour = cssColour && mapColour(cssColour.trim());
  return colour ? ` style="color:${escapeUTF8(colour)}"` : '';
}

/** Each level of these elements shrinks the text or its column, until nothing is legible. */
function isNestedTooDeeply(tagName: string, openTagNames: string[]): boolean {
  const hasReachedLimit = (pattern: RegExp, limit: number): boolean =>
    pattern.test(tagName) && openTagNames.filter((name) => pattern.test(name)).length >= limit;
  return (
    openTagNames.length >= MAX_HTML_DEPTH ||
    hasReachedLimit(RESIZING_TAG_NAMES, 1) ||
    hasReachedLimit(INDENTING_TAG_NAMES, MAX_HTML_INDENT_COUNT)
  );
}

/** Returns the markup that keeps the text of a dropped element apart from the text before it. */
function getSeparator(tagName: string): string {
  if (/^(?:blockquote|dd|div|li|p|tr)$/.test(tagName)) return '<br>';
  return /^t[dh]$/.test(tagName) ? ' ' : '';
}

/** Returns the opening and closing markup that replace an element. */
function rewriteElement(
  tagName: string,
  attributes: Record<string, string>,
  mapColour: ColourMapper,
): [string, string] {
  const link = tagName === 'a' && getSafeLink(attributes.href);
  if (link) return [`<a href="${escapeUTF8(link)}">`, '</a>'];
  const colourAttribute = getColourAttribute(attributes, mapColour);
  if (KEPT_TAG_NAMES.test(tagName)) {
    const start =
      tagName === 'ol' && /^\d{1,6}$/.test(attributes.start ?? '') ? ` start="${attributes.start}"` : '';
    return [`<${tagName}${start}${colourAttribute}>`, `</${tagName}>`];
  }
  if (BLOCK_TAG_NAMES.test(tagName)) return ['<div>', '</div>'];
  return colourAttribute ? [`<span${colourAttribute}>`, '</span>'] : ['', ''];
}

/**
 * Rebuilds html from an allow-list of elements and attributes. The renderer would drop an unknown
 * element such as <font> together with its text, which may be a clue, so only the tags are dropped here.
 */
export function sanitizeHtml(html: string, mapColour: ColourMapper): SanitizedHtml {
  if (html.split('<', MAX_HTML_TAG_COUNT + 2).length > MAX_HTML_TAG_COUNT + 1) {
    // One text node: a <br> for each line would again be a view for each tag.
    const text = extractText(html).replace(/\n+/g, '\n').trim();
    return { html: `<div style="white-space:pre">${escapeUTF8(text)}</div>`, remoteImageCount: 0 };
  }

  const parts: string[] = [];
  const closingTags: string[] = [];
  const openTagNames: string[] = [];
  let hiddenDepth = 0;
  let remoteImageCount = 0;

  function addImage(attributes: Record<string, string>): void {
    const source = getImageSource(attributes);
    const alt = escapeUTF8(attributes.alt ?? attributes.title ?? '');
    if (source?.startsWith('https:')) remoteImageCount++;
    parts.push(source ? `<img src="${escapeUTF8(source)}" alt="${alt}">` : alt);
  }

  new Parser({
    onopentag(tagName, attributes) {
      if (hiddenDepth > 0 || HIDDEN_TAG_NAMES.test(tagName)) return void hiddenDepth++;
      if (tagName === 'br' || tagName === 'hr') parts.push(`<${tagName}>`);
      if (tagName === 'img') addImage(attributes);
      const [openingTag, closingTag] = isNestedTooDeeply(tagName, openTagNames)
        ? [getSeparator(tagName), '']
        : rewriteElement(tagName, attributes, mapColour);
      parts.push(openingTag);
      closingTags.push(closingTag);
      if (closingTag) openTagNames.push(tagName);
    },
    onclosetag() {
      if (hiddenDepth > 0) return void hiddenDepth--;
      const closingTag = closingTags.pop() ?? '';
      parts.push(closingTag);
      if (closingTag) openTagNames.pop();
    },
    ontext(text) {
      if (hiddenDepth === 0) parts.push(escapeUTF8(text));
    },
  }).end(html);
  return { html: parts.join(''), remoteImageCount };
}
