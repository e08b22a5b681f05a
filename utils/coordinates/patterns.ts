// Every quantifier here is bounded. The input has passed through normalizeNotation.

export interface CoordinatePattern {
  /** Captures the latitude and then the longitude, each with its hemisphere or sign. */
  source: string;
  /** Converts the runs of digits in one captured half to degrees. Returns null for minutes or seconds of 60 or more. */
  toDegrees(digitRuns: string[]): number | null;
}

function joinWords(words: string[]): string {
  return words.flatMap((word) => [word, word.toUpperCase(), word.toLowerCase()]).join('|');
}

const NORTH_OR_SOUTH = `(?:${joinWords(['North', 'South', 'Noord', 'Nord', 'Süd', 'Sud', 'N', 'S'])})`;
const EAST_OR_WEST = `(?:${joinWords(['East', 'West', 'Oost', 'Ost', 'Est', 'E', 'W', 'O'])})`;
const LONGITUDE_LABEL = `(?:(?:${joinWords(['Longitude', 'Long', 'Lon', 'Lng'])})\\.?\\s?[:=]?\\s?)?`;
const SEPARATOR = String.raw`\s?(?:(?:[,;/|&-]|and|und)\s?)?${LONGITUDE_LABEL}`;

/** An upper-case letter may follow a lower-case one, because inline tags join words: "<b>Final</b>N 52°". */
const WORD_START = '(?<![A-Z])(?!(?<=[a-zà-ÿ])[a-z])';
const NUMBER_START = String.raw`(?<!\d[.,]?)`;
const NUMBER_END = String.raw`(?!\d|[.,]\d{1,3}(?!\d))`;
/** Fewer than three decimals before a letter or a bracket are the start of a formula. */
const NOT_FORMULA = String.raw`(?:(?<=\d{3}|[°'"])|(?![([?*_A-Za-z]))`;
const DEGREES = String.raw`\d{1,3}(?:\s?[°*o^:]\s?|\s)`;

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
  const prefixedLatitude = String.raw`${WORD_START}(${NORTH_OR_SOUTH}[:.]?\s?${angle})`;
  const prefixedLongitude = String.raw`(${EAST_OR_WEST}[:.]?\s?${angle})${NUMBER_END}${NOT_FORMULA}`;
  const suffixedLatitude = String.raw`${NUMBER_START}(${angle}\s?${NORTH_OR_SOUTH})`;
  const suffixedLongitude = String.raw`(${angle}\s?${EAST_OR_WEST})(?![A-Za-zà-ÿ])`;
  return [
    { source: prefixedLatitude + SEPARATOR + prefixedLongitude, toDegrees },
    { source: suffixedLatitude + SEPARATOR + suffixedLongitude, toDegrees },
  ];
}

function createSignedPattern(number: string, separator: string): CoordinatePattern {
  // A lone hemisphere beside the pair would contradict its sign.
  const start = String.raw`(?<![\w.-]|\d,|(?:^|\s)[Ss]\s)`;
  const end = String.raw`(?!\d|\.\d|°?\s?[Ww]\b)`;
  return {
    source: `${start}([-+]?${number})°?${separator}([-+]?${number})${end}°?`,
    toDegrees: convertDegrees,
  };
}

function createPatterns(decimalDigitCount: string): CoordinatePattern[] {
  const separator = String.raw`(?:\s?[,;/]\s?|\s)${LONGITUDE_LABEL}`;
  return [
    ...createHemispherePatterns(
      String.raw`(?:${DEGREES}\d{1,2}(?:[.,]\d{1,8}|\s?[.,']?\s?(?<!\d)\d{3})|\d{1,3}\.\d{2}\.\d{3})(?:\s?')?`,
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
