import { MAX_FORMULA_LENGTH } from '../../config/puzzles';
import { parseCoordinates } from '../../utils/coordinates';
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
const FORMULA_START = /(?<![A-Z])[NS]\s?(?=(?:\d|[^\s.]{1,40}\s?°)[^.,\n]{1,100}[.,])/g;

const PART = String.raw`(?:[A-Za-z\d]|${GROUP_SOURCE})`;
const UPPER_CASE_PART = String.raw`(?:[A-Z\d]|${GROUP_SOURCE})`;
const DASHED_REMARK = String.raw` ?[-:] [A-Z\d]{1,12} [a-z]{2}`;
const WORD = /[^.,°] (?![au]nd [EWO])[A-Za-z][a-z]+[ ,]/;

/** In prose a formula ends after three spaced parts or one run of parts, and any arithmetic that follows. */
const PROSE_FORMULA_PATTERN = createFormulaPattern(
  String.raw`(?:${PART} ?${PART} ?${PART}|${PART}{1,12})(?![A-Za-z\d<])` +
    String.raw`(?:(?!${DASHED_REMARK}) ?${OPERATOR_SOURCE} ?${UPPER_CASE_PART}{1,12}(?![A-Za-z\d<])){0,8}`,
);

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
    const slice = normalizedText.slice(index, index + MAX_FORMULA_LENGTH);
    const match = PROSE_FORMULA_PATTERN.exec(maskGroups(slice));
    if (!match || WORD.test(match[0])) continue;

    const formula = slice.slice(0, match[0].length).replace(/\n/g, ' ');
    if (!hasVariables(formula)) continue;
    endIndex = index + formula.length;
    const key = getFormulaKey(formula);
    if (!matchesByKey.has(key)) matchesByKey.set(key, { formula, index, endIndex });
  }
  return [...matchesByKey.values()];
}
