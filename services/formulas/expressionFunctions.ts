import { normalizeForSearch } from '../../utils/text';

export function getDigitSum(text: string): number {
  return (text.match(/\d/g) ?? []).reduce((sum, digit) => sum + Number(digit), 0);
}

/** Repeats the digit sum until one digit remains. */
export function getDigitalRoot(text: string): number {
  const digitSum = getDigitSum(text);
  return digitSum === 0 ? 0 : 1 + ((digitSum - 1) % 9);
}

/** Sums the letters with A = 1 to Z = 26. Accents and other characters are ignored. */
export function getLetterValue(text: string): number {
  const letters = normalizeForSearch(text).match(/[a-z]/g) ?? [];
  return letters.reduce((sum, letter) => sum + letter.charCodeAt(0) - 'a'.charCodeAt(0) + 1, 0);
}

export interface ExpressionFunction {
  argumentType: 'number' | 'word';
  calculate(text: string): number;
}

const digitSum: ExpressionFunction = { argumentType: 'number', calculate: getDigitSum };
const digitalRoot: ExpressionFunction = { argumentType: 'number', calculate: getDigitalRoot };
const letterValue: ExpressionFunction = { argumentType: 'word', calculate: getLetterValue };

/** By lower-case name. quersumme, qs, iqs and bww occur in German listings. */
export const EXPRESSION_FUNCTIONS = new Map<string, ExpressionFunction>([
  ['digitsum', digitSum],
  ['checksum', digitSum],
  ['quersumme', digitSum],
  ['qs', digitSum],
  ['digitroot', digitalRoot],
  ['iqs', digitalRoot],
  ['lettervalue', letterValue],
  ['bww', letterValue],
]);

export const FUNCTION_NAME_SOURCE = [...EXPRESSION_FUNCTIONS.keys()].join('|');
