import { escapeUTF8 } from 'entities/escape';
import { Parser } from 'htmlparser2';

import { MAX_HTML_DEPTH, MAX_HTML_TAG_COUNT } from '../../config/detail';
import { extractText } from '../../utils/html';
import { getSafeLink } from '../../utils/links';

const KEPT_TAG_NAMES =
  /^(?:b|big|blockquote|code|dd|del|div|dl|dt|em|h[1-6]|i|li|ol|p|pre|s|small|strike|strong|sub|sup|table|td|th|tr|tt|u|ul)$/;
const BLOCK_TAG_NAMES = /^(?:address|article|caption|center|details|fieldset|figure|form|section|summary)$/;
const HIDDEN_TAG_NAMES = /^(?:iframe|script|style|svg|template|title)$/;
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
    return { html: convertTextToHtml(extractText(html).replace(/\n+/g, '\n')), remoteImageCount: 0 };
  }

  const parts: string[] = [];
  const closingTags: string[] = [];
  let depth = 0;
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
      const [openingTag, closingTag] =
        depth < MAX_HTML_DEPTH
          ? rewriteElement(tagName, attributes, mapColour)
          : [/^(?:p|div|li|tr)$/.test(tagName) ? '<br>' : '', ''];
      parts.push(openingTag);
      closingTags.push(closingTag);
      if (closingTag) depth++;
    },
    onclosetag() {
      if (hiddenDepth > 0) return void hiddenDepth--;
      const closingTag = closingTags.pop() ?? '';
      parts.push(closingTag);
      if (closingTag) depth--;
    },
    ontext(text) {
      if (hiddenDepth === 0) parts.push(escapeUTF8(text));
    },
  }).end(html);
  return { html: parts.join(''), remoteImageCount };
}

/** Keeps the line breaks of plain text, and turns its web addresses into links. */
export function convertTextToHtml(text: string): string {
  return text
    .trim()
    .split(/(https?:\/\/[^\s<>"[\]]{0,2000}[^\s<>"[\].,;:!?)])/)
    .map((part, index) =>
      index % 2 === 1
        ? `<a href="${escapeUTF8(part)}">${escapeUTF8(part)}</a>`
        : escapeUTF8(part).replace(/\r?\n/g, '<br>'),
    )
    .join('');
}

/** A log does not say whether it is HTML, BBCode or plain text. */
export function convertLogToHtml(text: string): string {
  const textWithoutBbCode = text
    .replace(/\[url=([^\]\s]{1,2000})\]/gi, '$1 ')
    .replace(/\[\/?(?:b|i|u|s|url|quote|code|center|color|size|font)(?:=[^\]]{1,40})?\]/gi, '');
  const isHtml =
    /<\/(?:p|div|a|b|i|em|strong|span|font)>|<(?:p|br|img)\b[^<>]{0,2000}>|&(?:#\d+|[a-z]{2,8});/i.test(text);
  if (!isHtml) return convertTextToHtml(textWithoutBbCode);
  return /<(?:p|br|div)\b/i.test(text) ? textWithoutBbCode : textWithoutBbCode.replace(/\r?\n/g, '<br>');
}
