import { MAX_FORMULA_LENGTH } from '../../config/puzzles';
import { EAST_OR_WEST_SOURCE, normalizeNotation, NORTH_OR_SOUTH_SOURCE } from '../../utils/coordinates';
import { FUNCTION_NAME_SOURCE } from './expressionFunctions';
import { type ParsedExpression, parseExpression } from './parseExpression';

export interface ParsedHalf {
  /** As written: a letter or a word, and what separates it from the degrees. */
  hemisphere: string;
  degrees: ParsedExpression;
  minutes: ParsedExpression;
  decimals: ParsedExpression;
}

export interface ParsedFormula {
  latitude: ParsedHalf;
  longitude: ParsedHalf;
  /** Distinct and sorted. */
  variableNames: string[];
}

const OPENER_OR_CHARACTER = new RegExp(String.raw`(?:${FUNCTION_NAME_SOURCE})\s?[([{]|[\s\S]`, 'gi');

/** In masked text a bracketed group is "<", its filler, and ">". */
export const GROUP_SOURCE = '<_*>';
export const OPERATOR_SOURCE = '[-+*/×·•∙÷:]';

// Each group captures its separators too, so that the lengths of the groups add up to their offsets.
const DEGREES = String.raw`([^\s°.,]{1,80}?)(\s?°\.?\s?|\s)`;
const MINUTES = String.raw`([^°.,\n]{1,80}?)([.,]\s?)`;
const ANY_DECIMALS = String.raw`[^°.,'\n]{0,120}[^°.,'\s/;|&-](?<! [au]nd)`;
const BETWEEN_HALVES = String.raw`'?\s?(?:[,;/|&]|[au]nd|-(?=\s))?\s?(?<=[\s',;/|&>]|\d(?=[EWO]\s?\d))`;

/** lastDecimalsSource decides where the formula ends. */
export function createFormulaPattern(lastDecimalsSource: string): RegExp {
  return new RegExp(
    String.raw`^(${NORTH_OR_SOUTH_SOURCE}:?\s?)${DEGREES}${MINUTES}(${ANY_DECIMALS})(${BETWEEN_HALVES})` +
      String.raw`(${EAST_OR_WEST_SOURCE}:?\s?)${DEGREES}${MINUTES}(${lastDecimalsSource})`,
  );
}

const FORMULA_PATTERN = createFormulaPattern(`${ANY_DECIMALS}(?='?$)`);

/**
 * Replaces each function call and outermost bracketed group with a placeholder of the same length,
 * so that its letters and points cannot be mistaken for a hemisphere or a decimal point.
 */
export function maskGroups(text: string): string {
  let depth = 0;
  return text.replace(OPENER_OR_CHARACTER, (token) => {
    if (/[([{]$/.test(token)) return (depth++ === 0 ? '<' : '_').padEnd(token.length, '_');
    if (depth === 0) return token;
    return ')]}'.includes(token) && --depth === 0 ? '>' : '_';
  });
}

export function toSingleLine(formula: string): string {
  return normalizeNotation(formula).replace(/\n/g, ' ').trim();
}

function matchFormula(normalizedText: string): RegExpExecArray | null {
  return normalizedText.length <= MAX_FORMULA_LENGTH
    ? FORMULA_PATTERN.exec(maskGroups(normalizedText))
    : null;
}

function parseHalf([
  hemisphere = '',
  degreesText = '',
  ,
  minutesText = '',
  ,
  decimalsText = '',
]: string[]): ParsedHalf | null {
  const degrees = parseExpression(degreesText);
  const minutes = parseExpression(minutesText);
  const decimals = parseExpression(decimalsText);
  if (!degrees || !minutes || !decimals) return null;
  return { hemisphere, degrees, minutes, decimals };
}

/** Returns null when text is not a position in degrees and decimal minutes whose parts are expressions. */
export function parseFormula(text: string): ParsedFormula | null {
  const formula = toSingleLine(text);
  const match = matchFormula(formula);
  if (!match) return null;

  let offset = 0;
  const sections = match.slice(1).map((group) => formula.slice(offset, (offset += group.length)));
  const latitude = parseHalf(sections.slice(0, 6));
  const longitude = parseHalf(sections.slice(7));
  if (!latitude || !longitude) return null;

  const variableNames = [latitude, longitude]
    .flatMap((half) => [half.degrees, half.minutes, half.decimals])
    .flatMap((expression) => expression.variableNames);
  return { latitude, longitude, variableNames: [...new Set(variableNames)].sort() };
}

/** For display: puts the longitude on a line of its own. Returns text unchanged when it is no formula. */
export function splitFormulaLines(text: string): string {
  const formula = toSingleLine(text);
  const match = matchFormula(formula);
  if (!match) return text;
  const offset = match.slice(1, 8).join('').length;
  return `${formula.slice(0, offset).trimEnd()}\n${formula.slice(offset)}`;
}
