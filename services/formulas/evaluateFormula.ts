import { FAR_FROM_CACHE_M } from '../../config/puzzles';
import type { Coordinates } from '../../types/geo';
import { type CoordinatesProblem, isWest, validateCoordinates } from '../../utils/coordinates';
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

/** A placeholder such as "xxx" takes a value of several digits once, and repeats a single digit. */
function evaluateDigits(
  { root, variableNames, isPlaceholder }: ParsedExpression,
  values: VariableValues,
): string {
  const value = values[variableNames[0] ?? ''] ?? '';
  return toDigits(isPlaceholder && value.length > 1 ? value : evaluateExpression(root, values));
}

function evaluateHalf(half: ParsedHalf, values: VariableValues, isNegative: boolean): EvaluatedHalf {
  const degrees = evaluateDigits(half.degrees, values);
  const wholeMinutes = evaluateDigits(half.minutes, values);
  const decimals = evaluateDigits(half.decimals, values);
  const minutes = `${wholeMinutes}.${decimals}`;
  return {
    text: `${half.hemisphere} ${degrees}° ${minutes}`,
    decimalCount: decimals.length,
    angle:
      Number(wholeMinutes) < 60 ? (Number(degrees) + Number(minutes) / 60) * (isNegative ? -1 : 1) : null,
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
    const results = calculateValues(variableNames, values);
    lat = evaluateHalf(latitude, results, latitude.hemisphere === 'S');
    lon = evaluateHalf(longitude, results, isWest(longitude.hemisphere, cacheCoordinates));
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
