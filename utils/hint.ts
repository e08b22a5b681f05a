const BRACKETED_TEXT_OR_LETTER = /\[[^[\]]*\]|[a-z]/gi;

/** Applies ROT13. Text in square brackets stays readable, as listings use it to label stages. */
export function encodeHint(hint: string): string {
  return hint.replace(BRACKETED_TEXT_OR_LETTER, (match) => {
    if (match.startsWith('[')) return match;
    const offset = match.toLowerCase() <= 'm' ? 13 : -13;
    return String.fromCharCode(match.charCodeAt(0) + offset);
  });
}
