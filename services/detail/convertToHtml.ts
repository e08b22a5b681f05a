import { escapeUTF8 } from 'entities/escape';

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
