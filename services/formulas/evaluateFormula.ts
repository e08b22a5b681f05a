import { FAR_FROM_CACHE_M } from '../../config/puzzles';
import type { Coordinates } from '../../types/geo';
import { type CoordinatesProblem, isSouth, isWest, validateCoordinates } from '../../utils/coordinates';
import { getDistanceM } from '../../utils/geodesy';
import { calculateValues, listDependencies } from './calculatedVariables';
import {
  evaluateExpression,
  ExpressionError,
  type ExpressionProblemKind,
  toDigits,
  type VariableValues,
} from './evaluateExpression';
import type { ParsedExpression } from './parseExpression';
import { type ParsedHalf, parseFormula } from './parseFormula';

export interface FormulaProblem {
  kind: ExpressionProblemKind | CoordinatesProblem | 'missing';
  /** The missing names, or the value at fault. */
  value: string;
}

export type FormulaWarning = 'decimalCount' | 'far';

export interface FormulaResult {
  variableNames: string[];
  /** null exactly when problem is set. */
  coordinates: Coordinates | null;
  problem: FormulaProblem | null;
  /** The digits as calculated, with no padding. null when a part has no result. */
  text: string | null;
  distanceM: number | null;
  warnings: FormulaWarning[];
}

interface EvaluatedHalf {
  text: string;
  decimalCount: number;
  /** null when the minutes are 60 or more. */
  angle: number | null;
}

/** The variables as entered, and with each calculation replaced by its result. */
interface Variables {
  values: VariableValues;
  results: VariableValues;
}

/**
 * A placeholder such as "xxx" repeats a single typed digit, and takes any other value once.
 * "xxx = A+B" with the result 7 thus has too few decimals and is flagged, where 777 would pass unnoticed.
 */
function evaluateDigits(
  { root, variableNames: [name = ''], isPlaceholder }: ParsedExpression,
  { values, results }: Variables,
): string {
  const isUsedOnce = isPlaceholder && values[name]?.length !== 1;
  return toDigits(isUsedOnce ? (results[name] ?? '') : evaluateExpression(root, results));
}

function evaluateHalf(
  half: ParsedHalf,
  variables: Variables,
  hemisphere: 'N' | 'S' | 'E' | 'W',
): EvaluatedHalf {
  const degrees = evaluateDigits(half.degrees, variables);
  const wholeMinutes = evaluateDigits(half.minutes, variables);
  const decimals = evaluateDigits(half.decimals, variables);
  const minutes = `${wholeMinutes}.${decimals}`;
  const sign = hemisphere === 'S' || hemisphere === 'W' ? -1 : 1;
  return {
    text: `${hemisphere} ${degrees}° ${minutes}`,
    decimalCount: decimals.length,
    angle: Number(wholeMinutes) < 60 ? (Number(degrees) + Number(minutes) / 60) * sign : null,
  };
}

function createFailure(
  variableNames: string[],
  problem: FormulaProblem,
  text: string | null = null,
): FormulaResult {
  return { variableNames, coordinates: null, problem, text, distanceM: null, warnings: [] };
}

/** cacheCoordinates is the listing's own position. It resolves the hemisphere "O" and decides what is far. */
export function evaluateFormula(
  formula: string,
  values: VariableValues,
  cacheCoordinates: Coordinates | null,
): FormulaResult {
  const parsedFormula = parseFormula(formula);
  if (!parsedFormula) return createFailure([], { kind: 'syntax', value: '' });

  const { latitude, longitude } = parsedFormula;
  const variableNames = listDependencies(parsedFormula.variableNames, values);
  const missingNames = variableNames.filter((name) => !values[name]);
  if (missingNames.length > 0) {
    return createFailure(variableNames, { kind: 'missing', value: missingNames.join(', ') });
  }

  let lat: EvaluatedHalf;
  let lon: EvaluatedHalf;
  try {
    const variables = { values, results: calculateValues(variableNames, values) };
    lat = evaluateHalf(latitude, variables, isSouth(latitude.hemisphere) ? 'S' : 'N');
    lon = evaluateHalf(longitude, variables, isWest(longitude.hemisphere, cacheCoordinates) ? 'W' : 'E');
  } catch (error) {
    if (!(error instanceof ExpressionError)) throw error;
    return createFailure(variableNames, { kind: error.kind, value: error.value });
  }

  const text = `${lat.text} ${lon.text}`;
  const { coordinates, problem } = validateCoordinates(lat.angle, lon.angle);
  if (!coordinates) return createFailure(variableNames, { kind: problem, value: '' }, text);

  const distanceM = cacheCoordinates && getDistanceM(cacheCoordinates, coordinates);
  const warnings: FormulaWarning[] = [];
  if (lat.decimalCount !== 3 || lon.decimalCount !== 3) warnings.push('decimalCount');
  if (distanceM !== null && distanceM > FAR_FROM_CACHE_M) warnings.push('far');
  return { variableNames, coordinates, problem: null, text, distanceM, warnings };
}
