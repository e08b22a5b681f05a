/**
 * Replaces each look-alike symbol with one spelling, and each run of whitespace with one space or
 * one line break. Patterns over the result need only bounded quantifiers, so they run in linear time.
 * A degree sign that was decoded with the wrong encoding is "Â°" or U+FFFD.
 */
export function normalizeNotation(text: string): string {
  return text
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/\s{2,}|[^\S ]/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '))
    .replace(/Â?[°º]|[˚⁰ᵒ∘]|(?<=\d)\ufffd/g, '°')
    .replace(/[′’‘´`ʹ]/g, "'")
    .replace(/[″”“ʺ]|''/g, '"')
    .replace(/[−–‒‐‑]/g, '-');
}
