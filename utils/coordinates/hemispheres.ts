import type { Coordinates } from '../../types/geo';

// English, German, Dutch, French, Spanish and Portuguese. A word precedes its own prefixes.
const NORTH_WORDS = ['North', 'Noord', 'Norte', 'Nord', 'N'];
const SOUTH_WORDS = ['South', 'Zuid', 'Süd', 'Sud', 'Sur', 'Sul', 'S'];
const EAST_WORDS = ['East', 'Oost', 'Ost', 'Este', 'Est', 'E'];
const WEST_WORDS = ['West', 'Ouest', 'Oeste', 'W'];

/** Returns a pattern that matches each word as given, in upper case and in lower case. */
export function createWordsSource(words: string[]): string {
  const spellings = words.flatMap((word) => [word, word.toUpperCase(), word.toLowerCase()]);
  return `(?:${[...new Set(spellings)].join('|')})`;
}

export const SOUTH_SOURCE = createWordsSource(SOUTH_WORDS);
export const WEST_SOURCE = createWordsSource(WEST_WORDS);
export const NORTH_OR_SOUTH_SOURCE = createWordsSource([...NORTH_WORDS, ...SOUTH_WORDS]);
export const EAST_OR_WEST_SOURCE = createWordsSource([...EAST_WORDS, ...WEST_WORDS, 'O']);

const SOUTH = new RegExp(`^(?:-|${SOUTH_SOURCE})$`);
const WEST = new RegExp(`^(?:-|${WEST_SOURCE})$`);

/** Returns the sign or word that starts text, or else the word that ends it. */
function getHemisphere(text: string): string {
  return /^(?:-|[A-Za-züÜ]+)|[A-Za-züÜ]+$/.exec(text)?.[0] ?? '';
}

export function isSouth(latitudeText: string): boolean {
  return SOUTH.test(getHemisphere(latitudeText));
}

/** "O" is east in German and Dutch, and west in French, Spanish and Portuguese, so reference decides. */
export function isWest(longitudeText: string, reference: Coordinates | null): boolean {
  const hemisphere = getHemisphere(longitudeText);
  return hemisphere.toUpperCase() === 'O' ? reference !== null && reference.lon < 0 : WEST.test(hemisphere);
}
