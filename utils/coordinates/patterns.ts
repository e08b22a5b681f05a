// Every quantifier here is bounded. The input has passed through normalizeNotation.

import {
  createWordsSource,
  EAST_OR_WEST_SOURCE,
  NORTH_OR_SOUTH_SOURCE,
  SOUTH_SOURCE,
  WEST_SOURCE,
} from './hemispheres';

export interface CoordinatePattern {
  /** Captures the latitude and then the longitude, each with its hemisphere or sign. */
  source: string;
  /** Converts the runs of digits in one captured half to degrees. Returns null for minutes or seconds of 60 or more. */
  toDegrees(digitRuns: string[]): number | null;
}

const LONGITUDE_LABEL = String.raw`(?:${createWordsSource(['Longitude', 'Long', 'Lon', 'Lng'])}\.?\s?[:=]?\s?)?`;
const SEPARATOR = String.raw`\s?(?:(?:[,;/\\|&.·•—]|--?|and|und|en|et)\s?)?${LONGITUDE_LABEL}`;

/** An upper-case letter may follow a lower-case one, because inline tags join words: "<b>Final</b>N 52°". */
const WORD_START = '(?<![A-Z])(?!(?<=[a-zà-ÿ])[a-z])';
const NUMBER_START = String.raw`(?<!\d[.,]?)`;
const NUMBER_END = String.raw`(?!\d|[.,]\d{1,3}(?!\d))`;
/** A variable, a calculation or a blank in place of the remaining decimals: "53.4AB", "53.4 A B", "53.4...". */
const MISSING_DECIMALS = String.raw`[([A-Za-z]|\s?(?:[?*_#…]|\.\.)| (?:[A-Z\d]{1,2}(?![\wà-ÿ°]| [a-z]{2})|[([][A-Z\d]{1,3} ?[-+*/×:)\]])`;
/** A variable that is added to the decimals: "53.456 + A". */
const ADDED_VARIABLE = String.raw`'? ?\+ ?(?:[A-Z]{1,3}\b|[([])`;
const NOT_FORMULA = String.raw`(?:(?<=\d{3}|[°'"])|(?!${MISSING_DECIMALS}))(?!${ADDED_VARIABLE})`;
const DEGREES = String.raw`\d{1,3}(?:\s?(?:[°*o^:]|deg|Grad)\s?|[\s-])`;

function addSexagesimal(degrees: number, minutes: number, seconds: number): number | null {
  return minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : null;
}

function toDecimal(whole = '0', fraction = '0'): number {
  return Number(`${whole}.${fraction}`);
}

const convertDegrees: CoordinatePattern['toDegrees'] = ([whole, fraction]) => toDecimal(whole, fraction);

const convertMinutes: CoordinatePattern['toDegrees'] = ([degrees, whole, fraction]) =>
  addSexagesimal(Number(degrees), toDecimal(whole, fraction), 0);

const convertSeconds: CoordinatePattern['toDegrees'] = ([degrees, minutes, whole, fraction]) =>
  addSexagesimal(Number(degrees), Number(minutes), toDecimal(whole, fraction));

/** Both halves use the same notation, and the hemispheres both precede or both follow their angles. */
function createHemispherePatterns(
  angle: string,
  toDegrees: CoordinatePattern['toDegrees'],
): CoordinatePattern[] {
  const prefixedLatitude = String.raw`${WORD_START}(${NORTH_OR_SOUTH_SOURCE}[:.]?\s?${angle})`;
  const prefixedLongitude = String.raw`(${EAST_OR_WEST_SOURCE}[:.]?\s?${angle})${NUMBER_END}${NOT_FORMULA}`;
  const suffixedLatitude = String.raw`${NUMBER_START}(${angle}\s?${NORTH_OR_SOUTH_SOURCE})`;
  const suffixedLongitude = String.raw`(${angle}\s?${EAST_OR_WEST_SOURCE})(?![A-Za-zà-ÿ])`;
  return [
    { source: prefixedLatitude + SEPARATOR + prefixedLongitude, toDegrees },
    { source: suffixedLatitude + SEPARATOR + suffixedLongitude, toDegrees },
  ];
}

function createSignedPattern(number: string, separator: string): CoordinatePattern {
  // A lone hemisphere beside the pair would contradict its sign.
  const start = String.raw`(?<![\w.-]|\d,|(?:^|[\s(])${SOUTH_SOURCE}[:.]?\s)`;
  const end = String.raw`(?!\d|\.\d|°?\s?${WEST_SOURCE}\b)`;
  return {
    source: `${start}([-+]?${number})°?${separator}([-+]?${number})${end}°?`,
    toDegrees: convertDegrees,
  };
}

function createPatterns(decimalDigitCount: string): CoordinatePattern[] {
  const separator = String.raw`(?:\s?[,;/&]\s?|\s)${LONGITUDE_LABEL}`;
  return [
    ...createHemispherePatterns(
      String.raw`(?:${DEGREES}\d{1,2}(?:[.,]\d{1,8}|\s?(?:[.,]|'[.,]?)?\s?(?<!\d)\d{3})|\d{1,3}\.\d{2}\.\d{3})(?:\s?')?`,
      convertMinutes,
    ),
    ...createHemispherePatterns(
      String.raw`${DEGREES}\d{1,2}(?:\s?[':]\s?|\s)\d{1,2}(?:[.,]\d{1,6})?(?:\s?")?`,
      convertSeconds,
    ),
    ...createHemispherePatterns(
      String.raw`\d{1,3}\s?°\s?\d{1,2}\s?'(?!\s?\d{1,2}(?:\.\d{1,6})?")`,
      convertMinutes,
    ),
    ...createHemispherePatterns(
      String.raw`\d{1,3}[.,](?:\d{${decimalDigitCount}}(?:\s?°)?|\d{1,3}°)`,
      convertDegrees,
    ),
    createSignedPattern(String.raw`\d{1,3}\.\d{${decimalDigitCount}}`, separator),
    createSignedPattern(String.raw`\d{1,3},\d{${decimalDigitCount}}`, String.raw`(?:\s?[;/]\s?|,?\s)`),
  ];
}

/** In prose, decimal degrees need four decimals, which prices and ratings do not have. */
export const PROSE_PATTERNS = createPatterns('4,17');

/** A field holds nothing but coordinates, so any number of decimals is enough. */
export const FIELD_PATTERNS = createPatterns('1,17');
