import { MAX_FORMULA_LENGTH } from '../../config/puzzles';
import { NORTH_OR_SOUTH_SOURCE, parseCoordinates } from '../../utils/coordinates';
import {
  createFormulaPattern,
  GROUP_SOURCE,
  maskGroups,
  OPERATOR_SOURCE,
  parseFormula,
} from './parseFormula';

export interface FormulaMatch {
  formula: string;
  index: number;
  endIndex: number;
}

/** Degrees need a digit or a degree sign, and the minutes' point must be near. Prose in capitals has neither. */
const FORMULA_START = new RegExp(
  String.raw`(?<![A-Z])(?=[NSZ])${NORTH_OR_SOUTH_SOURCE}:?\s?(?=(?:\d|[^\s.]{1,40}\s?°)[^.,\n]{1,100}[.,])`,
  'g',
);

const PART = String.raw`(?:[A-Za-z\d]|${GROUP_SOURCE})`;
const PART_END = String.raw`(?![A-Za-z\d<])`;
const FIRST_OPERAND = `(?:${PART} ?${PART} ?${PART}|${PART}{1,12})${PART_END}(?!(?<= x) [A-Z\\d<])`;
/** After an operator, a run of lower-case letters is more likely a word than variables. */
const OPERAND = String.raw`(?:(?:[A-Z\dx]|${GROUP_SOURCE}){1,12}|[a-wyz])${PART_END}`;
const OPERATION = `(?: ?${OPERATOR_SOURCE} ?| x )${OPERAND}`;
const DASHED_REMARK = String.raw` ?[-:] [A-Za-z\d]{1,12} [a-z]{2}`;
const WORD = /[^.,°] (?![au]nd [EWO])[A-Za-z][a-z]+[ ,]|[A-Z][a-wyz]{2}/;

/** In prose a formula ends after three spaced parts or one run of parts, and any arithmetic that follows. */
const PROSE_FORMULA_PATTERN = createFormulaPattern(
  `${FIRST_OPERAND}(?:(?!${DASHED_REMARK})${OPERATION}){0,12}`,
);

/** Where the latitude has arithmetic outside brackets, a dash is a minus, and each digit may be a calculation. */
const ARITHMETIC_FORMULA_PATTERN = createFormulaPattern(
  `${FIRST_OPERAND}(?:${OPERATION}){0,12}(?:(?: (?![a-z])${OPERAND}(?:${OPERATION}){0,12}){2})?`,
);
const ARITHMETIC = new RegExp(`${OPERATOR_SOURCE}| x `);

// The indexes of groups in a match of createFormulaPattern.
const LATITUDE_DECIMALS_INDEX = 6;
const HEMISPHERE_INDEXES = [1, 8];

/** Returns the formula that text starts with, or null. */
function readLeadingFormula(text: string): string | null {
  const maskedText = maskGroups(text);
  let match = PROSE_FORMULA_PATTERN.exec(maskedText);
  if (ARITHMETIC.test(match?.[LATITUDE_DECIMALS_INDEX] ?? ''))
    match = ARITHMETIC_FORMULA_PATTERN.exec(maskedText);
  if (!match) return null;
  const sections = match.map((group, index) => (HEMISPHERE_INDEXES.includes(index) ? 'E ' : group)).slice(1);
  return WORD.test(sections.join('')) ? null : text.slice(0, match[0].length).replace(/\n/g, ' ');
}

/** Equal for two spellings of one formula. */
export function getFormulaKey(formula: string): string {
  return formula.replace(/[\s°']/g, '');
}

/** The letter in a plain position such as "N 52o 22.123" is no variable, but the one in "53.456 + A" is. */
function hasVariables(formula: string): boolean {
  if (parseCoordinates(formula) && !/[-+]/.test(formula)) return false;
  return Boolean(parseFormula(formula)?.variableNames.length);
}

/** Returns the distinct formulas that have a variable. Each attempt reads a bounded slice, so time is linear. */
export function findFormulas(normalizedText: string): FormulaMatch[] {
  const matchesByKey = new Map<string, FormulaMatch>();
  let endIndex = 0;
  for (const { index } of normalizedText.matchAll(FORMULA_START)) {
    if (index < endIndex) continue;
    const formula = readLeadingFormula(normalizedText.slice(index, index + MAX_FORMULA_LENGTH));
    if (formula === null || !hasVariables(formula)) continue;
    endIndex = index + formula.length;
    const key = getFormulaKey(formula);
    if (!matchesByKey.has(key)) matchesByKey.set(key, { formula, index, endIndex });
  }
  return [...matchesByKey.values()];
}
