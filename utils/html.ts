import { Tokenizer } from 'htmlparser2';

const BLOCK_TAG_NAMES =
  /^(?:address|blockquote|br|center|dd|div|dl|dt|h[1-6]|hr|li|ol|p|pre|section|table|tr|ul)$/;
const CELL_TAG_NAMES = /^(?:td|th|img)$/;
const HIDDEN_TAG_NAMES = /^(?:script|style|title)$/;

function ignoreToken(): void {}

/**
 * Returns the text that a reader sees, with a line break for each block element.
 * It uses the tokenizer because the parser's stack makes unclosed tags cost quadratic time.
 */
export function extractText(html: string): string {
  const parts: string[] = [];
  let isHidden = false;

  function handleTag(start: number, end: number, isOpening: boolean): void {
    const tagName = html.slice(start, end).toLowerCase();
    if (HIDDEN_TAG_NAMES.test(tagName)) isHidden = isOpening;
    else if (BLOCK_TAG_NAMES.test(tagName)) parts.push('\n');
    else if (CELL_TAG_NAMES.test(tagName)) parts.push(' ');
  }

  const tokenizer = new Tokenizer(
    { decodeEntities: true },
    {
      onopentagname: (start, end) => handleTag(start, end, true),
      onclosetag: (start, end) => handleTag(start, end, false),
      ontext(start, end) {
        if (!isHidden) parts.push(html.slice(start, end).replace(/[\r\n]/g, ' '));
      },
      ontextentity(codePoint) {
        if (!isHidden) parts.push(String.fromCodePoint(codePoint));
      },
      onattribdata: ignoreToken,
      onattribend: ignoreToken,
      onattribentity: ignoreToken,
      onattribname: ignoreToken,
      oncdata: ignoreToken,
      oncomment: ignoreToken,
      ondeclaration: ignoreToken,
      onend: ignoreToken,
      onopentagend: ignoreToken,
      onprocessinginstruction: ignoreToken,
      onselfclosingtag: ignoreToken,
    },
  );
  tokenizer.write(html);
  tokenizer.end();
  return parts.join('');
}
