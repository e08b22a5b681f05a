import { MAX_FORMULA_LENGTH } from '../../config/puzzles';
import { normalizeNotation } from '../../utils/coordinates';
import { evaluateExpression, ExpressionError, type VariableValues } from './evaluateExpression';
import { type ParsedExpression, parseExpression } from './parseExpression';

/** A value that starts with "=" is calculated from other variables, as in a listing's "xxx = A*B+7". */
export function isCalculated(value: string): boolean {
  return value.trimStart().startsWith('=');
}

function parseValue(value: string): ParsedExpression | null {
  if (!isCalculated(value) || value.length > MAX_FORMULA_LENGTH) return null;
  return parseExpression(normalizeNotation(value).replace('=', ''));
}

/** Returns names and every variable that their calculations use, sorted. */
export function listDependencies(names: string[], values: VariableValues): string[] {
  const dependencies = new Set(names);
  // Iteration also visits the names that the loop adds.
  for (const name of dependencies) {
    for (const dependency of parseValue(values[name] ?? '')?.variableNames ?? [])
      dependencies.add(dependency);
  }
  return [...dependencies].sort();
}

/** Returns the values of names with each calculation replaced by its result. Throws ExpressionError. */
export function calculateValues(names: string[], values: VariableValues): VariableValues {
  const results: Record<string, string> = {};
  const startedNames = new Set<string>();

  function calculateValue(name: string): void {
    if (name in results) return;
    if (startedNames.has(name)) throw new ExpressionError('circular', name);
    startedNames.add(name);
    const value = values[name] ?? '';
    const expression = parseValue(value);
    if (isCalculated(value) && !expression) throw new ExpressionError('variableSyntax', name);
    expression?.variableNames.forEach(calculateValue);
    results[name] = expression ? evaluateExpression(expression.root, results) : value;
  }

  names.forEach(calculateValue);
  return results;
}
